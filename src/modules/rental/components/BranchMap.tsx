import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Chip, useBottomInset } from '@/components';
import type { MapMarker } from '@/device/map';
import { useDevice } from '@/hooks/useDevice';
import { spacing } from '@/theme';

import {
  type BranchMatch,
  type CityGroup,
  groupByCity,
} from '../utils/searchBranches';
import { BranchRow } from './BranchRow';

const BRANCH_CARD_HEIGHT = 170;

interface BranchMapProps {
  matches: BranchMatch[];
  selectedBranchId: string | undefined;
  onSelect: (branchId: string) => void;
}

/**
 * A marker tap previews its branch in a card, whose button selects it. The branches of one city
 * would overlap on the map of Italy, so they share a marker that zooms to them.
 */
export function BranchMap({
  matches,
  selectedBranchId,
  onSelect,
}: BranchMapProps): ReactElement {
  const { t } = useTranslation('rental');
  const { MapView } = useDevice();
  const bottomInset = useBottomInset();
  const [previewedBranchId, setPreviewedBranchId] = useState(selectedBranchId);
  const [zoomedCity, setZoomedCity] = useState<string | null>(null);
  const cityGroups = groupByCity(matches);
  const zoomedGroup = cityGroups.find(({ city }) => city === zoomedCity);
  const visibleMatches = zoomedGroup?.matches ?? matches;
  const previewedMatch =
    visibleMatches.find(({ branch }) => branch.id === previewedBranchId) ??
    visibleMatches[0];

  function createBranchMarker({ branch }: BranchMatch): MapMarker {
    return {
      id: branch.id,
      kind: 'branch',
      coordinates: { lat: branch.lat, lng: branch.lng },
      accessibilityLabel: branch.name,
      isSelected: branch === previewedMatch?.branch,
      onPress: () => setPreviewedBranchId(branch.id),
    };
  }

  function createCityMarker({
    city,
    matches: cityMatches,
  }: CityGroup): MapMarker {
    const marker = createBranchMarker(cityMatches[0]);
    const branchCount = cityMatches.length;
    if (branchCount === 1) {
      return marker;
    }
    return {
      ...marker,
      id: city,
      branchCount,
      accessibilityLabel: t('branches.cityMarker', { city, branchCount }),
      isSelected: city === previewedMatch?.branch.city,
      onPress: () => setZoomedCity(city),
    };
  }

  const markers =
    zoomedGroup || cityGroups.length === 1
      ? visibleMatches.map(createBranchMarker)
      : cityGroups.map(createCityMarker);

  return (
    <View style={styles.container}>
      <MapView
        accessibilityLabel={t('branches.mapLabel')}
        viewport={{
          kind: 'fit',
          coordinates: markers.map(marker => marker.coordinates),
        }}
        markers={markers}
        insets={{ top: 0, bottom: BRANCH_CARD_HEIGHT + bottomInset }}
        style={StyleSheet.absoluteFill}
      />
      {zoomedGroup && cityGroups.length > 1 && (
        <View style={styles.zoomOut}>
          <Chip
            icon="map-outline"
            label={t('branches.allCities')}
            onPress={() => setZoomedCity(null)}
          />
        </View>
      )}
      {previewedMatch && (
        <Card
          variant="elevated"
          padded={false}
          style={[styles.card, { marginBottom: bottomInset + spacing.sm }]}
        >
          <BranchRow showAddress match={previewedMatch} />
          <Button
            label={t('branches.choose')}
            onPress={() => onSelect(previewedMatch.branch.id)}
            style={styles.button}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  zoomOut: { position: 'absolute', top: spacing.sm, left: spacing.gutter },
  card: { marginHorizontal: spacing.gutter },
  button: { margin: spacing.lg, marginTop: 0 },
});
