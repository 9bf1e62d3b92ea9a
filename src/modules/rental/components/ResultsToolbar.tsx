import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, Chip, ChipRow } from '@/components';

import type { RentalResults } from '../hooks/useRentalResults';
import { filterAndSortOffers, type OfferFilters } from '../utils/rentalOffers';
import { CategoryChipList } from './CategoryChipList';
import { ExtraSwitches } from './ExtraSwitches';
import { OfferFilterSheet } from './OfferFilterSheet';

interface ResultsToolbarProps {
  results: RentalResults;
  filters: OfferFilters;
  onChange: (filters: OfferFilters) => void;
}

export function ResultsToolbar({
  results,
  filters,
  onChange,
}: ResultsToolbarProps): ReactElement {
  const { t } = useTranslation(['rental', 'common']);
  const [visibleSheet, setVisibleSheet] = useState<'filters' | 'extras' | null>(
    null,
  );
  const isAscending = filters.sortOrder === 'ascending';
  const filterCount = [filters.category, filters.transmission].filter(
    Boolean,
  ).length;
  const extraCount = results.selectedExtras.length;

  function closeSheet(): void {
    setVisibleSheet(null);
  }

  return (
    <>
      <ChipRow>
        <Chip
          icon={isAscending ? 'arrow-up' : 'arrow-down'}
          label={t('results.price')}
          aria-label={t(`results.sortLabel.${filters.sortOrder}`)}
          onPress={() =>
            onChange({
              ...filters,
              sortOrder: isAscending ? 'descending' : 'ascending',
            })
          }
        />
        <Chip
          role="button"
          icon="options-outline"
          label={appendCount(t('filters.title'), filterCount)}
          selected={filterCount > 0}
          onPress={() => setVisibleSheet('filters')}
        />
        {results.extras.length > 0 && (
          <Chip
            role="button"
            icon="add"
            label={appendCount(t('extras.title'), extraCount)}
            selected={extraCount > 0}
            onPress={() => setVisibleSheet('extras')}
          />
        )}
        <CategoryChipList
          value={filters.category}
          onChange={category => onChange({ ...filters, category })}
        />
      </ChipRow>
      <OfferFilterSheet
        isVisible={visibleSheet === 'filters'}
        filters={filters}
        matchCount={filterAndSortOffers(results.offers, filters).length}
        onChange={onChange}
        onClose={closeSheet}
      />
      <BottomSheet
        isVisible={visibleSheet === 'extras'}
        onClose={closeSheet}
        title={t('extras.title')}
        subtitle={t('extras.subtitle')}
        footer={
          <Button label={t('common:actions.done')} onPress={closeSheet} />
        }
      >
        <ExtraSwitches extras={results.extras} />
      </BottomSheet>
    </>
  );
}

function appendCount(label: string, count: number): string {
  return count > 0 ? `${label} · ${count}` : label;
}
