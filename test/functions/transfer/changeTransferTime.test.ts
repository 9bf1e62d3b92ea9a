import { DAY_MS, HOUR_MS, parseRomeTime } from '@corsia/domain';
import { WriteBatch } from 'firebase-admin/firestore';

import { updateFlight } from '../../../functions/src/transfer/flights/updateFlight';
import { buildTransferBooking } from '../../factories/booking';
import { NOW_MS } from '../../factories/time';
import { setUpTestBackend } from '../support/testBackend';
import { LANDING_AT, recordStatus, saveFlightBooking } from './flightSteps';

const backend = setUpTestBackend();

const NEW_FLIGHT = {
  scheduledAt: parseRomeTime('2027-01-12 07:00'),
  flightNumber: 'lh 232',
};

const changeTime = (input, userId = 'customer-1') =>
  backend.callAsCustomer(userId, 'changeTransferTime', {
    bookingId: 'booking-1',
    ...input,
  });

beforeEach(() => backend.saveCustomer());

test('moves the pickup and the deadline at the same price', async () => {
  await backend.saveDocument(
    'bookings',
    buildTransferBooking({ pickupAt: NOW_MS + DAY_MS }),
  );

  expect(await changeTime({ scheduledAt: NOW_MS + 5 * DAY_MS })).toMatchObject({
    pickupAt: NOW_MS + 5 * DAY_MS,
    freeCancellationEndsAt: NOW_MS + 4 * DAY_MS,
    totalCents: 12_000,
  });
});

test('refuses after the free-cancellation deadline', async () => {
  await saveFlightBooking(backend);

  await expect(changeTime(NEW_FLIGHT)).rejects.toMatchObject({
    code: 'time_change_closed',
  });
});

test("hides another customer's booking", async () => {
  await saveFlightBooking(backend);
  await backend.saveCustomer({ id: 'customer-2' });

  await expect(changeTime(NEW_FLIGHT, 'customer-2')).rejects.toMatchObject({
    code: 'not_found',
  });
});

describe('after a cancelled flight', () => {
  beforeEach(async () => {
    await saveFlightBooking(backend);
    await recordStatus(backend, { status: 'cancelled' });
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

  test('reports a cancellation of the new flight that arrives just before the commit', async () => {
    jest
      .spyOn(WriteBatch.prototype, 'commit')
      .mockImplementationOnce(async function () {
        await updateFlight(backend.context, {
          id: 'LH232_2027-01-12',
          status: 'cancelled',
        });
        return this.commit();
      });

    expect(await changeTime(NEW_FLIGHT)).toMatchObject({
      isFlightCancelled: true,
      trip: { flightId: 'LH232_2027-01-12' },
    });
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
