import {
  EXTRA_KM_CENTS,
  getFreeCancellationEndsAt,
  LATE_CANCELLATION_PERCENT,
  MINUTE_MS,
} from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AmountRow,
  Badge,
  Banner,
  Card,
  Divider,
  IconLabel,
  RouteStops,
  Text,
} from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { spacing } from '@/theme';

import type { RentalResults } from '../hooks/useRentalResults';
import type { RentalOffer } from '../utils/rentalOffers';
import { ExtraSwitches } from './ExtraSwitches';
import { PriceLineRows } from './PriceLineRows';
import { VehicleFeatures } from './VehicleFeatures';

interface RentalOfferDetailsProps {
  offer: RentalOffer;
  results: RentalResults;
}

export function RentalOfferDetails({
  offer: { vehicle, price },
  results,
}: RentalOfferDetailsProps): ReactElement {
  const { search, pickupBranch, returnBranch, extras } = results;
  const { t } = useTranslation(['rental', 'common']);
  const { formatAmount, formatDateTime, formatInteger } = useFormatters();
  const nowMs = useNow(MINUTE_MS);
  const includedKm = formatInteger(price.includedKm);
  const freeCancellationEndsAt = getFreeCancellationEndsAt(search.pickupAt);

  return (
    <>
      <View style={styles.heading}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="title" style={styles.title}>
            {vehicle.model}
          </Text>
          <Badge label={t(`common:vehicle.category.${vehicle.category}`)} />
        </View>
        <VehicleFeatures vehicle={vehicle}>
          <IconLabel
            icon="speedometer-outline"
            label={t('kilometres', { distance: includedKm })}
          />
        </VehicleFeatures>
      </View>
      {extras.length > 0 && <ExtraSwitches extras={extras} />}
      <Card>
        <PriceLineRows lines={price.lines} />
        <AmountRow
          variant="total"
          label={t('detail.total')}
          value={formatAmount(price.totalCents)}
        />
        <Divider />
        <AmountRow
          label={t('detail.deposit')}
          value={formatAmount(vehicle.depositCents)}
        />
        <AmountRow
          label={t('detail.beyondIncludedKm', { distance: includedKm })}
          value={t('detail.pricePerKm', {
            price: formatAmount(EXTRA_KM_CENTS),
          })}
        />
      </Card>
      {nowMs <= freeCancellationEndsAt ? (
        <Banner
          tone="success"
          message={t('detail.freeCancellation', {
            deadline: formatDateTime(freeCancellationEndsAt),
          })}
        />
      ) : (
        <Banner
          tone="warning"
          message={t('detail.lateCancellation', {
            percent: LATE_CANCELLATION_PERCENT,
          })}
        />
      )}
      <Card>
        <RouteStops
          origin={{
            title: formatDateTime(search.pickupAt),
            subtitle: `${pickupBranch.name}\n${pickupBranch.address}`,
          }}
          destination={{
            title: formatDateTime(search.returnAt),
            subtitle: `${returnBranch.name}\n${returnBranch.address}`,
          }}
        />
      </Card>
      <Text variant="caption" color="textSecondary">
        {t('detail.requirements')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
