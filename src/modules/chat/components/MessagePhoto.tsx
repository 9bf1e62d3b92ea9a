import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components';
import { createThemedStyles, spacing, useTheme } from '@/theme';

import { useMessagePhoto } from '../hooks/useMessagePhoto';
import type { PhotoSource } from '../threadRows';
import { PhotoViewer } from './PhotoViewer';

export function MessagePhoto({
  source,
}: {
  source: PhotoSource;
}): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { colors } = useTheme();
  const { data: uri, error, reload } = useMessagePhoto(source);
  const [unreadableUri, setUnreadableUri] = useState<string | null>(null);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  function reloadPhoto(): void {
    setUnreadableUri(null);
    reload();
  }

  if (error || uri === unreadableUri) {
    return (
      <Touchable onPress={reloadPhoto} style={styles.frame}>
        <Icon name="refresh" color="textSecondary" />
        <Text variant="caption" color="textSecondary" align="center">
          {t('photo.reload')}
        </Text>
      </Touchable>
    );
  }
  if (uri === undefined) {
    return (
      <View style={styles.frame}>
        <ActivityIndicator
          aria-label={t('photo.loading')}
          color={colors.textSecondary}
        />
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-label={t('photo.open')}
        onPress={() => setIsViewerOpen(true)}
        style={styles.frame}
      >
        <Image
          source={{ uri }}
          resizeMode="cover"
          onError={() => setUnreadableUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      <PhotoViewer
        uri={uri}
        isVisible={isViewerOpen}
        onClose={() => setIsViewerOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // A fixed height, so that the list does not jump when a photo arrives.
  frame: {
    height: 200,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: 16,
    backgroundColor: colors.surfaceMuted,
  },
}));
