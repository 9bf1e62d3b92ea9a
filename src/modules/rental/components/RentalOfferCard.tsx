import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Skeleton, Text, VehicleImage } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';

import type { RentalOffer } from '../utils/rentalOffers';
import { CompareCheckbox } from './CompareCheckbox';
import { VehicleFeatures } from './VehicleFeatures';

const IMAGE_HEIGHT = 150;

export const RentalOfferCard = memo(function RentalOfferCard({
  offer,
}: {
  offer: RentalOffer;
}): ReactElement {
  const { vehicle, price, perDayCents } = offer;
  const { t } = useTranslation(['rental', 'common']);
  const { formatInteger, formatPrice } = useFormatters();
  const navigation = useNavigation();
  const category = t(`common:vehicle.category.${vehicle.category}`);
  const total = formatPrice(price.totalCents);

  return (
    <View>
      <Card
        padded={false}
        aria-label={t('results.offerLabel', {
          model: vehicle.model,
          category,
          transmission: t(
            `common:vehicle.transmission.${vehicle.transmission}`,
          ),
          total,
        })}
        onPress={() =>
          navigation.navigate('RentalDetail', { vehicleId: vehicle.id })
        }
      >
        <VehicleImage
          showGradient
          illustrationKey={vehicle.illustrationKey}
          photoUrl={vehicle.photoUrl}
          style={styles.image}
        />
        <Badge tone="surface" label={category} style={styles.category} />
        <View style={styles.body}>
          <View style={styles.summary}>
            <View style={styles.names}>
              <Text variant="headline">{vehicle.model}</Text>
              <Text variant="caption" color="textSecondary">
                {t('results.includedKm', {
                  distance: formatInteger(price.includedKm),
                })}
              </Text>
            </View>
            <View>
              <Text variant="title" align="right" tabular>
                {total}
              </Text>
              <Text variant="caption" color="textSecondary" align="right">
                {t('pricePerDay', { price: formatPrice(perDayCents) })}
              </Text>
            </View>
          </View>
          <VehicleFeatures vehicle={vehicle} />
        </View>
      </Card>
      <View style={styles.checkbox}>
        <CompareCheckbox vehicle={vehicle} />
      </View>
    </View>
  );
});

export function RentalOfferSkeleton(): ReactElement {
  return (
    <Card padded={false}>
      <Skeleton height={IMAGE_HEIGHT} radius={0} />
      <View style={styles.body}>
        <View style={styles.summary}>
          <Skeleton width="50%" height={20} />
          <Skeleton width={60} height={20} />
        </View>
        <Skeleton width="38%" height={13} />
        <Skeleton width="70%" height={13} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  image: {
    height: IMAGE_HEIGHT,
    paddingTop: 26,
    paddingHorizontal: spacing.xl,
  },
  category: { position: 'absolute', top: spacing.md, left: spacing.md },
  checkbox: { position: 'absolute', top: 3, right: spacing.md },
  body: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    paddingBottom: 14,
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  names: { flex: 1, gap: spacing.xxs },
});
