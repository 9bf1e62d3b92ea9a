export const USER_ID = 'customer-1';

export const UNVERIFIED_FIELDS = {
  identityStatus: 'none',
  licenceVerified: false,
  licenceNumber: null,
  licenceExpiresAt: null,
};
export const APPROVAL = {
  status: 'verified',
  licence: { number: 'mi7654321b', expiryDate: '2031-05-20' },
};
export const REJECTION = {
  status: 'rejected',
  reason: 'The photo is blurred.',
};

export function uploadPhotos(
  backend,
  kinds,
  { requestId = 'attempt-1', userId = USER_ID } = {},
) {
  return Promise.all(
    kinds.map(async kind => ({
      kind,
      ...(await backend.callAsCustomer(userId, 'uploadPhoto', {
        requestId: `${requestId}-${kind}`,
        purpose: 'identity_photo',
        base64: '/9j/2Q==',
      })),
    })),
  );
}

/** Uploads a photo of each kind and submits them. Returns the check's id. */
export async function submitCheck(
  backend,
  { kinds = ['document', 'selfie', 'licence'], requestId = 'attempt-1' } = {},
) {
  const photos = await uploadPhotos(backend, kinds, { requestId });
  return (
    await backend.callAsCustomer(USER_ID, 'submitIdentityCheck', {
      requestId,
      photos,
    })
  ).checkId;
}

export function readCustomer(backend) {
  return backend.readDocument('users', USER_ID);
}
