import type { ReactElement, ReactNode } from 'react';

import { Card } from '../Card/Card';
import { DividedChildren } from '../Divider/Divider';

export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card padded={false}>
      <DividedChildren>{children}</DividedChildren>
    </Card>
  );
}
