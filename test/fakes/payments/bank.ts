import { randomUUID } from 'node:crypto';

import { type Clock, type DeclineReason, sumAmounts } from '@corsia/domain';

import {
  PaymentProviderError,
  type Refund,
} from '../../../functions/src/providers/paymentProvider';
import {
  applyCardPayment,
  applyExpiry,
  applyOutcome,
} from './intentTransitions';
import type { FakeCard, FakeIntent, FakePaymentStore } from './store';
import { TEST_CARDS, type TestCardName } from './testCards';

export interface Ledger {
  intents: FakeIntent[];
  /** Authorized and not yet captured or released. */
  heldCents: number;
  capturedCents: number;
  /** Completed refunds only. */
  refundedCents: number;
}

/** The side of a payment that the server cannot call: the customer, the card issuer and the books. */
export interface FakeBank {
  readIntent: (intentId: string) => Promise<FakeIntent>;
  updateIntent: (
    intentId: string,
    change: (intent: FakeIntent) => FakeIntent,
  ) => Promise<FakeIntent>;
  addSavedCard: (
    providerCustomerId: string,
    cardName: TestCardName,
  ) => Promise<FakeCard>;
  /** Submits the card form of the payment page. */
  payWithNewCard: (
    intentId: string,
    cardName: TestCardName,
    options?: { shouldSaveCard: boolean },
  ) => Promise<FakeIntent>;
  /** Ends 3-D Secure, Apple Pay, Revolut Pay or `startProcessing`: approved, unless a reason is given. */
  completePayment: (
    intentId: string,
    declineReason?: DeclineReason | null,
  ) => Promise<FakeIntent>;
  /** Makes the intent impossible to cancel until `completePayment`. */
  startProcessing: (intentId: string) => Promise<FakeIntent>;
  settleRefund: (refundId: string, state: Refund['state']) => Promise<void>;
  getLedger: () => Promise<Ledger>;
}

export function requireRecord<Entry>(
  entry: Entry | undefined,
  id: string,
): Entry {
  if (!entry) {
    throw new PaymentProviderError('rejected', `id ${id} does not exist`);
  }
  return entry;
}

/** A refund's id is `<intent id>.<sequence number>`. */
export function getRefundIntentId(refundId: string): string {
  return refundId.replace(/\.\d+$/, '');
}

export function createFakeBank(
  clock: Clock,
  store: FakePaymentStore,
): FakeBank {
  const requireIntent = (
    intent: FakeIntent | undefined,
    id: string,
  ): FakeIntent => applyExpiry(requireRecord(intent, id), clock.getNowMs());

  async function saveApprovedCard(intent: FakeIntent): Promise<FakeIntent> {
    if (
      intent.cardToSave &&
      ['authorized', 'captured'].includes(intent.state)
    ) {
      await bank.addSavedCard(intent.providerCustomerId, intent.cardToSave);
    }
    return intent;
  }

  const bank: FakeBank = {
    readIntent: async intentId =>
      requireIntent(await store.intents.findRecord(intentId), intentId),

    updateIntent: (intentId, change) =>
      store.intents.updateRecord(intentId, intent =>
        change(requireIntent(intent, intentId)),
      ),

    async addSavedCard(providerCustomerId, name) {
      const { brand, number, expMonth, expYear } = TEST_CARDS[name];
      const card = {
        providerRef: `card-${randomUUID()}`,
        name,
        brand,
        last4: number.slice(-4),
        expMonth,
        expYear,
      };
      await store.customers.updateRecord(providerCustomerId, customer => ({
        id: providerCustomerId,
        cards: [...(customer?.cards ?? []), card],
      }));
      return card;
    },

    payWithNewCard: async (intentId, cardName, options) =>
      saveApprovedCard(
        await bank.updateIntent(intentId, intent =>
          applyCardPayment(
            {
              ...intent,
              cardToSave: options?.shouldSaveCard ? cardName : null,
            },
            { cardName, canChallenge: true },
            clock.getNowMs(),
          ),
        ),
      ),

    completePayment: async (intentId, declineReason = null) =>
      saveApprovedCard(
        await bank.updateIntent(intentId, intent =>
          applyOutcome(intent, declineReason, clock.getNowMs()),
        ),
      ),

    startProcessing: intentId =>
      bank.updateIntent(intentId, intent => ({
        ...intent,
        state: 'processing',
      })),

    async settleRefund(refundId, state) {
      await bank.updateIntent(getRefundIntentId(refundId), intent => ({
        ...intent,
        refunds: intent.refunds.map(refund =>
          refund.id === refundId ? { ...refund, state } : refund,
        ),
      }));
    },

    async getLedger() {
      const intents = (await store.intents.listRecords()).map(intent =>
        applyExpiry(intent, clock.getNowMs()),
      );
      const refunds = intents.flatMap(intent => intent.refunds);
      return {
        intents,
        heldCents: sumAmounts(
          intents.filter(({ state }) => state === 'authorized'),
        ),
        capturedCents: intents.reduce(
          (totalCents, intent) => totalCents + intent.capturedCents,
          0,
        ),
        refundedCents: sumAmounts(
          refunds.filter(({ state }) => state === 'completed'),
        ),
      };
    },
  };
  return bank;
}
