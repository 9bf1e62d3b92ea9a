import {
  buildTransferSearch,
  COMO,
  MALPENSA,
  MILAN_DUOMO,
} from '../../../test/factories/transfer';
import { convertIssueToRefusal } from '../api/refusals';
import { parseRomeTime } from '../time';
import { planTrip, transferSearchSchema } from './search';

test.each([
  ['a missing pickup', { pickup: null }, 'pickup', 'address_required'],
  [
    'the same pickup and drop-off',
    { dropOff: MALPENSA },
    'dropOff',
    'same_address',
  ],
  ['0 passengers', { passengers: 0 }, 'passengers', 'passengers_required'],
  [
    'a malformed flight number',
    { flightNumber: '611' },
    'flightNumber',
    'flight_number_invalid',
  ],
  [
    'an airport transfer with no airport',
    { pickup: COMO, isAirportTransfer: true },
    'isAirportTransfer',
    'airport_required',
  ],
])('refuses %s', (_description, overrides, field, code) => {
  const { error } = transferSearchSchema.safeParse(
    buildTransferSearch(overrides),
  );

  expect(error.issues.map(convertIssueToRefusal)).toEqual([
    { code, details: { field } },
  ]);
});

test('reads a blank flight number as none', () => {
  expect(
    transferSearchSchema.parse(buildTransferSearch({ flightNumber: ' ' }))
      .flightNumber,
  ).toBeNull();
});

describe('planTrip', () => {
  const flightSearch = buildTransferSearch({
    isAirportTransfer: true,
    flightNumber: 'U21234',
    scheduledAt: parseRomeTime('2027-01-12 23:50'),
  });

  test('sets an airport pickup 15 minutes after the landing', () => {
    expect(planTrip(flightSearch, '').pickupAt).toBe(
      parseRomeTime('2027-01-13 00:05'),
    );
  });

  test('tracks the flight under the date of its landing, not of the pickup', () => {
    expect(planTrip(flightSearch, '').trip.flightId).toBe('U21234_2027-01-12');
  });

  test('tracks no flight for a drop-off at an airport', () => {
    expect(
      planTrip({ ...flightSearch, pickup: MILAN_DUOMO, dropOff: MALPENSA }, ''),
    ).toMatchObject({
      pickupAt: parseRomeTime('2027-01-12 23:50'),
      trip: { airportCode: 'MXP', flightNumber: 'U21234', flightId: null },
    });
  });
});
