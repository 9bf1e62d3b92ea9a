import type { IdentityPhotoKind } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Button, Text } from '@/components';
import type { Photo } from '@/device';
import { spacing } from '@/theme';

interface PhotoReviewProps {
  kind: IdentityPhotoKind;
  photo: Photo;
  onAccept: () => void;
  onRetake: () => void;
}

export function PhotoReview({
  kind,
  photo,
  onAccept,
  onRetake,
}: PhotoReviewProps): ReactElement {
  const { t } = useTranslation('identity');

  return (
    <>
      <Image
        accessible
        accessibilityLabel={t('review.photo')}
        source={{ uri: photo.uri }}
        resizeMode="contain"
        style={styles.photo}
      />
      <View style={styles.actions}>
        <Text align="center" style={styles.question}>
          {t(
            kind === 'selfie'
              ? 'review.selfieQuestion'
              : 'review.documentQuestion',
          )}
        </Text>
        <Button label={t('review.accept')} onPress={onAccept} />
        <Button variant="plain" label={t('review.retake')} onPress={onRetake} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  actions: { gap: spacing.xs, paddingHorizontal: spacing.gutter },
  question: { marginBottom: spacing.md },
});
