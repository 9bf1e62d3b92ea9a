import { DAY_MS, HOUR_MS, MINUTE_MS, parseRomeTime } from '@corsia/domain';
import { act, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test/app/renderApp';
import { createFakeClock, NOW_MS } from '../../../../test/factories/time';
import { ChatBanners } from './ChatBanners';

jest.useFakeTimers();

const liveQuery = {
  data: [],
  error: null,
  isStale: false,
  updatedAt: NOW_MS,
  refetch: jest.fn(),
};

test('shows the after-hours banner when 20:00 passes on the open screen', async () => {
  const clock = createFakeClock(parseRomeTime('2027-01-11 19:59'));
  await renderWithProviders(<ChatBanners query={liveQuery} />, { clock });
  expect(screen.queryByText(/Replies resume/)).toBeNull();

  clock.advanceBy(MINUTE_MS);
  await act(() => jest.advanceTimersByTimeAsync(5_000));

  expect(screen.getByText(/Replies resume at 8:00/)).toBeOnTheScreen();
});

test.each([
  [59_000, "You're offline · updated just now"],
  [12 * MINUTE_MS, "You're offline · updated 12 min ago"],
  [HOUR_MS, "You're offline · updated 1 hour ago"],
  [3 * DAY_MS, "You're offline · updated 3 days ago"],
])(
  'offline with messages that are %d ms old, shows "%s"',
  async (ageMs, expectedText) => {
    const { device } = await renderWithProviders(
      <ChatBanners
        query={{ ...liveQuery, isStale: true, updatedAt: NOW_MS - ageMs }}
      />,
    );

    act(() => device.network.setOnline(false));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
