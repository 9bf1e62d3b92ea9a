import { HOUR_MS } from '@corsia/domain';

import { receiveDriverPosition } from '../../../functions/src/transfer/rides/receiveDriverPosition';
import { buildTransferBooking } from '../../factories/booking';
import { NOW_MS } from '../../factories/time';
import { setUpTestBackend } from '../support/testBackend';

const backend = setUpTestBackend();
const bookingId = 'booking-1';

async function callOnBooking(operation, input) {
  const { revision } = await backend.readDocument('bookings', bookingId);
  return backend.callAsAgent(operation, {
    bookingId,
    expectedRevision: revision,
    ...input,
  });
}

const assignDriver = input =>
  callOnBooking('assignDriver', {
    driverFirstName: 'Marco',
    plate: 'gt 482 km',
    ...input,
  });
const getToken = async () =>
  (await backend.callAsAgent('getDriverAccess', { bookingId })).token;

async function postPosition(token, overrides = {}) {
  const request = {
    method: 'POST',
    body: {
      bookingId,
      lat: 45.66,
      lng: 8.723,
      recordedAt: NOW_MS,
      ...overrides,
    },
    get: () => `Bearer ${token}`,
  };
  const response = { status: jest.fn().mockReturnThis(), json: jest.fn() };
  await receiveDriverPosition(backend.context, request, response);
  return response.status.mock.calls[0][0];
}

beforeEach(async () => {
  await backend.saveCustomer();
  await backend.saveDocument('bookings', buildTransferBooking());
});

describe('assignDriver', () => {
  test('stores the driver and advances the status', async () => {
    expect(await assignDriver()).toMatchObject({
      status: 'driver_assigned',
      driver: { firstName: 'Marco', plate: 'GT482KM' },
    });
  });

  test('notifies the customer', async () => {
    await backend.deliverBookingChanges();
    await assignDriver();
    await backend.deliverBookingChanges();

    expect(
      (await backend.listAll('messages')).map(message => message.card.kind),
    ).toContain('driver_assigned');
  });

  test('refuses an outdated revision', async () => {
    await assignDriver();

    await expect(assignDriver({ expectedRevision: 1 })).rejects.toMatchObject({
      code: 'booking_changed',
    });
  });

  test('refuses a trip in progress', async () => {
    await backend.saveDocument(
      'bookings',
      buildTransferBooking({ status: 'in_progress' }),
    );

    await expect(assignDriver()).rejects.toMatchObject({
      code: 'action_not_allowed',
    });
  });
});

test('receiveDriverPosition refuses a position before the driver sets off', async () => {
  await assignDriver();

  expect(await postPosition(await getToken())).toBe(409);
});

describe('receiveDriverPosition, with the driver on the way', () => {
  let token;

  beforeEach(async () => {
    await assignDriver();
    await callOnBooking('advanceRide', { status: 'en_route' });
    token = await getToken();
  });

  test('stores the position with the time to the pickup', async () => {
    await postPosition(token);

    expect(await backend.readDocument('rides', bookingId)).toMatchObject({
      driverLat: 45.66,
      driverLng: 8.723,
      etaMin: 13,
      updatedAt: NOW_MS,
    });
  });

  test('ignores an out-of-order position', async () => {
    await postPosition(token);

    await postPosition(token, { lat: 45.7, recordedAt: NOW_MS - 1 });

    expect((await backend.readDocument('rides', bookingId)).driverLat).toBe(
      45.66,
    );
  });

  test('refuses a wrong token', async () => {
    expect(await postPosition('wrong')).toBe(401);
  });

  test('refuses the token of a replaced driver', async () => {
    await assignDriver({ driverFirstName: 'Luca' });

    expect(await postPosition(token)).toBe(401);
  });

  test.each([{ lat: 91 }, { recordedAt: NOW_MS + HOUR_MS }])(
    'refuses %j',
    async overrides => {
      expect(await postPosition(token, overrides)).toBe(400);
    },
  );

  test('forgets the position when the booking ends', async () => {
    await postPosition(token);
    await callOnBooking('cancelAsAgent');

    await backend.deliverBookingChanges();

    expect(await backend.readDocument('rides', bookingId)).toBeUndefined();
  });
});
