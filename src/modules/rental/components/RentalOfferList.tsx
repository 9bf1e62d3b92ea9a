import { isOneWayRental } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  ChipRow,
  EmptyState,
  Skeleton,
  Text,
  useBottomInset,
  useRefreshControl,
} from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { radii, sizes, spacing } from '@/theme';

import type { RentalResults } from '../hooks/useRentalResults';
import { filterAndSortOffers, type OfferFilters } from '../utils/rentalOffers';
import { CompareButton } from './CompareButton';
import { RentalOfferCard, RentalOfferSkeleton } from './RentalOfferCard';
import { ResultsToolbar } from './ResultsToolbar';

const COMPARE_BUTTON_CLEARANCE = sizes.control + spacing.xl;
const SKELETON_CHIP_WIDTHS = [76, 84, 80, 52];

interface RentalOfferListProps {
  results: RentalResults;
  filters: OfferFilters;
  onChangeFilters: (filters: OfferFilters) => void;
  onRefresh: () => Promise<unknown>;
}

export function RentalOfferList({
  results,
  filters,
  onChangeFilters,
  onRefresh,
}: RentalOfferListProps): ReactElement {
  const { t } = useTranslation('rental');
  const { getLocalizedText } = useFormatters();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const offers = filterAndSortOffers(results.offers, filters);
  const additions = [
    ...results.selectedExtras.map(extra => getLocalizedText(extra.name)),
    ...(isOneWayRental(results.search) ? [t('priceLines.oneWayFee')] : []),
  ];

  return (
    <>
      <ResultsToolbar
        results={results}
        filters={filters}
        onChange={onChangeFilters}
      />
      <FlatList
        // A new key returns the list to its top when the filters or the order change.
        key={Object.values(filters).join()}
        data={offers}
        keyExtractor={offer => offer.vehicle.id}
        renderItem={({ item }) => <RentalOfferCard offer={item} />}
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottomInset + COMPARE_BUTTON_CLEARANCE },
        ]}
        ListHeaderComponent={
          offers.length > 0 ? (
            <Text aria-live="polite" variant="caption" color="textSecondary">
              {[
                t('results.summary', { count: offers.length }),
                ...additions,
              ].join(' · ')}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="options-outline"
            title={t('results.noMatchTitle')}
            message={t('results.noMatchMessage')}
            action={{
              label: t('results.clearFilters'),
              onPress: () =>
                onChangeFilters({
                  ...filters,
                  category: null,
                  transmission: null,
                }),
            }}
          />
        }
      />
      <CompareButton />
    </>
  );
}

export function RentalOfferListSkeleton(): ReactElement {
  const { t } = useTranslation('rental');

  return (
    <View style={styles.content}>
      <ChipRow wrap>
        {SKELETON_CHIP_WIDTHS.map(width => (
          <Skeleton
            key={width}
            width={width}
            height={sizes.chip}
            radius={radii.full}
          />
        ))}
      </ChipRow>
      <Text variant="caption" color="textSecondary">
        {t('results.loading')}
      </Text>
      <RentalOfferSkeleton />
      <RentalOfferSkeleton />
      <RentalOfferSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
});
