import type { IdentityPhotoKind } from '@corsia/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Text } from '@/components';
import type { Photo } from '@/device';
import {
  createThemedStyles,
  sizes,
  spacing,
  ThemeProvider,
  useReduceMotion,
} from '@/theme';

import { PhotoReview } from './PhotoReview';
import { Viewfinder } from './Viewfinder';

interface CaptureModalProps {
  kind: IdentityPhotoKind;
  /** The photo already taken, which is reviewed before any retake. */
  initialPhoto: Photo | null;
  onAccept: (photo: Photo) => void;
  onClose: () => void;
}

export function CaptureModal({
  kind,
  initialPhoto,
  onAccept,
  onClose,
}: CaptureModalProps): ReactElement {
  const { t } = useTranslation(['identity', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const shouldReduceMotion = useReduceMotion();
  const [photo, setPhoto] = useState(initialPhoto);
  const title = t(`photos.${kind}.title`);

  return (
    <Modal
      aria-label={title}
      animationType={shouldReduceMotion ? 'none' : 'slide'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <ThemeProvider appearance="dark">
        <View
          style={[
            styles.screen,
            {
              paddingTop: insets.top,
              paddingBottom: insets.bottom + spacing.sm,
            },
          ]}
        >
          <View style={styles.header}>
            <IconButton
              variant="onHeader"
              icon="close"
              label={t('common:actions.close')}
              onPress={onClose}
            />
            <Text
              role="heading"
              variant="headline"
              align="center"
              style={styles.title}
            >
              {title}
            </Text>
          </View>
          {photo ? (
            <PhotoReview
              kind={kind}
              photo={photo}
              onAccept={() => onAccept(photo)}
              onRetake={() => setPhoto(null)}
            />
          ) : (
            <Viewfinder kind={kind} onCapture={setPhoto} />
          )}
        </View>
      </ThemeProvider>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    flex: 1,
    gap: spacing.lg,
    backgroundColor: colors.cameraBackground,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  title: { flex: 1, marginRight: sizes.touchTarget },
}));
