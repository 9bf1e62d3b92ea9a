import { parseRomeTime } from '../time';
import { getIdentityChanges } from './applyDecision';

const NOW_MS = parseRomeTime('2027-01-11 09:00');
const FULL_CHECK = {
  id: 'check-1',
  isLicenceOnly: false,
  photos: [{ kind: 'document' }, { kind: 'selfie' }, { kind: 'licence' }],
};
const LICENCE_CHECK = {
  id: 'check-2',
  isLicenceOnly: true,
  photos: [{ kind: 'licence' }],
};

function approveWithLicence(expiryDate) {
  return { status: 'verified', licence: { number: 'MI7654321B', expiryDate } };
}

test('an approval without the licence verifies only the identity', () => {
  expect(
    getIdentityChanges(
      FULL_CHECK,
      { status: 'verified', licence: null },
      NOW_MS,
    ),
  ).toEqual({
    identityStatus: 'verified',
    identityRejectReason: null,
    isLicencePending: false,
  });
});

test('a licence is valid to the end of its expiry date', () => {
  expect(
    getIdentityChanges(FULL_CHECK, approveWithLicence('2027-01-11'), NOW_MS),
  ).toMatchObject({ licenceExpiresAt: Date.parse('2027-01-11T22:59Z') });
});

test('a rejected licence leaves the identity verified', () => {
  expect(
    getIdentityChanges(
      LICENCE_CHECK,
      { status: 'rejected', reason: 'Blurred' },
      NOW_MS,
    ),
  ).toEqual({
    identityStatus: 'verified',
    identityRejectReason: 'Blurred',
    isLicencePending: false,
  });
});

test.each([
  ['licence_expired', FULL_CHECK, approveWithLicence('2027-01-10')],
  [
    'licence_photo_missing',
    { ...FULL_CHECK, photos: [{ kind: 'document' }, { kind: 'selfie' }] },
    approveWithLicence('2031-05-20'),
  ],
  [
    'licence_details_required',
    LICENCE_CHECK,
    { status: 'verified', licence: null },
  ],
])('an approval is refused with %s', (code, check, decision) => {
  expect(() => getIdentityChanges(check, decision, NOW_MS)).toThrow(
    expect.objectContaining({ code }),
  );
});
