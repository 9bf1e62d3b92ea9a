import { parseRomeTime } from '@corsia/domain';
import { logger } from 'firebase-functions';

import { notifyCustomer } from '../../../functions/src/notifications/notifyCustomer';
import { buildRentalBooking } from '../../factories/booking';
import { setUpTestBackend } from '../support/testBackend';

const backend = setUpTestBackend();
const notification = {
  id: 'booking-1-expired',
  userId: 'customer-1',
  card: {
    kind: 'booking_expired',
    bookingId: 'booking-1',
    reference: 'K7M2QX',
  },
};

const listCards = async () =>
  (await backend.listAll('messages')).map(({ card }) => card);

describe('notifyCustomer', () => {
  test("emails in the customer's language", async () => {
    await backend.saveCustomer({ language: 'it' });

    await notifyCustomer(backend.context, notification);

    expect(backend.sentEmails).toMatchObject([
      {
        to: 'giulia@example.com',
        subject: 'Prenotazione non completata · K7M2QX',
      },
    ]);
  });

  test('posts one card and one email for a repeated id', async () => {
    await backend.saveCustomer();

    await Promise.all([
      notifyCustomer(backend.context, notification),
      notifyCustomer(backend.context, notification),
    ]);

    expect([(await listCards()).length, backend.sentEmails.length]).toEqual([
      1, 1,
    ]);
  });

  test('posts the card when the email fails', async () => {
    await backend.saveCustomer();
    backend.context.mailer.sendEmail.mockRejectedValue(
      new Error('connection refused'),
    );
    jest.spyOn(logger, 'error').mockImplementationOnce(() => undefined);

    await notifyCustomer(backend.context, notification);

    expect(await listCards()).toMatchObject([{ kind: 'booking_expired' }]);
  });

  test('posts nothing for a deleted customer', async () => {
    await notifyCustomer(backend.context, notification);

    expect(await listCards()).toEqual([]);
  });
});

test('a confirmed booking posts its confirmation card', async () => {
  await backend.saveCustomer();
  await backend.saveDocument('bookings', buildRentalBooking());

  await backend.deliverBookingChanges();

  expect(await listCards()).toContainEqual(
    expect.objectContaining({
      kind: 'booking_confirmed',
      bookingId: 'booking-1',
    }),
  );
});

describe('sendReminders on 11 January', () => {
  const saveBooking = (id, wallClock, overrides) =>
    backend.saveDocument(
      'bookings',
      buildRentalBooking({
        id,
        pickupAt: parseRomeTime(wallClock),
        ...overrides,
      }),
    );

  beforeEach(() => backend.saveCustomer());

  test('reminds of the pickups on 12 January, Italy time', async () => {
    await saveBooking('day-before', '2027-01-11 23:59');
    await saveBooking('first', '2027-01-12 00:00');
    await saveBooking('last', '2027-01-12 23:59');
    await saveBooking('day-after', '2027-01-13 00:00');

    await backend.runJob('sendReminders');

    expect((await listCards()).map(({ bookingId }) => bookingId)).toEqual([
      'first',
      'last',
    ]);
  });

  test('reminds once when it runs twice', async () => {
    await saveBooking('booking-1', '2027-01-12 10:00');

    await backend.runJob('sendReminders');
    await backend.runJob('sendReminders');

    expect(backend.sentEmails).toHaveLength(1);
  });

  test('skips a booking that awaits payment', async () => {
    await saveBooking('booking-1', '2027-01-12 10:00', {
      status: 'pending_payment',
    });

    await backend.runJob('sendReminders');

    expect(await listCards()).toEqual([]);
  });
});
