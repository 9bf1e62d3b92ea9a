import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Photo } from './photo';

export type CameraPermission = 'granted' | 'denied';

export interface CameraHandle {
  capturePhoto: () => Promise<Photo>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  facing: 'back' | 'front';
  /** False releases the camera, for a screen that is covered or in the background. */
  isActive: boolean;
  /** The preview is running, and `capturePhoto` can be called. */
  onReady: () => void;
  onError: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}

export interface Camera {
  /** Prompts only while the system allows it, so it is safe to call after a visit to Settings. */
  requestPermission: () => Promise<CameraPermission>;
  /** Render only after the permission is granted. */
  View: ComponentType<CameraViewProps>;
}
