// The emulator runs a query without its composite index, and production refuses it.
import { indexes } from '../../../firestore.indexes.json';
import {
  createCustomerQuery,
  createFilteredQuery,
} from '../modules/bookings/queries';
import {
  createMessagesQuery,
  createThreadsQuery,
} from '../modules/chat/queries';
import { createChecksQuery } from '../modules/identity/queries';
import { WAITING_INVOICES_QUERY } from '../modules/invoices/queries';
import { createRequestsQuery } from '../modules/requests/queries';

const INDEX_ORDERS = { asc: 'ASCENDING', desc: 'DESCENDING' };

function buildRequiredIndex({ collection, filters, order }) {
  const equalityOrder = filters
    .filter(([, operator]) => operator === '==')
    .map(([field]) => [field, 'asc']);
  return {
    collectionGroup: collection,
    queryScope: 'COLLECTION',
    fields: [...equalityOrder, ...order].map(([fieldPath, direction]) => ({
      fieldPath,
      order: INDEX_ORDERS[direction],
    })),
  };
}

test.each([
  ...['from', 'until'].flatMap(direction =>
    [
      { type: 'rental', status: 'all' },
      { type: 'all', status: 'confirmed' },
      { type: 'rental', status: 'confirmed' },
    ].map(filters => createFilteredQuery({ ...filters, direction, dateMs: 0 })),
  ),
  createCustomerQuery('userId', 'customer-1'),
  createCustomerQuery('customer.email', 'giulia@example.com'),
  createCustomerQuery('customer.phone', '+393330000000'),
  createThreadsQuery('unanswered'),
  createMessagesQuery('customer-1'),
  createChecksQuery('pending'),
  createChecksQuery('verified'),
  createRequestsQuery('groupRequests', 'requested'),
  createRequestsQuery('groupRequests', 'quoted'),
  createRequestsQuery('subscriptionRequests', 'requested'),
  createRequestsQuery('subscriptionRequests', 'quoted'),
  WAITING_INVOICES_QUERY,
])('firestore.indexes.json has the index of %j', query => {
  expect(indexes).toContainEqual(buildRequiredIndex(query));
});
