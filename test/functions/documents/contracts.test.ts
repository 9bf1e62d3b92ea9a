import { createHash } from 'node:crypto';

import { HOUR_MS } from '@corsia/domain';

import { issueContract } from '../../../functions/src/documents/contracts/issueContract';
import { buildTransferBooking } from '../../factories/booking';
import { NOW_MS } from '../../factories/time';
import { setUpTestBackend } from '../support/testBackend';

const backend = setUpTestBackend();
const booking = buildTransferBooking();

beforeEach(() => backend.saveCustomer());

const readContract = () => backend.readDocument('contracts', booking.id);

async function deliverBooking(overrides = {}) {
  await backend.saveDocument('bookings', { ...booking, ...overrides });
  await backend.deliverBookingChanges();
  return readContract();
}

function signContract({ sha256 }, userId = booking.userId) {
  return backend.callAsCustomer(userId, 'signContract', {
    bookingId: booking.id,
    expectedSha256: sha256,
  });
}

async function listFileIds() {
  return (await backend.listAll('files')).map(file => file.id);
}

describe('issuing', () => {
  test('stores the SHA-256 of the PDF', async () => {
    const { fileId, sha256 } = await deliverBooking();

    const { bytes } = await backend.readDocument('files', fileId);
    expect(createHash('sha256').update(bytes).digest('hex')).toBe(sha256);
  });

  test('links the booking to its contract without changing its revision', async () => {
    await deliverBooking();

    expect(await backend.readDocument('bookings', booking.id)).toMatchObject({
      contractId: 'booking-1',
      revision: 1,
    });
  });

  test('issues none before the payment', async () => {
    expect(
      await deliverBooking(buildTransferBooking({ status: 'pending_payment' })),
    ).toBeUndefined();
  });

  test('keeps one file when the confirmation is delivered twice at once', async () => {
    await backend.saveDocument('bookings', booking);
    const change = { previous: null, current: booking };

    await Promise.all([
      issueContract(backend.context, change),
      issueContract(backend.context, change),
    ]);

    expect(await listFileIds()).toEqual([(await readContract()).fileId]);
  });

  test('deletes the file of a contract that it replaces', async () => {
    await deliverBooking();

    const contract = await deliverBooking({
      pickupAt: booking.pickupAt + HOUR_MS,
    });

    expect(await listFileIds()).toEqual([contract.fileId]);
  });

  test('never changes a signed contract', async () => {
    const signedContract = await signContract(await deliverBooking());

    expect(
      await deliverBooking({ pickupAt: booking.pickupAt + HOUR_MS }),
    ).toEqual(signedContract);
  });
});

describe('signContract', () => {
  test("stores the server's time with the version", async () => {
    const contract = await deliverBooking();
    backend.context.clock.advanceBy(HOUR_MS);

    await signContract(contract);

    expect(await readContract()).toMatchObject({
      signedAt: NOW_MS + HOUR_MS,
      version: '2027-01',
    });
  });

  test('keeps the first signature', async () => {
    const contract = await signContract(await deliverBooking());
    backend.context.clock.advanceBy(HOUR_MS);

    expect((await signContract(contract)).signedAt).toBe(NOW_MS);
  });

  test('refuses a contract whose pickup time changed after it was read', async () => {
    const firstContract = await deliverBooking();
    await deliverBooking({ pickupAt: booking.pickupAt + HOUR_MS });

    await expect(signContract(firstContract)).rejects.toMatchObject({
      code: 'contract_changed',
    });
  });

  test('refuses the contract of a cancelled booking', async () => {
    const contract = await deliverBooking({
      status: 'cancelled',
      isActive: false,
    });

    await expect(signContract(contract)).rejects.toMatchObject({
      code: 'contract_closed',
    });
  });

  test('refuses another customer', async () => {
    await backend.saveCustomer({ id: 'customer-2' });

    await expect(
      signContract(await deliverBooking(), 'customer-2'),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});
