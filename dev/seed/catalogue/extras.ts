import type { Extra } from '@corsia/domain';

export const EXTRAS: Extra[] = [
  {
    id: 'child-seat',
    kind: 'child_seat',
    name: { en: 'Child seat', it: 'Seggiolino' },
    pricePerDayCents: 1_000,
  },
  {
    id: 'extra-driver',
    kind: 'extra_driver',
    name: { en: 'Extra driver', it: 'Guidatore aggiuntivo' },
    pricePerDayCents: 900,
  },
];
