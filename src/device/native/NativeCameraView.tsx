import { type ReactElement, useImperativeHandle } from 'react';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../camera';
import { encodePhoto } from './encodePhoto';

export function NativeCameraView({
  ref,
  facing,
  isActive,
  onReady,
  onError,
  style,
}: CameraViewProps): ReactElement {
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
  });

  useImperativeHandle(ref, () => ({
    capturePhoto: async () => {
      const capture = await photoOutput.capturePhoto({}, {});
      try {
        return await encodePhoto(await capture.toImageAsync());
      } finally {
        capture.dispose();
      }
    },
  }));

  return (
    <Camera
      style={style}
      device={facing}
      outputs={[photoOutput]}
      isActive={isActive}
      // A phone held flat above a document has no reliable physical orientation.
      orientationSource="interface"
      resizeMode="cover"
      enableNativeTapToFocusGesture
      onStarted={onReady}
      onError={onError}
    />
  );
}
