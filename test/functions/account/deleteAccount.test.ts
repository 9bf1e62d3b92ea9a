import { logger } from 'firebase-functions';

import { buildRentalBooking } from '../../factories/booking';
import { saveTestCard } from '../../fakes/payments/saveTestCard';
import { setUpTestBackend } from '../support/testBackend';
import {
  listLoginIds,
  readLatestCode,
  readTokenUserId,
  saveCustomerWithLogin,
} from './accountSteps';
import {
  deleteAccount,
  listCustomerDocuments,
  saveFile,
  USER_ID,
} from './deletionSteps';

const backend = setUpTestBackend();

beforeEach(() => saveCustomerWithLogin(backend));
afterEach(() => jest.restoreAllMocks());

test('removes the login', async () => {
  await deleteAccount(backend);

  expect(await listLoginIds(backend)).toEqual([]);
});

test('removes the customer and their cards at the payment provider', async () => {
  await saveTestCard(backend.context, USER_ID);
  const { providerCustomerId } = await backend.readDocument('users', USER_ID);
  const deleteCustomer = jest.spyOn(
    backend.context.paymentProvider,
    'deleteCustomer',
  );

  await deleteAccount(backend);

  expect(deleteCustomer).toHaveBeenCalledWith(providerCustomerId);
});

test('refuses the old token', async () => {
  await deleteAccount(backend);

  await expect(
    backend.callAsCustomer(USER_ID, 'checkAccountDeletion', {}),
  ).rejects.toMatchObject({ code: 'unauthenticated' });
});

describe.each([
  ['an active booking', { status: 'confirmed' }, 'deletion_active_booking'],
  [
    'an unpaid fee',
    { status: 'no_show', hasUnpaidFee: true },
    'deletion_unpaid_fee',
  ],
  [
    'a refund in progress',
    { status: 'cancelled', hasPendingRefund: true },
    'deletion_refund_pending',
  ],
])('with %s', (_description, bookingFields, code) => {
  beforeEach(() =>
    backend.saveDocument('bookings', buildRentalBooking(bookingFields)),
  );

  test('the check names the booking', async () => {
    expect(
      await backend.callAsCustomer(USER_ID, 'checkAccountDeletion', {}),
    ).toEqual({
      blocker: { code, bookingId: 'booking-1', reference: 'K7M2QX' },
    });
  });

  test('the deletion is refused', async () => {
    await expect(deleteAccount(backend)).rejects.toMatchObject({
      code,
      details: { reference: 'K7M2QX' },
    });

    expect(await listCustomerDocuments(backend)).toEqual([
      'bookings/booking-1',
      'users/customer-1',
    ]);
  });
});

describe('an interrupted deletion', () => {
  beforeEach(async () => {
    await saveFile(backend, 'identity-photo', 'identity_photo');
    jest.spyOn(logger, 'error').mockReturnValue();
    jest
      .spyOn(backend.context.auth, 'deleteUsers')
      .mockRejectedValueOnce(new Error('unavailable'));
    await deleteAccount(backend);
  });

  test('is finished by the scheduled job', async () => {
    await backend.runJob('eraseAccountData');

    expect([
      await listCustomerDocuments(backend),
      await listLoginIds(backend),
    ]).toEqual([[], []]);
  });

  test('is not revived by a new sign-in', async () => {
    const input = { email: 'giulia@example.com', language: 'en' };
    await backend.callAsGuest('requestSignInCode', input);

    const result = await backend.callAsGuest('verifySignInCode', {
      ...input,
      code: readLatestCode(backend),
    });

    expect(readTokenUserId(result)).not.toBe(USER_ID);
  });
});
