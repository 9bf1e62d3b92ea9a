import {
  buildRentalBooking,
  buildTransferBooking,
} from '../../../../../test/factories/booking';
import { NOW_MS } from '../../../../../test/factories/time';
import { findPrimaryAction, listAllowedActions } from './allowedActions';

test.each([
  [
    'a confirmed rental',
    buildRentalBooking(),
    ['handOverRental', 'cancelAsAgent'],
  ],
  [
    'a rental under way',
    buildRentalBooking({ status: 'in_progress' }),
    ['returnRental'],
  ],
  [
    'a confirmed transfer',
    buildTransferBooking(),
    ['assignDriver', 'cancelAsAgent'],
  ],
  [
    'a transfer with a driver',
    buildTransferBooking({ status: 'driver_assigned' }),
    ['advanceRide', 'assignDriver', 'cancelAsAgent'],
  ],
  ['a cancelled transfer', buildTransferBooking({ status: 'cancelled' }), []],
])('lists the actions of %s', (_description, booking, expectedActions) => {
  expect(listAllowedActions(booking, NOW_MS)).toEqual(expectedActions);
});

test('never makes a refund the primary action', () => {
  expect(findPrimaryAction(['addLaterCharge', 'refundCharge'])).toBeUndefined();
});
