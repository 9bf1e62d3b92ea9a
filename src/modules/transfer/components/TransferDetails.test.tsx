import { DAY_MS, HOUR_MS, MINUTE_MS, parseRomeTime } from '@corsia/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/app/renderApp';
import { buildTransferBooking } from '../../../../test/factories/booking';
import { NOW_MS } from '../../../../test/factories/time';
import {
  buildFlightStatus,
  buildQuote,
  buildTransferSearch,
} from '../../../../test/factories/transfer';
import { buildUser } from '../../../../test/factories/user';

const LANDING_AT = parseRomeTime('2027-01-11 10:05');
const FLIGHT_TRIP = buildQuote({
  search: buildTransferSearch({
    isAirportTransfer: true,
    flightNumber: 'AZ611',
    scheduledAt: LANDING_AT,
  }),
}).trip;

function renderBooking(overrides, { flight = null, operations = {} } = {}) {
  return renderApp({
    user: buildUser(),
    route: { name: 'BookingOverview', params: { bookingId: 'booking-1' } },
    snapshots: {
      subscribeToBooking: buildTransferBooking(overrides),
      subscribeToFlight: flight,
    },
    operations,
  });
}

jest.useFakeTimers();

test('shows a delay with the unchanged price', async () => {
  const flight = buildFlightStatus({
    status: 'delayed',
    estimatedArr: LANDING_AT + 40 * MINUTE_MS,
  });
  await renderBooking(
    { trip: FLIGHT_TRIP, pickupAt: LANDING_AT + 55 * MINUTE_MS },
    { flight },
  );

  expect(await screen.findByText('40 min late')).toBeOnTheScreen();
  expect(
    screen.getByText('We moved your pickup. The price stays €120.'),
  ).toBeOnTheScreen();
});

test('shows the delay of a moved pickup before the flight has loaded', async () => {
  await renderBooking({
    trip: FLIGHT_TRIP,
    pickupAt: LANDING_AT + 55 * MINUTE_MS,
  });

  expect(await screen.findByText('40 min late')).toBeOnTheScreen();
});

test('offers a new flight after a cancellation, although the deadline has passed', async () => {
  await renderBooking({
    trip: FLIGHT_TRIP,
    pickupAt: LANDING_AT + 15 * MINUTE_MS,
    isFlightCancelled: true,
  });

  expect(
    await screen.findByRole('button', { name: 'Choose a new flight' }),
  ).toBeOnTheScreen();
});

test('offers no time change after the deadline', async () => {
  await renderBooking({ pickupAt: NOW_MS + 23 * HOUR_MS });

  expect(
    await screen.findByText('60 minutes of waiting included'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Change date or time')).toBeNull();
});

test('changes the pickup time', async () => {
  const changeTransferTime = ({ scheduledAt }) =>
    buildTransferBooking({ pickupAt: scheduledAt, revision: 2 });
  await renderBooking(
    { pickupAt: NOW_MS + 3 * DAY_MS },
    { operations: { changeTransferTime } },
  );

  fireEvent.press(
    await screen.findByRole('button', { name: /^Change date or time/ }),
  );
  fireEvent.press(await screen.findByRole('button', { name: /^Pickup time/ }));
  fireEvent.press(screen.getByRole('radio', { name: '17' }));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save the new time' }));

  expect(
    await screen.findByText('Pickup moved to Thu 14 Jan, 17:00'),
  ).toBeOnTheScreen();
});
