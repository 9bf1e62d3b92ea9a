import { DAY_MS, HOUR_MS, MINUTE_MS } from '@corsia/domain';

import { buildTransferBooking } from '../../factories/booking';
import { NOW_MS } from '../../factories/time';
import { buildQuote, buildTransferSearch } from '../../factories/transfer';
import { setUpTestBackend } from '../support/testBackend';

const backend = setUpTestBackend();

describe('createQuote', () => {
  test('gives a guest a stored quote that lasts 15 minutes', async () => {
    const { quote } = await backend.callAsGuest(
      'createQuote',
      buildTransferSearch({ passengers: 5 }),
    );

    expect(await backend.readDocument('quotes', quote.id)).toMatchObject({
      userId: null,
      prices: { van: 14_710, minibus: 28_360 },
      expiresAt: NOW_MS + 15 * MINUTE_MS,
    });
  });

  test('refuses a pickup less than 2 hours ahead', async () => {
    await expect(
      backend.callAsGuest(
        'createQuote',
        buildTransferSearch({ scheduledAt: NOW_MS + HOUR_MS }),
      ),
    ).rejects.toMatchObject({ code: 'pickup_too_soon' });
  });

  test('gives no price for 20 passengers', async () => {
    expect(
      await backend.callAsGuest(
        'createQuote',
        buildTransferSearch({ passengers: 20 }),
      ),
    ).toEqual({ kind: 'group_request', reason: 'large_group' });
  });

  test('counts no request that gets no quote', async () => {
    await backend.callAsGuest(
      'createQuote',
      buildTransferSearch({ passengers: 20 }),
    );

    expect(await backend.listAll('rateLimits')).toEqual([]);
  });

  test('refuses the 301st quote of an hour, and names the limit', async () => {
    await backend.callAsGuest('createQuote', buildTransferSearch());
    const [counter] = await backend.listAll('rateLimits');
    await backend.saveDocument('rateLimits', { ...counter, requestCount: 300 });

    await expect(
      backend.callAsGuest('createQuote', buildTransferSearch()),
    ).rejects.toMatchObject({
      code: 'quote_limit_reached',
      details: { limit: 300 },
    });
  });
});

test("getQuote hides another customer's quote", async () => {
  await backend.saveDocument('quotes', buildQuote({ userId: 'customer-1' }));

  await expect(
    backend.callAsCustomer('customer-2', 'getQuote', { quoteId: 'quote-1' }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('deleteUnusedQuotes keeps only booked quotes after a week', async () => {
  await backend.saveDocument('quotes', buildQuote({ id: 'unused' }));
  await backend.saveDocument(
    'quotes',
    buildQuote({ id: 'booked', bookingId: 'booking-1' }),
  );
  backend.context.clock.advanceBy(8 * DAY_MS);

  await backend.runJob('deleteUnusedQuotes');

  expect((await backend.listAll('quotes')).map(quote => quote.id)).toEqual([
    'booked',
  ]);
});

describe('group requests', () => {
  const submitRequest = (passengers = 30) =>
    backend.callAsCustomer('customer-1', 'submitGroupRequest', {
      requestId: 'request-1',
      search: buildTransferSearch({ mode: 'minibus', passengers }),
    });
  const answerRequest = ({ id }, totalCents = 90_000) =>
    backend.callAsAgent('answerGroupRequest', {
      groupRequestId: id,
      vehicleClass: 'minibus',
      totalCents,
    });

  beforeEach(() => backend.saveCustomer());

  test('a customer who has given no phone is refused', async () => {
    await backend.saveCustomer({ phone: '' });

    await expect(submitRequest()).rejects.toMatchObject({
      code: 'profile_incomplete',
    });
  });

  test('a repeated submission stores one request', async () => {
    await submitRequest();
    await submitRequest();

    expect(await backend.listAll('groupRequests')).toMatchObject([
      { status: 'requested', reason: 'large_group' },
    ]);
  });

  test('a trip with an instant price is refused', async () => {
    await expect(submitRequest(10)).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  test('the answer is a quote that lasts 48 hours', async () => {
    const { answer } = await answerRequest(await submitRequest());

    expect(
      await backend.callAsCustomer('customer-1', 'getQuote', {
        quoteId: answer.quoteId,
      }),
    ).toMatchObject({
      prices: { minibus: 90_000 },
      expiresAt: NOW_MS + 48 * HOUR_MS,
    });
  });

  test('the answer arrives in chat', async () => {
    const { answer } = await answerRequest(await submitRequest());

    expect(await backend.listAll('messages')).toMatchObject([
      {
        card: {
          kind: 'group_quote',
          quoteId: answer.quoteId,
          totalCents: 90_000,
        },
      },
    ]);
  });

  test('a second answer expires the first quote', async () => {
    const request = await answerRequest(await submitRequest());

    await answerRequest(request, 80_000);

    expect(
      (await backend.readDocument('quotes', request.answer.quoteId)).expiresAt,
    ).toBe(NOW_MS);
  });

  test('a closed request takes no answer', async () => {
    const request = await submitRequest();
    await backend.callAsAgent('closeGroupRequest', {
      groupRequestId: request.id,
    });

    await expect(answerRequest(request)).rejects.toMatchObject({
      code: 'group_request_closed',
    });
  });

  test('a confirmed booking of the quote marks the request booked', async () => {
    const request = await answerRequest(await submitRequest());
    await backend.saveDocument(
      'bookings',
      buildTransferBooking({ quoteId: request.answer.quoteId }),
    );

    await backend.deliverBookingChanges();

    expect(
      (await backend.readDocument('groupRequests', request.id)).status,
    ).toBe('booked');
  });
});
