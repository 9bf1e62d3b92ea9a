import { logger } from 'firebase-functions';

import { setUpTestBackend } from '../support/testBackend';
import {
  readCustomer,
  submitCheck,
  UNVERIFIED_FIELDS,
  uploadPhotos,
  USER_ID,
} from './identitySteps';

const backend = setUpTestBackend();

beforeEach(() => backend.saveCustomer(UNVERIFIED_FIELDS));
afterEach(() => jest.restoreAllMocks());

test('makes the identity pending', async () => {
  await submitCheck(backend);

  expect(await readCustomer(backend)).toMatchObject({
    identityStatus: 'pending',
  });
});

test('starts one verification for a repeated request', async () => {
  await submitCheck(backend);
  await submitCheck(backend);

  expect(
    backend.context.identityService.startVerification,
  ).toHaveBeenCalledTimes(1);
});

test('refuses a second check while one is pending', async () => {
  await submitCheck(backend);

  await expect(
    submitCheck(backend, { requestId: 'attempt-2' }),
  ).rejects.toMatchObject({ code: 'identity_check_pending' });
});

test('refuses a check without a selfie', async () => {
  await expect(
    submitCheck(backend, { kinds: ['document', 'licence'] }),
  ).rejects.toMatchObject({ code: 'identity_photos_missing' });
});

test('refuses a customer without a name', async () => {
  await backend.saveCustomer({ ...UNVERIFIED_FIELDS, firstName: '' });

  await expect(submitCheck(backend)).rejects.toMatchObject({
    code: 'profile_incomplete',
  });
});

test('refuses the photos of another customer', async () => {
  await backend.saveCustomer({ id: 'customer-2' });
  const photos = await uploadPhotos(backend, ['document', 'selfie'], {
    userId: 'customer-2',
  });

  await expect(
    backend.callAsCustomer(USER_ID, 'submitIdentityCheck', {
      requestId: 'attempt-1',
      photos,
    }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('keeps a verified identity while its licence is pending', async () => {
  await backend.saveCustomer({
    ...UNVERIFIED_FIELDS,
    identityStatus: 'verified',
  });

  await submitCheck(backend, { kinds: ['licence'] });

  expect(await readCustomer(backend)).toMatchObject({
    identityStatus: 'verified',
    isLicencePending: true,
  });
});

test('keeps the check when the service is unavailable', async () => {
  jest.spyOn(logger, 'warn').mockReturnValue();
  backend.context.identityService.startVerification.mockRejectedValueOnce(
    new Error('unavailable'),
  );

  const checkId = await submitCheck(backend);

  expect(await backend.readDocument('identityChecks', checkId)).toMatchObject({
    status: 'pending',
  });
});
