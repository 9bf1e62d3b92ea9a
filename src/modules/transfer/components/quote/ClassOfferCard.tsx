import {
  type ClassOffer,
  type Quote,
  VEHICLE_CLASS_SPECS,
} from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconLabel, Text, VehicleImage } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';

interface ClassOfferCardProps {
  offer: ClassOffer;
  quote: Quote;
  selected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ClassOfferCard({
  offer,
  quote,
  ...cardProps
}: ClassOfferCardProps): ReactElement {
  const { t } = useTranslation('transfer');
  const { formatPrice } = useFormatters();
  const spec = VEHICLE_CLASS_SPECS[offer.vehicleClass];
  // An agent's quote covers the whole party, with as many vehicles as that takes.
  const { maxPassengers, maxLuggage } = quote.groupRequestId
    ? { maxPassengers: quote.trip.passengers, maxLuggage: quote.trip.luggage }
    : spec;
  const name = t(`classes.${offer.vehicleClass}`);
  const price = formatPrice(offer.totalCents);
  const luggageNote =
    quote.trip.luggage > maxLuggage
      ? t('quote.luggageNote', { maxLuggage })
      : null;

  return (
    <Card
      role="radio"
      aria-label={[
        name,
        price,
        t('capacity', { maxPassengers, maxLuggage }),
        luggageNote,
      ]
        .filter(Boolean)
        .join(', ')}
      padded={false}
      style={styles.card}
      {...cardProps}
    >
      <View style={styles.row}>
        <VehicleImage
          illustrationKey={spec.illustrationKey}
          style={styles.image}
        />
        <View style={styles.summary}>
          <View style={styles.texts}>
            <Text variant="headline">{name}</Text>
            <View style={styles.capacity}>
              <IconLabel icon="people-outline" label={String(maxPassengers)} />
              <IconLabel icon="briefcase-outline" label={String(maxLuggage)} />
            </View>
          </View>
          <Text variant="headline" tabular>
            {price}
          </Text>
        </View>
      </View>
      {luggageNote && (
        <IconLabel
          icon="alert-circle-outline"
          color="warning"
          label={luggageNote}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md, paddingRight: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  image: { width: '37%' },
  // With large text the price wraps under the name.
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  texts: { flexShrink: 1, gap: spacing.xxs },
  capacity: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
