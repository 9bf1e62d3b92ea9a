import { buildSubscriptionTerms } from '../../factories/subscription';
import { setUpTestBackend } from '../support/testBackend';

const backend = setUpTestBackend();
let customer;

beforeEach(async () => {
  customer = await backend.saveCustomer();
});

function submitRequest(overrides) {
  return backend.callAsCustomer(customer.id, 'submitSubscriptionRequest', {
    requestId: 'request-1',
    ...buildSubscriptionTerms(),
    ...overrides,
  });
}

function answerRequest(request, monthlyFeeCents) {
  return backend.callAsAgent('answerSubscriptionRequest', {
    subscriptionRequestId: request.id,
    monthlyFeeCents,
  });
}

function decideQuote(request, decision, userId = customer.id) {
  return backend.callAsCustomer(userId, 'decideSubscriptionQuote', {
    subscriptionRequestId: request.id,
    decision,
    expectedMonthlyFeeCents: request.monthlyFeeCents,
  });
}

describe('submitSubscriptionRequest', () => {
  test('stores the fee that the server computes, whatever the client sends', async () => {
    await submitRequest({ monthlyFeeCents: 100 });

    expect(await backend.listAll('subscriptionRequests')).toMatchObject([
      { userId: customer.id, status: 'requested', monthlyFeeCents: 61_200 },
    ]);
  });

  test('refuses a customer who has given no phone', async () => {
    await backend.saveCustomer({ phone: '' });

    await expect(submitRequest()).rejects.toMatchObject({
      code: 'profile_incomplete',
    });
  });

  test('stores one request for a repeated requestId', async () => {
    await Promise.all([submitRequest(), submitRequest()]);

    expect(await backend.listAll('subscriptionRequests')).toHaveLength(1);
  });

  test.each([
    { months: 2 },
    { months: 25 },
    { months: 3.5 },
    { kmPerYear: 12_000 },
    { startMonth: '2027-13' },
  ])('refuses %j', async overrides => {
    await expect(submitRequest(overrides)).rejects.toMatchObject({
      details: { field: Object.keys(overrides)[0] },
    });
  });

  test('refuses the current month as the start', async () => {
    await expect(
      submitRequest({ startMonth: '2027-01' }),
    ).rejects.toMatchObject({ code: 'start_month_unavailable' });
  });

  test('refuses the 11th request in an hour', async () => {
    for (let index = 0; index < 10; index += 1) {
      await submitRequest({ requestId: `request-${index}` });
    }

    await expect(
      submitRequest({ requestId: 'request-10' }),
    ).rejects.toMatchObject({ code: 'subscription_request_limit_reached' });
  });
});

describe('answerSubscriptionRequest', () => {
  test("replaces the indicative fee by the agent's", async () => {
    const request = await answerRequest(await submitRequest(), 59_900);

    expect(
      await backend.readDocument('subscriptionRequests', request.id),
    ).toMatchObject({ status: 'quoted', monthlyFeeCents: 59_900 });
  });

  test('posts one chat card for an answer sent twice', async () => {
    const request = await submitRequest();

    await answerRequest(request, 59_900);
    await answerRequest(request, 59_900);

    expect(await backend.listAll('messages')).toMatchObject([
      {
        card: {
          kind: 'subscription_quote',
          monthlyFeeCents: 59_900,
          months: 12,
        },
      },
    ]);
  });

  test('posts another chat card for a new fee', async () => {
    const request = await submitRequest();

    await answerRequest(request, 59_900);
    await answerRequest(request, 57_900);

    expect(await backend.listAll('messages')).toHaveLength(2);
  });

  test('refuses to change an accepted quote', async () => {
    const request = await answerRequest(await submitRequest(), 59_900);
    await decideQuote(request, 'accepted');

    await expect(answerRequest(request, 69_900)).rejects.toMatchObject({
      code: 'subscription_quote_closed',
    });
  });
});

describe('decideSubscriptionQuote', () => {
  test.each(['accepted', 'declined'])(
    'stores the decision %s',
    async decision => {
      const request = await answerRequest(await submitRequest(), 59_900);

      await decideQuote(request, decision);

      expect(
        await backend.readDocument('subscriptionRequests', request.id),
      ).toMatchObject({ status: decision });
    },
  );

  test('succeeds again for a repeated decision', async () => {
    const request = await answerRequest(await submitRequest(), 59_900);
    await decideQuote(request, 'accepted');

    expect(await decideQuote(request, 'accepted')).toMatchObject({
      status: 'accepted',
    });
  });

  test('refuses to accept the indicative fee', async () => {
    await expect(
      decideQuote(await submitRequest(), 'accepted'),
    ).rejects.toMatchObject({ code: 'subscription_quote_closed' });
  });

  test('refuses a decision on a fee that an agent has replaced', async () => {
    const request = await answerRequest(await submitRequest(), 59_900);
    await answerRequest(request, 64_900);

    await expect(decideQuote(request, 'accepted')).rejects.toMatchObject({
      code: 'subscription_quote_changed',
      details: { monthlyFeeCents: 64_900 },
    });
  });

  test("reports another customer's request as missing", async () => {
    const request = await answerRequest(await submitRequest(), 59_900);
    const otherCustomer = await backend.saveCustomer({ id: 'user-2' });

    await expect(
      decideQuote(request, 'accepted', otherCustomer.id),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});
