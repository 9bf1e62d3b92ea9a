import type { Vehicle } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card, Section, Text, VehicleImage } from '@/components';
import { useVehicles } from '@/hooks/useCatalogue';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenRentalResults } from '@/modules/rental/hooks/useOpenRentalResults';
import { useRentalSearch } from '@/modules/rental/hooks/useRentalSearch';
import { spacing } from '@/theme';

import { listCheapestVehicles } from '../utils/listCheapestVehicles';

/** Renders nothing until the catalogue has loaded: the search card above reports its loading and errors. */
export function FleetSection(): ReactElement | null {
  const { t } = useTranslation('home');
  const vehicles = useVehicles().data;
  const search = useRentalSearch().data?.search;
  const openResults = useOpenRentalResults();

  if (!vehicles?.length || !search) {
    return null;
  }

  return (
    <Section title={t('fleet.title')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.cards}
      >
        {listCheapestVehicles(vehicles).map(vehicle => (
          <FleetCard
            key={vehicle.id}
            vehicle={vehicle}
            onPress={() => openResults(search, vehicle.category)}
          />
        ))}
      </ScrollView>
    </Section>
  );
}

interface FleetCardProps {
  vehicle: Vehicle;
  onPress: () => void;
}

function FleetCard({ vehicle, onPress }: FleetCardProps): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { formatPrice } = useFormatters();
  const category = t(`common:vehicle.category.${vehicle.category}`);
  const lowestPrice = t('fleet.lowestPrice', {
    price: formatPrice(vehicle.dailyRateCents),
  });

  return (
    <Card
      padded={false}
      aria-label={`${category}, ${lowestPrice}`}
      onPress={onPress}
      style={styles.card}
    >
      <VehicleImage
        showGradient
        illustrationKey={vehicle.illustrationKey}
        photoUrl={vehicle.photoUrl}
        style={styles.image}
      />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{category}</Text>
        <Text variant="caption" color="textSecondary">
          {lowestPrice}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.gutter },
  cards: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  card: { width: 196 },
  image: {
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  texts: { paddingHorizontal: 14, paddingTop: 10, paddingBottom: spacing.md },
});
