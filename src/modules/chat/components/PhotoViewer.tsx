import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Modal, ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components';
import { createThemedStyles, radii, spacing, useReduceMotion } from '@/theme';

const MAX_ZOOM_SCALE = 4;

interface PhotoViewerProps {
  uri: string;
  isVisible: boolean;
  onClose: () => void;
}

export function PhotoViewer({
  uri,
  isVisible,
  onClose,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const shouldReduceMotion = useReduceMotion();

  return (
    <Modal
      visible={isVisible}
      aria-label={t('photo.label')}
      animationType={shouldReduceMotion ? 'none' : 'fade'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View style={styles.viewer}>
        <StatusBar barStyle="light-content" />
        <ScrollView
          maximumZoomScale={MAX_ZOOM_SCALE}
          centerContent
          contentContainerStyle={styles.fill}
        >
          <Image
            source={{ uri }}
            aria-label={t('photo.label')}
            resizeMode="contain"
            style={styles.fill}
          />
        </ScrollView>
        <View style={[styles.closeButton, { top: insets.top + spacing.sm }]}>
          <IconButton
            icon="close"
            variant="onHeader"
            label={t('common:actions.close')}
            onPress={onClose}
          />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.cameraBackground },
  fill: { flex: 1 },
  closeButton: {
    position: 'absolute',
    right: spacing.gutter,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
}));
