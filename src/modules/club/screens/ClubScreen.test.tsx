import { ApiError } from '@corsia/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../test/app/renderApp';
import { buildPointsEntry, buildReward } from '../../../../test/factories/club';
import { buildUser } from '../../../../test/factories/user';

const REDEEM = { name: 'Redeem: €10 off a trip' };

function renderClub({ userFields = {}, snapshots = {}, ...options } = {}) {
  return renderApp({
    tab: 'Club',
    user: buildUser({
      pointsBalance: 1_240,
      lifetimePoints: 1_240,
      tier: 'silver',
      ...userFields,
    }),
    snapshots: {
      subscribeToActiveRewards: [buildReward()],
      subscribeToAvailableVouchers: [],
      subscribeToPointsEntries: [],
      ...snapshots,
    },
    ...options,
  });
}

async function confirmRedemption() {
  fireEvent.press(
    await screen.findByRole('button', { name: 'Redeem 900 points' }),
  );
}

test('shows a guest the rewards without Redeem', async () => {
  await renderClub({ user: undefined });

  expect(await screen.findByText('€10 off a trip')).toBeOnTheScreen();
  expect(screen.queryByRole('button', REDEEM)).toBeNull();
});

test.each([
  ['the worth of the balance', {}, 'points · worth €12.40'],
  ['the points to the next tier', {}, '1,760 more points to Gold'],
  [
    'the highest tier',
    { lifetimePoints: 3_000, tier: 'gold' },
    "You've reached our highest tier",
  ],
  [
    'why a balance is negative',
    { pointsBalance: -40 },
    /^A refund took back points/,
  ],
  [
    'the points that a reward still needs',
    { pointsBalance: 40 },
    '900 points · 860 to go',
  ],
])('shows %s', async (_name, userFields, expectedText) => {
  await renderClub({ userFields });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('disables Redeem for a reward of a higher tier', async () => {
  await renderClub({
    snapshots: { subscribeToActiveRewards: [buildReward({ minTier: 'gold' })] },
  });

  expect(await screen.findByRole('button', REDEEM)).toBeDisabled();
});

test('redeems a reward after a confirmation', async () => {
  await renderClub({ operations: { redeemReward: () => ({}) } });

  fireEvent.press(await screen.findByRole('button', REDEEM));
  await confirmRedemption();

  expect(
    await screen.findByText('Your €10 voucher is ready'),
  ).toBeOnTheScreen();
});

test('repeats the request id when a failed redemption is retried', async () => {
  const redeemReward = jest
    .fn()
    .mockRejectedValueOnce(
      new ApiError('server_unreachable', 'request timed out'),
    )
    .mockResolvedValue({});
  await renderClub({ operations: { redeemReward } });
  fireEvent.press(await screen.findByRole('button', REDEEM));
  await confirmRedemption();
  await screen.findByRole('alert');

  await confirmRedemption();

  await waitFor(() => expect(redeemReward).toHaveBeenCalledTimes(2));
  const [firstCall, secondCall] = redeemReward.mock.calls;
  expect(secondCall).toEqual(firstCall);
});

test('shares the referral code', async () => {
  const { device } = await renderClub();
  const shareText = jest.spyOn(device.share, 'shareText');

  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

  await waitFor(() =>
    expect(shareText).toHaveBeenCalledWith(expect.stringContaining('G7K4MZ2P')),
  );
});

test.each([
  [{ reason: 'redeem', delta: -500 }, 'Used on a booking'],
  [{ reason: 'redeem', delta: -900, bookingId: null }, 'Reward redeemed'],
  [{ reason: 'reversal', delta: 500 }, 'Points given back'],
  [{ reason: 'reversal', delta: -24 }, 'Reversed after a refund'],
])('names the entry %j', async (fields, expectedTitle) => {
  await renderClub({
    snapshots: { subscribeToPointsEntries: [buildPointsEntry(fields)] },
  });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('loads the next page at the end of the history', async () => {
  const entries = Array.from({ length: 20 }, (_, index) =>
    buildPointsEntry({ id: `entry-${index}` }),
  );
  const { services } = await renderClub({
    snapshots: { subscribeToPointsEntries: entries },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'See all' }));

  fireEvent((await screen.findAllByText('Trip'))[0], 'endReached');

  await waitFor(() =>
    expect(services.club.subscribeToPointsEntries).toHaveBeenCalledWith(
      'customer-1',
      40,
    ),
  );
});

test('offers Retry when the rewards fail to load', async () => {
  const { services } = await renderApp({ tab: 'Club' });

  await act(async () =>
    services.failSubscription(
      'subscribeToActiveRewards',
      new Error('unavailable'),
    ),
  );

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});
