import type {
  IntentRequest,
  PaymentIntent,
  ProviderCard,
  Refund,
} from '../../../functions/src/providers/paymentProvider';
import type { TestCardName } from './testCards';

export interface FakeCard extends ProviderCard {
  name: TestCardName;
}

export interface FakeCustomer {
  id: string;
  cards: FakeCard[];
}

export interface FakeIntent extends PaymentIntent {
  reference: string;
  purpose: IntentRequest['purpose'];
  providerCustomerId: string;
  expiresAt: number;
  /** The card to save once the payment is authorized. */
  cardToSave: TestCardName | null;
  refunds: (Refund & { reference: string })[];
}

export interface RecordStore<Entry extends { id: string }> {
  findRecord: (id: string) => Promise<Entry | undefined>;
  listRecords: (filter?: { reference: string }) => Promise<Entry[]>;
  /** Atomic. `change` receives `undefined` for a missing record. */
  updateRecord: (
    id: string,
    change: (record: Entry | undefined) => Entry,
  ) => Promise<Entry>;
  deleteRecord: (id: string) => Promise<void>;
}

export interface FakePaymentStore {
  customers: RecordStore<FakeCustomer>;
  intents: RecordStore<FakeIntent>;
}

function createMemoryRecordStore<
  Entry extends { id: string; reference?: string },
>(): RecordStore<Entry> {
  const records = new Map<string, Entry>();
  return {
    findRecord: id => Promise.resolve(records.get(id)),
    listRecords: filter =>
      Promise.resolve(
        [...records.values()].filter(
          record => !filter || record.reference === filter.reference,
        ),
      ),
    updateRecord: (id, change) =>
      new Promise(resolve => {
        const record = change(records.get(id));
        records.set(id, record);
        resolve(record);
      }),
    deleteRecord: id => {
      records.delete(id);
      return Promise.resolve();
    },
  };
}

export function createMemoryPaymentStore(): FakePaymentStore {
  return {
    customers: createMemoryRecordStore(),
    intents: createMemoryRecordStore(),
  };
}
