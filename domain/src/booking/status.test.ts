import {
  buildRentalBooking,
  buildTransferBooking,
} from '../../../test/factories/booking';
import { NOW_MS } from '../../../test/factories/time';
import { BOOKING_STATUSES } from './models';
import { changeStatus, getNextRideStatus, hasFinalStatus } from './status';

const ORIGIN = {
  actor: { role: 'agent', agentId: 'agent-1' },
  changedAt: NOW_MS,
};

test('stores each change with its time and actor', () => {
  const change = { ...ORIGIN, status: 'in_progress' };

  expect(
    changeStatus(buildRentalBooking(), change).statusHistory.at(-1),
  ).toEqual(change);
});

test.each([
  ['rental', 'driver_assigned', buildRentalBooking()],
  ['transfer', 'in_progress', buildTransferBooking()],
])('refuses to change a confirmed %s to %s', (_, status, booking) => {
  expect(() => changeStatus(booking, { ...ORIGIN, status })).toThrow(
    expect.objectContaining({ code: 'action_not_allowed' }),
  );
});

test('has three final statuses', () => {
  expect(
    BOOKING_STATUSES.filter(status =>
      hasFinalStatus(buildTransferBooking({ status })),
    ),
  ).toEqual(['completed', 'cancelled', 'no_show']);
});

test.each([
  ['confirmed', null],
  ['driver_assigned', 'en_route'],
  ['in_progress', 'completed'],
])('advances a ride from %s to %s', (status, expectedStatus) => {
  expect(getNextRideStatus(buildTransferBooking({ status }))).toBe(
    expectedStatus,
  );
});
