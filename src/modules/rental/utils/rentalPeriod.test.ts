import { parseRomeTime } from '@corsia/domain';

import { buildBranch } from '../../../../test/factories/catalogue';
import { NOW_MS } from '../../../../test/factories/time';
import {
  listOpenSlots,
  listPickupSlots,
  selectPeriodDate,
} from './rentalPeriod';

function buildPeriod(pickupTime, returnTime) {
  return {
    pickupAt: parseRomeTime(pickupTime),
    returnAt: parseRomeTime(returnTime),
  };
}

describe('selectPeriodDate', () => {
  const period = buildPeriod('2027-01-14 10:00', '2027-01-17 18:30');

  test('moves the whole period to a new pickup date, across a clock change', () => {
    expect(
      selectPeriodDate({ period, activeField: 'pickupAt' }, '2027-03-26'),
    ).toEqual({
      period: buildPeriod('2027-03-26 10:00', '2027-03-29 18:30'),
      activeField: 'returnAt',
    });
  });

  test('sets only the return date when the return is the active field', () => {
    expect(
      selectPeriodDate({ period, activeField: 'returnAt' }, '2027-01-25')
        .period,
    ).toEqual(buildPeriod('2027-01-14 10:00', '2027-01-25 18:30'));
  });

  test('treats a date before the pickup as a new pickup date', () => {
    expect(
      selectPeriodDate({ period, activeField: 'returnAt' }, '2027-01-12')
        .period,
    ).toEqual(buildPeriod('2027-01-12 10:00', '2027-01-15 18:30'));
  });
});

describe('listOpenSlots', () => {
  test('lists the half hours from opening to closing', () => {
    expect(
      listOpenSlots(buildBranch({ openHours: '08:30-10:00' }), NOW_MS),
    ).toEqual(['08:30', '09:00', '09:30', '10:00']);
  });

  test('omits the hour that the spring clock change skips', () => {
    expect(
      listOpenSlots(
        buildBranch({ openHours: '01:30-03:30' }),
        parseRomeTime('2027-03-28 12:00'),
      ),
    ).toEqual(['01:30', '03:00', '03:30']);
  });
});

test('listPickupSlots starts two hours from now', () => {
  expect(
    listPickupSlots(buildBranch({ openHours: '07:00-12:00' }), NOW_MS, NOW_MS),
  ).toEqual(['11:00', '11:30', '12:00']);
});
