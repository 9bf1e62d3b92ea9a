import { getFirestore } from 'firebase-admin/firestore';

import {
  createFakePaymentProvider,
  type FakePaymentProvider,
} from '../../test/fakes/paymentProvider';
import { createFirestorePaymentStore } from '../../test/fakes/payments/store';
import { devClock } from './devClock';

/** Every instance shares one ledger, which is kept in the Firestore emulator. */
export function createDevPaymentProvider(): FakePaymentProvider {
  return createFakePaymentProvider({
    clock: devClock,
    store: createFirestorePaymentStore(getFirestore()),
  });
}
