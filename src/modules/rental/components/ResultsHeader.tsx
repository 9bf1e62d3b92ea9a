import { countRentalDays, formatBranchRoute } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackButton, HeroHeader, IconButton, Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';

import type { ResolvedRentalSearch } from '../utils/resolveRentalSearch';

interface ResultsHeaderProps {
  resolvedSearch: ResolvedRentalSearch | null | undefined;
  onEditDates: () => void;
}

export function ResultsHeader({
  resolvedSearch,
  onEditDates,
}: ResultsHeaderProps): ReactElement {
  const { t } = useTranslation('rental');

  return (
    <HeroHeader rounded={false} showMotif={false} style={styles.header}>
      <BackButton variant="onHeader" />
      {resolvedSearch && (
        <>
          <SearchSummary {...resolvedSearch} />
          <IconButton
            variant="onHeader"
            icon="create-outline"
            label={t('results.changeDates')}
            onPress={onEditDates}
          />
        </>
      )}
    </HeroHeader>
  );
}

function SearchSummary({
  search,
  pickupBranch,
  returnBranch,
  refusal,
}: ResolvedRentalSearch): ReactElement {
  const { t } = useTranslation('common');
  const { formatPeriod } = useFormatters();
  const dayCount = countRentalDays(search.pickupAt, search.returnAt);

  return (
    <View style={styles.summary}>
      <Text
        role="heading"
        variant="headline"
        color="onInverse"
        numberOfLines={2}
      >
        {formatBranchRoute(pickupBranch, returnBranch)}
      </Text>
      <Text variant="caption" color="onInverseSecondary" style={styles.period}>
        {formatPeriod(search.pickupAt, search.returnAt)}
        {!refusal && ` · ${t('days', { count: dayCount })}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  period: { fontSize: 12 },
  summary: { flex: 1 },
});
