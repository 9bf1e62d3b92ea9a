import { DAY_MS } from '@corsia/domain';

import type { ServerContext } from '../../core/context';
import { deleteDocuments } from '../../core/database';

const RETENTION_DAYS = 7;

export function deleteUnusedQuotes({
  clock,
  database,
}: ServerContext): Promise<void> {
  return deleteDocuments(
    database
      .getCollection('quotes')
      .where('bookingId', '==', null)
      .where(
        'expiresAt',
        '<=',
        new Date(clock.getNowMs() - RETENTION_DAYS * DAY_MS),
      ),
  );
}
