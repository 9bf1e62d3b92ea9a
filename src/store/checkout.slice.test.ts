import {
  buildBranch,
  buildExtra,
  buildRentalSearch,
  buildVehicle,
} from '../../test/factories/catalogue';
import { checkoutActions, checkoutSlice } from './checkout.slice';

function buildRentalTrip(overrides) {
  return {
    type: 'rental',
    search: buildRentalSearch(),
    vehicle: buildVehicle(),
    extras: [],
    pickupBranch: buildBranch(),
    returnBranch: buildBranch(),
    ...overrides,
  };
}

function restartCheckout(trip) {
  return checkoutSlice.reducer(
    { trip: buildRentalTrip(), requestId: 'checkout-1' },
    checkoutActions.startCheckout(trip),
  );
}

test('keeps the request id when the same car and dates are booked again', () => {
  const trip = buildRentalTrip({ extras: [buildExtra()] });

  expect(restartCheckout(trip).requestId).toBe('checkout-1');
});

test.each([
  ['car', { vehicle: buildVehicle({ id: 'panda' }) }],
  ['search', { search: buildRentalSearch({ returnBranchId: 'roma-termini' }) }],
])('renews the request id for another %s', (_fieldName, overrides) => {
  expect(restartCheckout(buildRentalTrip(overrides)).requestId).not.toBe(
    'checkout-1',
  );
});
