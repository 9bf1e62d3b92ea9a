import { MINUTE_MS } from '@corsia/domain';

import { createRevolutProvider } from '../../../functions/src/providers/revolut/createRevolutProvider';
import { createFakeClock } from '../../factories/time';
import { createFakePaymentProvider } from '../../fakes/paymentProvider';
import { SECRET_KEY, startRevolutServer } from './revolutServer';

export const WEBHOOK_SECRET = 'wsk_test';

const ROUTES_BY_METHOD = {
  createIntent: 'post /api/orders',
  confirmIntent: 'post /api/orders/:id/payments',
  capturePayment: 'post /api/orders/:id/capture',
  cancelIntent: 'post /api/orders/:id/cancel',
  refundPayment: 'post /api/orders/:id/refund',
};

async function addCustomer({ provider, addSavedCard, ...controls }) {
  const customerId = await provider.createCustomer({
    email: 'giulia@example.com',
    fullName: 'Giulia Rossi',
  });

  const createIntent = overrides =>
    provider.createIntent({
      reference: 'booking-1_payment-1',
      userId: 'customer-1',
      bookingId: 'booking-1',
      providerCustomerId: customerId,
      purpose: 'trip',
      amountCents: 14_400,
      method: 'card',
      description: 'Corsia K7M2QX',
      expiresInMs: 15 * MINUTE_MS,
      rentalPeriod: null,
      ...overrides,
    });
  const saveCard = (cardName = 'succeeds') =>
    addSavedCard(customerId, cardName);

  async function payIntent({
    cardName,
    initiator = 'customer',
    ...overrides
  } = {}) {
    const { id } = await createIntent(overrides);
    return provider.confirmIntent(id, {
      providerRef: await saveCard(cardName),
      initiator,
    });
  }

  return {
    ...controls,
    provider,
    customerId,
    createIntent,
    saveCard,
    payIntent,
    captureIntent: async () =>
      provider.capturePayment((await payIntent()).id, 14_400),
  };
}

function createFakeHarness() {
  const provider = createFakePaymentProvider({ clock: createFakeClock() });
  return addCustomer({
    provider,
    addSavedCard: async (customerId, cardName) =>
      (await provider.addSavedCard(customerId, cardName)).providerRef,
    injectFault: provider.injectFault,
    stop: () => undefined,
  });
}

export async function createRevolutHarness() {
  const clock = createFakeClock();
  const server = await startRevolutServer(clock);
  const options = {
    clock,
    apiOrigin: server.origin,
    publicKey: 'pk_test',
    secretKey: SECRET_KEY,
    webhookSecret: WEBHOOK_SECRET,
  };
  return addCustomer({
    provider: createRevolutProvider(options),
    options,
    server,
    addSavedCard: server.addSavedCard,
    injectFault: ({ method, timing }) =>
      server.failNextRequest({
        route: ROUTES_BY_METHOD[method],
        timing,
        status: 500,
      }),
    stop: server.stop,
  });
}

/** For `describe.each`: every implementation of `PaymentProvider`. */
export const PROVIDER_HARNESSES = [
  ['the fake provider', createFakeHarness],
  ['the Revolut provider', createRevolutHarness],
];
