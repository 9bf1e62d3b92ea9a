import { useQuery } from '@tanstack/react-query';

import type { PositionResult } from '@/device/geolocation';
import { useDevice } from '@/hooks/useDevice';

/** Reads the position once per mount. The result is `undefined` until the phone answers. */
export function useCurrentPosition(): PositionResult | undefined {
  const { geolocation } = useDevice();

  // Android's permission prompt changes the app's focus, so a refetch on focus would prompt again.
  return useQuery({
    queryKey: ['currentPosition'],
    queryFn: geolocation.getCurrentPosition,
    networkMode: 'always',
    refetchOnWindowFocus: false,
  }).data;
}
