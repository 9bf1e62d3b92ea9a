import type { IdentityCheck } from '@corsia/domain';

import type { ListQuery } from '../../services/firestore.service';

/** The queue is oldest first, and decided checks are newest first. */
export function createChecksQuery(
  status: IdentityCheck['status'],
): ListQuery<'identityChecks'> {
  return {
    collection: 'identityChecks',
    filters: [['status', '==', status]],
    order: [['createdAt', status === 'pending' ? 'asc' : 'desc']],
  };
}
