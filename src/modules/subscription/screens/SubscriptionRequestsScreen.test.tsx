import { ApiError } from '@corsia/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../test/app/renderApp';
import { buildSubscriptionRequest } from '../../../../test/factories/subscription';
import { buildUser } from '../../../../test/factories/user';

const QUOTED_REQUEST = buildSubscriptionRequest({
  status: 'quoted',
  monthlyFeeCents: 59_900,
});

function renderRequests(
  requests,
  decideSubscriptionQuote = () => QUOTED_REQUEST,
) {
  return renderApp({
    route: { name: 'SubscriptionRequests' },
    user: buildUser(),
    snapshots: { subscribeToRequests: requests },
    operations: { decideSubscriptionQuote },
  });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('leads from the empty state to the form', async () => {
  await renderRequests([]);

  await pressButton('See the monthly fee');

  expect(
    await screen.findByRole('button', { name: 'Request quote' }),
  ).toBeOnTheScreen();
});

test('offers no decision before an agent has quoted', async () => {
  await renderRequests([buildSubscriptionRequest()]);

  await screen.findByText("We'll reply in chat with your quote.");
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});

test.each([
  ['Accept', 'accepted'],
  ['Decline', 'declined'],
])('sends %s with the fee on screen', async (action, decision) => {
  const { services } = await renderRequests([QUOTED_REQUEST]);

  await pressButton(action);
  await pressButton(`${action} quote`);

  await waitFor(() =>
    expect(services.api.callOperation).toHaveBeenCalledWith(
      'decideSubscriptionQuote',
      {
        subscriptionRequestId: 'subscription-request-1',
        decision,
        expectedMonthlyFeeCents: 59_900,
      },
    ),
  );
});

test('names the new fee when the quote has changed', async () => {
  const refusal = new ApiError('subscription_quote_changed', 'fee changed', {
    monthlyFeeCents: 64_900,
  });
  await renderRequests([QUOTED_REQUEST], () => Promise.reject(refusal));

  await pressButton('Accept');
  await pressButton('Accept quote');

  expect(
    await screen.findByText(/updated this quote to €649 a month/),
  ).toBeOnTheScreen();
});
