import type { Device } from '@/device';
import { useDependencies } from '@/providers/dependencies';

export function useDevice(): Device {
  return useDependencies().device;
}
