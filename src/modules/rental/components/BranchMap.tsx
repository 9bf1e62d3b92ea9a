import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, useBottomInset } from '@/components';
import { useDevice } from '@/hooks/useDevice';
import { spacing } from '@/theme';

import type { BranchMatch } from '../utils/searchBranches';
import { BranchRow } from './BranchRow';

const BRANCH_CARD_HEIGHT = 170;

interface BranchMapProps {
  matches: BranchMatch[];
  selectedBranchId: string | undefined;
  onSelect: (branchId: string) => void;
}

/** A marker tap previews its branch in a card, whose button selects it. */
export function BranchMap({
  matches,
  selectedBranchId,
  onSelect,
}: BranchMapProps): ReactElement {
  const { t } = useTranslation('rental');
  const { MapView } = useDevice();
  const bottomInset = useBottomInset();
  const [previewedBranchId, setPreviewedBranchId] = useState(selectedBranchId);
  const previewedMatch =
    matches.find(({ branch }) => branch.id === previewedBranchId) ?? matches[0];
  const markers = matches.map(({ branch }) => ({
    id: branch.id,
    kind: 'branch' as const,
    coordinates: { lat: branch.lat, lng: branch.lng },
    accessibilityLabel: branch.name,
    isSelected: branch === previewedMatch?.branch,
    onPress: () => setPreviewedBranchId(branch.id),
  }));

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
  card: { marginHorizontal: spacing.gutter },
  button: { margin: spacing.lg, marginTop: 0 },
});
