import { DAY_MS, HOUR_MS, MINUTE_MS, parseRomeTime } from '@corsia/domain';

import { buildTransferBooking } from '../../factories/booking';
import { NOW_MS } from '../../factories/time';
import {
  buildFlightStatus,
  buildQuote,
  buildTransferSearch,
  MALPENSA,
  MILAN_DUOMO,
} from '../../factories/transfer';
import { setUpTestBackend } from '../support/testBackend';

const backend = setUpTestBackend();
const LANDING_AT = parseRomeTime('2027-01-11 23:50');

function saveFlightBooking(overrides = {}, searchOverrides = {}) {
  const search = buildTransferSearch({
    isAirportTransfer: true,
    flightNumber: 'AZ611',
    scheduledAt: LANDING_AT,
    ...searchOverrides,
  });
  const { trip, pickupAt } = buildQuote({ search });
  return backend.saveDocument(
    'bookings',
    buildTransferBooking({ trip, pickupAt, ...overrides }),
  );
}

function buildDelay(delayMinutes) {
  return buildFlightStatus({
    status: 'delayed',
    scheduledArr: LANDING_AT,
    estimatedArr: LANDING_AT + delayMinutes * MINUTE_MS,
  });
}

function pollWithReport(report) {
  backend.context.flightProvider.getStatus.mockResolvedValue(report);
  return backend.runJob('pollFlights');
}

const readBooking = (id = 'booking-1') => backend.readDocument('bookings', id);
const recordStatus = input =>
  backend.callAsAgent('recordFlightStatus', {
    bookingId: 'booking-1',
    ...input,
  });
const changeTime = (input, userId = 'customer-1') =>
  backend.callAsCustomer(userId, 'changeTransferTime', {
    bookingId: 'booking-1',
    ...input,
  });

async function listFlightCards(change) {
  await backend.deliverBookingChanges();
  await change();
  await backend.deliverBookingChanges();
  return (await backend.listAll('messages'))
    .map(message => message.card)
    .filter(card => card.kind.startsWith('flight_'));
}

beforeEach(() => backend.saveCustomer());

describe('pollFlights', () => {
  test('moves the pickup from 00:05 to 00:45, and keeps the price and the deadline', async () => {
    await saveFlightBooking();

    await pollWithReport(buildDelay(40));

    expect(await readBooking()).toMatchObject({
      pickupAt: parseRomeTime('2027-01-12 00:45'),
      totalCents: 12_000,
      freeCancellationEndsAt: parseRomeTime('2027-01-11 00:05'),
    });
  });

  test('still follows a flight after its delay has crossed midnight', async () => {
    await saveFlightBooking();
    await pollWithReport(buildDelay(40));
    backend.context.clock.setNowMs(parseRomeTime('2027-01-12 00:10'));

    await pollWithReport(buildDelay(70));

    expect(backend.context.flightProvider.getStatus).toHaveBeenLastCalledWith(
      'AZ611',
      '2027-01-11',
    );
    expect((await readBooking()).pickupAt).toBe(
      parseRomeTime('2027-01-12 01:15'),
    );
  });

  test('asks once for a shared flight, and never for a distant or departing one', async () => {
    await saveFlightBooking();
    await saveFlightBooking({ id: 'shared' });
    await saveFlightBooking(
      { id: 'distant' },
      { scheduledAt: NOW_MS + 5 * DAY_MS },
    );
    await saveFlightBooking(
      { id: 'departing' },
      { flightNumber: 'BA572', pickup: MILAN_DUOMO, dropOff: MALPENSA },
    );

    await pollWithReport(null);

    expect(backend.context.flightProvider.getStatus.mock.calls).toEqual([
      ['AZ611', '2027-01-11'],
    ]);
  });

  test('keeps the moved pickup when a landing is reported with no estimate', async () => {
    await saveFlightBooking();
    await pollWithReport(buildDelay(40));

    await pollWithReport({
      ...buildDelay(40),
      status: 'landed',
      estimatedArr: null,
    });

    expect((await readBooking()).pickupAt).toBe(
      parseRomeTime('2027-01-12 00:45'),
    );
  });

  test('leaves the pickup once the driver has arrived', async () => {
    await saveFlightBooking({ status: 'arrived' });

    await pollWithReport(buildDelay(40));

    expect((await readBooking()).pickupAt).toBe(
      parseRomeTime('2027-01-12 00:05'),
    );
  });

  test('keeps the last status when the provider fails', async () => {
    await saveFlightBooking();
    await pollWithReport(buildDelay(40));
    backend.context.flightProvider.getStatus.mockRejectedValue(
      new Error('timeout'),
    );

    await backend.runJob('pollFlights');

    expect(
      (await backend.readDocument('flights', 'AZ611_2027-01-11')).status,
    ).toBe('delayed');
  });

  test('updates a flight while the provider fails for another', async () => {
    await saveFlightBooking(
      { id: 'failing' },
      { flightNumber: 'BA572', scheduledAt: LANDING_AT - HOUR_MS },
    );
    await saveFlightBooking();
    backend.context.flightProvider.getStatus.mockRejectedValueOnce(
      new Error('timeout'),
    );

    await pollWithReport(buildDelay(40));

    expect((await readBooking()).pickupAt).toBe(
      parseRomeTime('2027-01-12 00:45'),
    );
  });

  test('notifies once of a delay that several polls report', async () => {
    await saveFlightBooking();

    const cards = await listFlightCards(async () => {
      await pollWithReport(buildDelay(40));
      await backend.deliverBookingChanges();
      await pollWithReport(buildDelay(41));
    });

    expect(cards).toMatchObject([
      { kind: 'flight_changed', pickupAt: parseRomeTime('2027-01-12 00:45') },
    ]);
  });
});

describe('recordFlightStatus', () => {
  beforeEach(() => saveFlightBooking());

  test('holds against a provider that still reports the timetable', async () => {
    await recordStatus({
      status: 'delayed',
      estimatedArr: LANDING_AT + HOUR_MS,
    });

    await pollWithReport(buildFlightStatus({ scheduledArr: LANDING_AT }));

    expect((await readBooking()).pickupAt).toBe(
      parseRomeTime('2027-01-12 01:05'),
    );
  });

  test('notifies of a cancelled flight', async () => {
    expect(
      await listFlightCards(() => recordStatus({ status: 'cancelled' })),
    ).toMatchObject([{ kind: 'flight_cancelled', flightNumber: 'AZ611' }]);
  });

  test.each([
    [null, 'flight_estimate_required'],
    [LANDING_AT - DAY_MS, 'flight_estimate_implausible'],
  ])('refuses a delay with the estimate %s', async (estimatedArr, code) => {
    await expect(
      recordStatus({ status: 'delayed', estimatedArr }),
    ).rejects.toMatchObject({ code });
  });
});

describe('changeTransferTime', () => {
  const NEW_FLIGHT = {
    scheduledAt: parseRomeTime('2027-01-12 07:00'),
    flightNumber: 'lh 232',
  };

  test('moves the pickup and the deadline at the same price', async () => {
    await backend.saveDocument(
      'bookings',
      buildTransferBooking({ pickupAt: NOW_MS + DAY_MS }),
    );

    expect(
      await changeTime({ scheduledAt: NOW_MS + 5 * DAY_MS }),
    ).toMatchObject({
      pickupAt: NOW_MS + 5 * DAY_MS,
      freeCancellationEndsAt: NOW_MS + 4 * DAY_MS,
      totalCents: 12_000,
    });
  });

  test('refuses after the free-cancellation deadline', async () => {
    await saveFlightBooking();

    await expect(changeTime(NEW_FLIGHT)).rejects.toMatchObject({
      code: 'time_change_closed',
    });
  });

  test("hides another customer's booking", async () => {
    await saveFlightBooking();
    await backend.saveCustomer({ id: 'customer-2' });

    await expect(changeTime(NEW_FLIGHT, 'customer-2')).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  describe('after a cancelled flight', () => {
    beforeEach(async () => {
      await saveFlightBooking();
      await recordStatus({ status: 'cancelled' });
    });

    test('tracks the new flight, although the deadline has passed', async () => {
      expect(await changeTime(NEW_FLIGHT)).toMatchObject({
        pickupAt: parseRomeTime('2027-01-12 07:15'),
        isFlightCancelled: false,
        trip: { flightId: 'LH232_2027-01-12' },
      });
    });

    test('allows no second change', async () => {
      await changeTime(NEW_FLIGHT);

      await expect(
        changeTime({ ...NEW_FLIGHT, scheduledAt: NOW_MS + 5 * DAY_MS }),
      ).rejects.toMatchObject({ code: 'time_change_closed' });
    });

    test('accepts a retry of the same change', async () => {
      const changedBooking = await changeTime(NEW_FLIGHT);

      expect(await changeTime(NEW_FLIGHT)).toEqual(changedBooking);
    });

    test('refuses the cancelled flight itself', async () => {
      await expect(
        changeTime({
          scheduledAt: LANDING_AT - HOUR_MS,
          flightNumber: 'AZ611',
        }),
      ).rejects.toMatchObject({ code: 'flight_cancelled' });
    });
  });
});

test('notifies the customer once small shifts add up to a quarter of an hour', async () => {
  await saveFlightBooking();
  await pollWithReport(buildDelay(12));

  const cards = await listFlightCards(() => pollWithReport(buildDelay(15)));

  expect(cards).toMatchObject([
    { kind: 'flight_changed', pickupAt: parseRomeTime('2027-01-12 00:20') },
  ]);
});
