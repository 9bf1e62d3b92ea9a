import {
  buildInventory,
  buildRentalSearch,
} from '../../../test/factories/catalogue';
import { parseRomeTime } from '../time';
import { hasAvailableUnit } from './availability';

const NOW_MS = parseRomeTime('2027-02-01 09:00');

function buildPeriod(pickupDate, returnDate) {
  return {
    pickupAt: parseRomeTime(`2027-${pickupDate} 10:00`),
    returnAt: parseRomeTime(`2027-${returnDate} 10:00`),
  };
}

function isAvailable(unitCount, reservations, search) {
  return hasAvailableUnit(
    buildInventory({ unitCount, reservations }),
    buildRentalSearch(search),
    NOW_MS,
  );
}

test.each([
  ['09-24', '09-26', false],
  ['09-20', '09-30', false],
  ['09-27', '09-28', true],
])(
  'with the only unit booked 23 to 26 September, %s to %s is available: %s',
  (pickupDate, returnDate, isExpected) => {
    expect(
      isAvailable(
        1,
        [buildPeriod('09-23', '09-26')],
        buildPeriod(pickupDate, returnDate),
      ),
    ).toBe(isExpected);
  },
);

test('accepts a period that overlaps two reservations which can share a unit', () => {
  expect(
    isAvailable(
      2,
      [buildPeriod('03-01', '03-03'), buildPeriod('03-05', '03-07')],
      buildPeriod('03-02', '03-06'),
    ),
  ).toBe(true);
});

test.each([
  ['10:30', false],
  ['11:00', true],
])(
  'after a return at 10:00, a pickup at %s is available: %s',
  (pickupTime, isExpected) => {
    const search = {
      ...buildPeriod('03-03', '03-05'),
      pickupAt: parseRomeTime(`2027-03-03 ${pickupTime}`),
    };

    expect(isAvailable(1, [buildPeriod('03-01', '03-03')], search)).toBe(
      isExpected,
    );
  },
);

test('keeps an overdue unit reserved', () => {
  expect(
    isAvailable(
      1,
      [{ ...buildPeriod('01-20', '01-25'), isHandedOver: true }],
      buildPeriod('03-01', '03-03'),
    ),
  ).toBe(false);
});

test('keeps the unit of a one-way rental reserved with no end', () => {
  expect(
    isAvailable(
      1,
      [{ ...buildPeriod('03-01', '03-03'), returnAt: null }],
      buildPeriod('09-01', '09-03'),
    ),
  ).toBe(false);
});

test('refuses a one-way rental of a unit that a later booking needs', () => {
  expect(
    isAvailable(1, [buildPeriod('09-01', '09-03')], {
      ...buildPeriod('03-01', '03-03'),
      returnBranchId: 'roma-termini',
    }),
  ).toBe(false);
});

test('offers nothing from a branch with no units', () => {
  expect(isAvailable(0, [], buildPeriod('03-01', '03-03'))).toBe(false);
});
