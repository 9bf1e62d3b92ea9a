import { useDependencies } from '@/providers/dependencies';
import type { Services } from '@/services';

export function useServices(): Services {
  return useDependencies().services;
}
