import { createContext, useContext, useSyncExternalStore } from 'react';
import type { PreviewControls } from '../app/previewControls';

export interface Preview {
  controls: PreviewControls;
  /** With `email`, the app starts signed in to that test account. */
  restartApp: (email?: string) => void;
}

export const PreviewContext = createContext<Preview | null>(null);

export function usePreview(): Preview {
  const preview = useContext(PreviewContext);
  if (!preview) {
    throw new Error('usePreview must be called inside PreviewContext');
  }
  return preview;
}

/** The id of the customer who is signed in on the phone, or null for a guest. */
export function useCustomerId(): string | null {
  const { controls } = usePreview();
  return useSyncExternalStore(controls.subscribeToUser, controls.getUserId);
}
