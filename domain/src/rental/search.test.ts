import {
  buildBranch,
  buildRentalSearch,
} from '../../../test/factories/catalogue';
import { parseRomeTime } from '../time';
import { validateRentalSearch } from './search';

const NOW_MS = parseRomeTime('2027-01-11 09:00');
const branch = buildBranch({ openHours: '08:00-20:00' });

function validatePeriod(pickupTime, returnTime) {
  const search = buildRentalSearch({
    pickupAt: parseRomeTime(pickupTime),
    returnAt: parseRomeTime(returnTime),
  });
  return validateRentalSearch(
    search,
    { pickupBranch: branch, returnBranch: branch },
    NOW_MS,
  );
}

test('accepts 30 days from exactly 2 hours ahead', () => {
  expect(validatePeriod('2027-01-11 11:00', '2027-02-10 11:00')).toEqual({
    pickupAt: null,
    returnAt: null,
  });
});

test('refuses a pickup less than 2 hours ahead', () => {
  expect(
    validatePeriod('2027-01-11 10:30', '2027-01-12 10:30').pickupAt.code,
  ).toBe('pickup_too_soon');
});

test('refuses a pickup more than 12 months ahead', () => {
  expect(
    validatePeriod('2028-01-12 10:00', '2028-01-13 10:00').pickupAt.code,
  ).toBe('pickup_too_far');
});

test('refuses a return that is not after the pickup', () => {
  expect(
    validatePeriod('2027-01-14 10:00', '2027-01-14 10:00').returnAt.code,
  ).toBe('return_before_pickup');
});

test('refuses more than 30 days', () => {
  expect(
    validatePeriod('2027-01-14 10:00', '2027-02-13 10:30').returnAt.code,
  ).toBe('rental_too_long');
});

test('names the opening hours when the branch is closed', () => {
  expect(
    validatePeriod('2027-01-14 10:00', '2027-01-17 21:00').returnAt,
  ).toEqual({
    code: 'branch_closed',
    details: { branchName: 'Milano Centrale', openHours: '08:00–20:00' },
  });
});
