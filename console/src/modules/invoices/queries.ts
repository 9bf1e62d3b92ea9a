import { addRomeCalendarUnits } from '@corsia/domain';

import type { ListQuery } from '../../services/firestore.service';

export const WAITING_INVOICES_QUERY: ListQuery<'invoices'> = {
  collection: 'invoices',
  filters: [['status', '==', 'awaiting_details']],
  order: [['settledAt', 'asc']],
};

export function createMonthQuery(monthStartMs: number): ListQuery<'invoices'> {
  return {
    collection: 'invoices',
    filters: [
      ['issuedAt', '>=', new Date(monthStartMs)],
      [
        'issuedAt',
        '<',
        new Date(addRomeCalendarUnits(monthStartMs, 1, 'month')),
      ],
    ],
    order: [['issuedAt', 'desc']],
  };
}
