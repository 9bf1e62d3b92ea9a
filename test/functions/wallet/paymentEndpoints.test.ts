import { MINUTE_MS } from '@corsia/domain';

import { endpoints } from '../../../functions/src/features';
import { FAKE_WEBHOOK_SIGNATURE } from '../../fakes/paymentProvider';
import { CUSTOMER_ID, setUpBookingDriver } from '../support/bookingDriver';
import { setUpTestBackend } from '../support/testBackend';

const backend = setUpTestBackend();
const driver = setUpBookingDriver(backend);

async function callEndpoint(name, request) {
  const response = {
    statusCode: 200,
    set: () => response,
    status: statusCode => Object.assign(response, { statusCode }),
    send: body => Object.assign(response, { body }),
    end: () => response,
  };
  await endpoints[name](backend.context, request, response);
  return response;
}

function openPage(pageUrl) {
  const query = Object.fromEntries(
    new URL(pageUrl, 'http://corsia.test').searchParams,
  );
  return callEndpoint('paymentPage', { query });
}

function deliverWebhook(intentId, signature = FAKE_WEBHOOK_SIGNATURE) {
  return callEndpoint('paymentWebhook', {
    method: 'POST',
    get: () => signature,
    rawBody: Buffer.from(intentId),
  });
}

async function bookWithNewCard() {
  const booking = await driver.bookRental({
    payment: { kind: 'new_card', shouldSaveCard: true },
  });
  return { booking, intentId: booking.payments[0].intentId };
}

async function listSavedDigits() {
  return (await backend.listAll('savedCards')).map(card => card.last4).sort();
}

describe('paymentPage', () => {
  test("shows the provider's form with the amount", async () => {
    const { booking } = await bookWithNewCard();

    expect((await openPage(booking.paymentPageUrl)).body).toContain(
      'Pay €144.00',
    );
  });

  test('refuses a session whose content was changed', async () => {
    const { booking } = await bookWithNewCard();

    expect(
      (await openPage(booking.paymentPageUrl.replace('session=', 'session=A')))
        .statusCode,
    ).toBe(400);
  });

  test('ignores a theme that it does not know', async () => {
    const { booking } = await bookWithNewCard();

    expect(
      (await openPage(`${booking.paymentPageUrl}&theme="><b>`)).body,
    ).toContain('<html lang="en" class="light">');
  });

  test('confirms the booking when the customer returns from paying', async () => {
    const { booking, intentId } = await bookWithNewCard();
    await backend.context.paymentProvider.payWithNewCard(intentId, 'succeeds');

    await openPage(booking.paymentPageUrl);

    expect((await driver.readBooking(booking)).status).toBe('confirmed');
  });

  test('says why a card was declined', async () => {
    const { paymentPageUrl } = await backend.callAsCustomer(
      CUSTOMER_ID,
      'startCardSetup',
      { language: 'en' },
    );
    const { paymentProvider } = backend.context;
    const { intents } = await paymentProvider.getLedger();
    await paymentProvider.payWithNewCard(intents.at(-1).id, 'expired');

    expect((await openPage(paymentPageUrl)).body).toContain(
      'The card has expired.',
    );
  });

  test('says in the language of the session that an unused page has expired', async () => {
    const { paymentPageUrl } = await backend.callAsCustomer(
      CUSTOMER_ID,
      'startCardSetup',
      { language: 'it' },
    );
    backend.context.clock.advanceBy(30 * MINUTE_MS);

    expect((await openPage(paymentPageUrl)).body).toContain(
      'Questa pagina è scaduta',
    );
  });
});

describe('paymentWebhook', () => {
  async function passChallenge(declineReason) {
    const { booking, intentId } = await bookWithNewCard();
    await backend.context.paymentProvider.payWithNewCard(
      intentId,
      'challenged',
      { shouldSaveCard: true },
    );
    await backend.context.paymentProvider.completePayment(
      intentId,
      declineReason,
    );
    return { booking, intentId };
  }

  test('confirms the booking of an authorized payment', async () => {
    const { booking, intentId } = await passChallenge();

    await deliverWebhook(intentId);

    expect((await driver.readBooking(booking)).status).toBe('confirmed');
  });

  test('saves the card once when a delivery repeats', async () => {
    const { intentId } = await passChallenge();

    await deliverWebhook(intentId);
    await deliverWebhook(intentId);

    expect(await listSavedDigits()).toEqual(['3220', '4242']);
  });

  test('saves no card that failed 3-D Secure', async () => {
    const { intentId } = await passChallenge('authentication_failed');

    await deliverWebhook(intentId);

    expect(await listSavedDigits()).toEqual(['4242']);
  });

  test('refuses a wrong signature', async () => {
    expect((await deliverWebhook('intent-1', 'wrong')).statusCode).toBe(401);
  });

  test('acknowledges an event of another system', async () => {
    expect((await deliverWebhook('unknown-intent')).statusCode).toBe(204);
  });
});
