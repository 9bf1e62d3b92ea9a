import type { Feature } from '../core/feature';

export const notificationsFeature: Feature<Record<string, never>> = {
  handlers: {},
};
