import { formatRomeTime, parseRomeTime } from '@corsia/domain';

import {
  buildRentalBooking,
  buildTransferBooking,
} from '../../../../test/factories/booking';
import { NOW_MS } from '../../../../test/factories/time';
import { buildTransferTrip } from '../../../../test/factories/transfer';
import {
  buildRepeatedRentalSearch,
  buildRepeatedTransferSearch,
  listStartTimes,
  proposeStartTime,
} from './repeatedTrip';

const formatTime = epochMs => formatRomeTime(epochMs, 'ddd D MMM HH:mm');

describe('proposeStartTime on Monday 11 January', () => {
  test.each([
    ['keeps the weekday and the time', '2026-12-18 09:30', 'Fri 15 Jan 09:30'],
    ['skips tomorrow', '2027-01-05 09:30', 'Tue 19 Jan 09:30'],
    [
      'keeps the time across a clock change',
      '2026-07-01 18:00',
      'Wed 13 Jan 18:00',
    ],
    [
      'moves a cancelled future trip back',
      '2027-03-04 10:00',
      'Thu 14 Jan 10:00',
    ],
  ])('%s', (_name, pickup, expectedTime) => {
    const booking = buildRentalBooking({ pickupAt: parseRomeTime(pickup) });

    expect(formatTime(proposeStartTime(booking, NOW_MS))).toBe(expectedTime);
  });

  test('uses the landing time of an airport arrival', () => {
    const booking = buildTransferBooking({
      pickupAt: parseRomeTime('2026-12-18 11:00'),
      trip: buildTransferTrip({
        scheduledArrivalAt: parseRomeTime('2026-12-18 10:05'),
      }),
    });

    expect(formatTime(proposeStartTime(booking, NOW_MS))).toBe(
      'Fri 15 Jan 10:05',
    );
  });
});

test('offers two weeks of dates, from the day after tomorrow', () => {
  const times = listStartTimes(
    buildRentalBooking({ pickupAt: parseRomeTime('2026-12-18 09:30') }),
    NOW_MS,
  );

  expect([times[0], times.at(-1)].map(formatTime)).toEqual([
    'Wed 13 Jan 09:30',
    'Tue 26 Jan 09:30',
  ]);
});

test('keeps the length and the return time of a rental', () => {
  const booking = buildRentalBooking({
    pickupAt: parseRomeTime('2026-12-18 09:30'),
    returnAt: parseRomeTime('2026-12-20 18:00'),
  });

  const search = buildRepeatedRentalSearch(
    booking,
    parseRomeTime('2027-03-26 09:30'),
  );

  expect(formatTime(search.returnAt)).toBe('Sun 28 Mar 18:00');
});

test('drops the flight number of a transfer', () => {
  const booking = buildTransferBooking({
    trip: buildTransferTrip({ airportCode: 'MXP', flightNumber: 'AZ611' }),
  });

  expect(buildRepeatedTransferSearch(booking, NOW_MS)).toMatchObject({
    isAirportTransfer: true,
    flightNumber: null,
  });
});
