import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup, Text, VehicleImage } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { radii, spacing } from '@/theme';

import type { RentalOffer } from '../utils/rentalOffers';

interface ComparisonCriterion {
  label: string;
  isEmphasized?: boolean;
  formatValue: (offer: RentalOffer) => string;
  /** The offers with the highest score are highlighted, unless all are equal. */
  getScore?: (offer: RentalOffer) => number;
}

export function ComparisonTable({
  offers,
}: {
  offers: RentalOffer[];
}): ReactElement {
  const { t } = useTranslation(['rental', 'common']);
  const { formatInteger, formatPrice } = useFormatters();

  const criteria: ComparisonCriterion[] = [
    {
      label: t('compare.total'),
      isEmphasized: true,
      formatValue: ({ price }) => formatPrice(price.totalCents),
      getScore: ({ price }) => -price.totalCents,
    },
    {
      label: t('compare.perDay'),
      formatValue: ({ perDayCents }) => formatPrice(perDayCents),
    },
    {
      label: t('compare.seats'),
      formatValue: ({ vehicle }) => formatInteger(vehicle.seats),
      getScore: ({ vehicle }) => vehicle.seats,
    },
    {
      label: t('transmission'),
      formatValue: ({ vehicle }) =>
        t(`common:vehicle.transmission.${vehicle.transmission}`),
    },
    {
      label: t('compare.fuel'),
      formatValue: ({ vehicle }) => t(`common:vehicle.fuel.${vehicle.fuel}`),
    },
    {
      label: t('compare.includedKm'),
      formatValue: ({ price }) => formatInteger(price.includedKm),
      getScore: ({ price }) => price.includedKm,
    },
    {
      label: t('compare.deposit'),
      formatValue: ({ vehicle }) => formatPrice(vehicle.depositCents),
      getScore: ({ vehicle }) => -vehicle.depositCents,
    },
  ];

  return (
    <>
      <View style={styles.columns}>
        {offers.map(({ vehicle }) => (
          <View key={vehicle.id} style={styles.column}>
            <VehicleImage
              showGradient
              illustrationKey={vehicle.illustrationKey}
              photoUrl={vehicle.photoUrl}
              style={styles.image}
            />
            <Text
              variant="bodyStrong"
              align="center"
              maxFontSizeMultiplier={1.1}
              style={styles.model}
            >
              {vehicle.model}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              {t(`common:vehicle.category.${vehicle.category}`)}
            </Text>
          </View>
        ))}
      </View>
      <ListGroup>
        {criteria.map(criterion => (
          <CriterionRow
            key={criterion.label}
            criterion={criterion}
            offers={offers}
          />
        ))}
      </ListGroup>
    </>
  );
}

interface CriterionRowProps {
  criterion: ComparisonCriterion;
  offers: RentalOffer[];
}

function CriterionRow({
  criterion: { label, isEmphasized = false, formatValue, getScore = () => 0 },
  offers,
}: CriterionRowProps): ReactElement {
  const { t } = useTranslation('rental');
  const scores = offers.map(getScore);
  const bestScore = Math.max(...scores);
  const hasDifferentScores = bestScore > Math.min(...scores);

  return (
    <View style={styles.row}>
      <Text variant="overline" color="textSecondary" align="center">
        {label}
      </Text>
      <View style={styles.columns}>
        {offers.map(offer => {
          const isBest = hasDifferentScores && getScore(offer) === bestScore;
          const value = formatValue(offer);
          const bodyVariant = isBest ? 'bodyStrong' : 'body';

          return (
            <View
              key={offer.vehicle.id}
              accessible
              role="group"
              aria-label={t(
                isBest ? 'compare.bestCellLabel' : 'compare.cellLabel',
                { model: offer.vehicle.model, value },
              )}
              style={styles.column}
            >
              <Text
                variant={isEmphasized ? 'headline' : bodyVariant}
                color={isBest ? 'primary' : 'text'}
                align="center"
                tabular
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {value}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
  image: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.control,
  },
  model: { marginTop: spacing.sm },
  row: { gap: spacing.xs, paddingVertical: 10 },
});
