import { TRANSMISSIONS } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, Chip, ChipRow, Text } from '@/components';

import type { OfferFilters } from '../utils/rentalOffers';
import { CategoryChipList } from './CategoryChipList';

interface OfferFilterSheetProps {
  isVisible: boolean;
  filters: OfferFilters;
  matchCount: number;
  onChange: (filters: OfferFilters) => void;
  onClose: () => void;
}

export function OfferFilterSheet({
  isVisible,
  filters,
  matchCount,
  onChange,
  onClose,
}: OfferFilterSheetProps): ReactElement {
  const { t } = useTranslation(['rental', 'common']);

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('filters.title')}
      footer={
        <Button
          label={
            matchCount > 0
              ? t('filters.showCars', { count: matchCount })
              : t('results.noMatchTitle')
          }
          disabled={matchCount === 0}
          onPress={onClose}
        />
      }
    >
      <Text variant="overline" color="textSecondary">
        {t('filters.category')}
      </Text>
      <ChipRow wrap>
        <CategoryChipList
          value={filters.category}
          onChange={category => onChange({ ...filters, category })}
        />
      </ChipRow>
      <Text variant="overline" color="textSecondary">
        {t('transmission')}
      </Text>
      <ChipRow wrap>
        {[null, ...TRANSMISSIONS].map(transmission => (
          <Chip
            key={transmission ?? 'any'}
            label={
              transmission
                ? t(`common:vehicle.transmission.${transmission}`)
                : t('filters.anyTransmission')
            }
            selected={transmission === filters.transmission}
            onPress={() => onChange({ ...filters, transmission })}
          />
        ))}
      </ChipRow>
    </BottomSheet>
  );
}
