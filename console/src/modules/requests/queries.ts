import type { Collections } from '@corsia/domain';

import type { ListQuery } from '../../services/firestore.service';

export type RequestCollectionName = 'groupRequests' | 'subscriptionRequests';
export type RequestStatus = Collections[RequestCollectionName]['status'];

/** Unanswered requests are oldest first, and the others newest first. */
export function createRequestsQuery<Name extends RequestCollectionName>(
  collection: Name,
  status: RequestStatus,
): ListQuery<Name> {
  return {
    collection,
    filters: [['status', '==', status]],
    order: [['createdAt', status === 'requested' ? 'asc' : 'desc']],
  };
}
