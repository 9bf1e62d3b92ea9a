import { randomUUID } from 'node:crypto';

import type { Clock } from '@corsia/domain';

import type {
  PaymentProvider,
  Refund,
} from '../../functions/src/providers/paymentProvider';
import {
  createFakeBank,
  type FakeBank,
  getRefundIntentId,
  requireRecord,
} from './payments/bank';
import {
  addFaultInjection,
  type FaultControls,
  type RemoteCalls,
} from './payments/faults';
import {
  applyCancellation,
  applyCapture,
  applyCardPayment,
  applyRefund,
} from './payments/intentTransitions';
import { renderFakeForm } from './payments/renderFakeForm';
import {
  createMemoryPaymentStore,
  type FakePaymentStore,
} from './payments/store';

export const FAKE_WEBHOOK_SIGNATURE = 'fake-signature';

export interface FakePaymentProvider
  extends PaymentProvider, FakeBank, FaultControls {
  /** The state in which new refunds start. The default is `completed`. */
  setRefundState: (state: Refund['state']) => void;
}

export function createFakePaymentProvider({
  clock,
  store = createMemoryPaymentStore(),
}: {
  clock: Clock;
  store?: FakePaymentStore;
}): FakePaymentProvider {
  const bank = createFakeBank(clock, store);
  let refundState: Refund['state'] = 'completed';

  const calls: RemoteCalls = {
    createIntent(request) {
      const id = `intent-${randomUUID()}`;
      return store.intents.updateRecord(id, () => ({
        id,
        reference: request.reference,
        purpose: request.purpose,
        userId: request.userId,
        bookingId: request.bookingId,
        providerCustomerId: request.providerCustomerId,
        amountCents: request.amountCents,
        expiresAt: clock.getNowMs() + request.expiresInMs,
        state: 'pending',
        capturedCents: 0,
        captureDeadlineAt: null,
        declineReason: null,
        card: null,
        cardToSave: null,
        refunds: [],
      }));
    },

    async findIntent(reference) {
      const [intent] = await store.intents.listRecords({ reference });
      return intent ? bank.readIntent(intent.id) : null;
    },

    getStatus: bank.readIntent,

    async confirmIntent(intentId, { providerRef, initiator }) {
      const { providerCustomerId } = await bank.readIntent(intentId);
      const customer = await store.customers.findRecord(providerCustomerId);
      const card = customer?.cards.find(
        card => card.providerRef === providerRef,
      );
      if (!card) {
        return bank.completePayment(intentId, 'invalid_card');
      }
      const payment = {
        cardName: card.name,
        canChallenge: initiator === 'customer',
      };
      return bank.updateIntent(intentId, intent =>
        applyCardPayment(intent, payment, clock.getNowMs()),
      );
    },

    capturePayment: (intentId, amountCents) =>
      bank.updateIntent(intentId, intent => applyCapture(intent, amountCents)),

    cancelIntent: intentId => bank.updateIntent(intentId, applyCancellation),

    async refundPayment(intentId, request) {
      const { refunds } = await bank.updateIntent(intentId, intent =>
        applyRefund(intent, request, refundState),
      );
      return requireRecord(
        refunds.find(refund => refund.reference === request.reference),
        request.reference,
      );
    },

    async getRefund(refundId) {
      const { refunds } = await bank.readIntent(getRefundIntentId(refundId));
      return requireRecord(
        refunds.find(refund => refund.id === refundId),
        refundId,
      );
    },

    async createCustomer() {
      const id = `customer-${randomUUID()}`;
      await store.customers.updateRecord(id, () => ({ id, cards: [] }));
      return id;
    },

    deleteCustomer: store.customers.deleteRecord,

    async listSavedCards(providerCustomerId) {
      const customer = await store.customers.findRecord(providerCustomerId);
      return (customer?.cards ?? []).map(({ name, ...card }) => card);
    },

    async deleteSavedCard(providerCustomerId, providerRef) {
      await store.customers.updateRecord(providerCustomerId, customer => ({
        id: providerCustomerId,
        cards: (customer?.cards ?? []).filter(
          card => card.providerRef !== providerRef,
        ),
      }));
    },

    renderPaymentForm: async request =>
      renderFakeForm(await bank.readIntent(request.intentId), request),

    /** The body of a fake webhook is the intent's id. */
    async findWebhookSubject({ rawBody }) {
      const intent = await store.intents.findRecord(rawBody);
      return intent
        ? { userId: intent.userId, bookingId: intent.bookingId }
        : null;
    },
  };

  return {
    ...bank,
    ...addFaultInjection(calls),
    isWebhookAuthentic: request =>
      request.getHeader('signature') === FAKE_WEBHOOK_SIGNATURE,
    setRefundState: state => {
      refundState = state;
    },
  };
}
