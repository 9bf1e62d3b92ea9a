import type { IllustrationKey, VehicleCategory } from '@corsia/domain';

export const CATEGORY_ILLUSTRATIONS: Record<VehicleCategory, IllustrationKey> =
  {
    economy: 'city-car-mint',
    compact: 'hatchback-silver',
    suv: 'suv-green',
    premium: 'sedan-blue',
    van: 'van-silver',
  };
