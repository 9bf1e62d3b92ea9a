import type { IdentityPhotoKind } from '@corsia/domain';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyState, Text, Touchable } from '@/components';
import type { CameraHandle, Photo } from '@/device';
import { useDevice } from '@/hooks/useDevice';
import { createThemedStyles, radii, spacing, useTheme } from '@/theme';

import { useCameraAccess } from '../hooks/useCameraAccess';
import { FramingGuide } from './FramingGuide';

interface ViewfinderProps {
  kind: IdentityPhotoKind;
  onCapture: (photo: Photo) => void;
}

export function Viewfinder({ kind, onCapture }: ViewfinderProps): ReactElement {
  const { t } = useTranslation(['identity', 'common']);
  const styles = useStyles();
  const { colors } = useTheme();
  const { camera, externalApps } = useDevice();
  const { permission, isAppActive } = useCameraAccess();
  const cameraRef = useRef<CameraHandle>(null);
  const [cameraStatus, setCameraStatus] = useState<
    'starting' | 'ready' | 'failed'
  >('starting');
  const capture = useMutation({
    mutationFn: async () => cameraRef.current?.capturePhoto(),
    onSuccess: photo => photo && onCapture(photo),
    onError: () => setCameraStatus('failed'),
  });
  const isBusy = cameraStatus === 'starting' || capture.isPending;

  if (permission === 'denied') {
    return (
      <EmptyState
        icon="camera-outline"
        title={t('camera.deniedTitle')}
        message={t('camera.deniedMessage')}
        action={{
          label: t('common:actions.openSettings'),
          onPress: () => void externalApps.openSettings(),
        }}
      />
    );
  }
  if (cameraStatus === 'failed') {
    return (
      <EmptyState
        icon="camera-outline"
        title={t('camera.failedTitle')}
        message={t('camera.failedMessage')}
        action={{
          label: t('common:actions.retry'),
          onPress: () => setCameraStatus('starting'),
        }}
      />
    );
  }

  return (
    <>
      <View style={styles.preview}>
        {permission === 'granted' && (
          <camera.View
            ref={cameraRef}
            facing={kind === 'selfie' ? 'front' : 'back'}
            isActive={isAppActive}
            onReady={() => setCameraStatus('ready')}
            onError={() => setCameraStatus('failed')}
            style={StyleSheet.absoluteFill}
          />
        )}
        <FramingGuide shape={kind === 'selfie' ? 'face' : 'card'} />
      </View>
      <Text align="center" style={styles.instruction}>
        {t(`photos.${kind}.instruction`)}
      </Text>
      <Touchable
        aria-label={t('camera.shutter')}
        disabled={isBusy}
        style={styles.shutterRing}
        onPress={() => capture.mutate()}
      >
        <View style={styles.shutter}>
          {isBusy && (
            <ActivityIndicator aria-hidden color={colors.cameraBackground} />
          )}
        </View>
      </Touchable>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: { flex: 1, overflow: 'hidden', borderRadius: radii.sheet },
  instruction: { paddingHorizontal: spacing.xxl },
  shutterRing: {
    alignSelf: 'center',
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radii.full,
    borderColor: colors.onInverse,
  },
  shutter: {
    width: 62,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.onInverse,
  },
}));
