import type { ReactElement } from 'react';

import { Skeleton } from '@/components';
import { radii } from '@/theme';

export function CheckoutSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={88} radius={radii.card} />
      <Skeleton height={116} radius={radii.card} />
      <Skeleton height={200} radius={radii.card} />
      <Skeleton height={132} radius={radii.card} />
    </>
  );
}
