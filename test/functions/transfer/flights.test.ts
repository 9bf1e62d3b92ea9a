import { DAY_MS, HOUR_MS, MINUTE_MS, parseRomeTime } from '@corsia/domain';
import { logger } from 'firebase-functions';

import { NOW_MS } from '../../factories/time';
import {
  buildFlightStatus,
  MALPENSA,
  MILAN_DUOMO,
} from '../../factories/transfer';
import { setUpTestBackend } from '../support/testBackend';
import { LANDING_AT, recordStatus, saveFlightBooking } from './flightSteps';

const backend = setUpTestBackend();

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
  // Each provider failure logs an error.
  beforeAll(() => jest.spyOn(logger, 'error').mockReturnValue());
  afterAll(() => jest.restoreAllMocks());

  test('moves the pickup from 00:05 to 00:45, and keeps the price and the deadline', async () => {
    await saveFlightBooking(backend);

    await pollWithReport(buildDelay(40));

    expect(await readBooking()).toMatchObject({
      pickupAt: parseRomeTime('2027-01-12 00:45'),
      totalCents: 12_000,
      freeCancellationEndsAt: parseRomeTime('2027-01-11 00:05'),
    });
  });

  test('still follows a flight after its delay has crossed midnight', async () => {
    await saveFlightBooking(backend);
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
    await saveFlightBooking(backend);
    await saveFlightBooking(backend, { id: 'shared' });
    await saveFlightBooking(
      backend,
      { id: 'distant' },
      { scheduledAt: NOW_MS + 5 * DAY_MS },
    );
    await saveFlightBooking(
      backend,
      { id: 'departing' },
      { flightNumber: 'BA572', pickup: MILAN_DUOMO, dropOff: MALPENSA },
    );

    await pollWithReport(null);

    expect(backend.context.flightProvider.getStatus.mock.calls).toEqual([
      ['AZ611', '2027-01-11'],
    ]);
  });

  test('keeps the moved pickup when a landing is reported with no estimate', async () => {
    await saveFlightBooking(backend);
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
    await saveFlightBooking(backend, { status: 'arrived' });

    await pollWithReport(buildDelay(40));

    expect((await readBooking()).pickupAt).toBe(
      parseRomeTime('2027-01-12 00:05'),
    );
  });

  test('keeps the last status when the provider fails', async () => {
    await saveFlightBooking(backend);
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
      backend,
      { id: 'failing' },
      { flightNumber: 'BA572', scheduledAt: LANDING_AT - HOUR_MS },
    );
    await saveFlightBooking(backend);
    backend.context.flightProvider.getStatus.mockRejectedValueOnce(
      new Error('timeout'),
    );

    await pollWithReport(buildDelay(40));

    expect((await readBooking()).pickupAt).toBe(
      parseRomeTime('2027-01-12 00:45'),
    );
  });

  test('notifies once of a delay that several polls report', async () => {
    await saveFlightBooking(backend);

    const cards = await listFlightCards(async () => {
      await pollWithReport(buildDelay(40));
      await backend.deliverBookingChanges();
      await pollWithReport(buildDelay(41));
    });

    expect(cards).toMatchObject([
      { kind: 'flight_changed', pickupAt: parseRomeTime('2027-01-12 00:45') },
    ]);
  });

  test('notifies the customer once small shifts add up to a quarter of an hour', async () => {
    await saveFlightBooking(backend);
    await pollWithReport(buildDelay(12));

    const cards = await listFlightCards(() => pollWithReport(buildDelay(15)));

    expect(cards).toMatchObject([
      { kind: 'flight_changed', pickupAt: parseRomeTime('2027-01-12 00:20') },
    ]);
  });
});

describe('recordFlightStatus', () => {
  beforeEach(() => saveFlightBooking(backend));

  test('holds against a provider that still reports the timetable', async () => {
    await recordStatus(backend, {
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
      await listFlightCards(() =>
        recordStatus(backend, { status: 'cancelled' }),
      ),
    ).toMatchObject([{ kind: 'flight_cancelled', flightNumber: 'AZ611' }]);
  });

  test.each([
    [null, 'flight_estimate_required'],
    [LANDING_AT - DAY_MS, 'flight_estimate_implausible'],
  ])('refuses a delay with the estimate %s', async (estimatedArr, code) => {
    await expect(
      recordStatus(backend, { status: 'delayed', estimatedArr }),
    ).rejects.toMatchObject({ code });
  });
});
