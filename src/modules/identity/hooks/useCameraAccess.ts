import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { CameraPermission } from '@/device';
import { useDevice } from '@/hooks/useDevice';

export interface CameraAccess {
  /** `undefined` until the customer has answered the system's prompt. */
  permission: CameraPermission | undefined;
  isAppActive: boolean;
}

/** Asks again when the app returns to the foreground, where a visit to Settings may have granted it. */
export function useCameraAccess(): CameraAccess {
  const { camera } = useDevice();
  const [isAppActive, setIsAppActive] = useState(true);
  const { data: permission } = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: () => camera.requestPermission(),
    networkMode: 'always',
    gcTime: 0,
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      setIsAppActive(status === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return { permission, isAppActive };
}
