import type { Contract, Invoice } from '@corsia/domain';
import { where } from 'firebase/firestore';

import type { FirebaseConnection } from './firebaseConnection';
import {
  subscribeToDocument,
  subscribeToQuery,
  type Subscription,
} from './subscriptions';

export interface DocumentsService {
  subscribeToContract: (bookingId: string) => Subscription<Contract | null>;
  subscribeToInvoice: (invoiceId: string) => Subscription<Invoice | null>;
  subscribeToBookingInvoices: (
    userId: string,
    bookingId: string,
  ) => Subscription<Invoice[]>;
}

export function createDocumentsService({
  firestore,
}: FirebaseConnection): DocumentsService {
  return {
    subscribeToContract: bookingId =>
      subscribeToDocument(firestore, 'contracts', bookingId),
    subscribeToInvoice: invoiceId =>
      subscribeToDocument(firestore, 'invoices', invoiceId),
    subscribeToBookingInvoices: (userId, bookingId) =>
      subscribeToQuery(
        firestore,
        'invoices',
        where('userId', '==', userId),
        where('bookingId', '==', bookingId),
      ),
  };
}
