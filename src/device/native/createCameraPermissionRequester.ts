import { VisionCamera } from 'react-native-vision-camera';
import type { Camera } from '../camera';

export function createCameraPermissionRequester(): Camera['requestPermission'] {
  // Android allows a second prompt and treats a second refusal as final. Closing the first prompt
  // makes the app active again, so a caller that rechecks on return would trigger it at once.
  let prompt: Promise<boolean> | undefined;

  return async () => {
    if (VisionCamera.cameraPermissionStatus === 'not-determined') {
      prompt ??= VisionCamera.requestCameraPermission();
      await prompt;
    }
    return VisionCamera.cameraPermissionStatus === 'authorized'
      ? 'granted'
      : 'denied';
  };
}
