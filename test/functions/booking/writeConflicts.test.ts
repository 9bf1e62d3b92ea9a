import {
  changeBooking,
  changeKnownBooking,
} from '../../../functions/src/booking/changeBooking';
import { listOutcomes, setUpBookingDriver } from '../support/bookingDriver';
import { setUpTestBackend } from '../support/testBackend';

const backend = setUpTestBackend();
const driver = setUpBookingDriver(backend);

function appendToNote(text) {
  return booking => ({
    ...booking,
    driverNote: `${booking.driverNote}${text}`,
  });
}

describe('a booking', () => {
  let outdated;

  beforeEach(async () => {
    const { id } = await driver.bookTransfer();
    outdated = await changeBooking(backend.context, id, booking => ({
      ...booking,
      driverNote: 'a',
    }));
    await changeBooking(backend.context, id, appendToNote('b'));
  });

  test('keeps a change that is newer than the known version', async () => {
    await changeKnownBooking(backend.context, outdated, appendToNote('c'));

    expect(await backend.listAll('bookings')).toMatchObject([
      { driverNote: 'abc' },
    ]);
  });

  test('is returned at its latest version when the change alters nothing', async () => {
    const { booking } = await changeKnownBooking(
      backend.context,
      outdated,
      unchanged => unchanged,
    );

    expect(booking.driverNote).toBe('ab');
  });

  test('keeps each of 8 parallel changes', async () => {
    await Promise.all(
      Array.from({ length: 8 }, () =>
        changeBooking(backend.context, outdated.booking.id, appendToNote('c')),
      ),
    );

    expect(await backend.listAll('bookings')).toMatchObject([
      { driverNote: 'abcccccccc' },
    ]);
  });
});

test("parallel completions each add to the customer's points", async () => {
  const rides = [];
  for (let index = 0; index < 3; index++) {
    rides.push(
      await driver.advanceRideTo(await driver.bookTransfer(), 'in_progress'),
    );
  }

  await Promise.all(
    rides.map(ride =>
      driver.runAction('advanceRide', ride, { status: 'completed' }),
    ),
  );

  expect(await backend.listAll('users')).toMatchObject([
    { pointsBalance: 360 },
  ]);
});

test('parallel cancellations each release their unit', async () => {
  await backend.saveCatalogue({ unitCount: 3 });
  const rentals = [
    await driver.bookRental(),
    await driver.bookRental(),
    await driver.bookRental(),
  ];

  await Promise.all(rentals.map(rental => driver.submitCancellation(rental)));

  expect(await backend.listAll('inventory')).toMatchObject([
    { reservations: [] },
  ]);
});

test('8 parallel customers each get one of 8 units', async () => {
  await backend.saveCatalogue({ unitCount: 8 });
  const userIds = Array.from({ length: 8 }, (_, index) => `parallel-${index}`);
  await Promise.all(userIds.map(id => driver.saveCustomerWithCard({ id })));

  const outcomes = await listOutcomes(
    userIds.map(userId => driver.bookRental({ userId })),
  );

  expect(outcomes).toEqual(Array(8).fill('fulfilled'));
});
