import { NOW_MS } from '../../../test/factories/time';
import { buildUser } from '../../../test/factories/user';
import { getIdentityState } from './identityState';

test.each([
  ['not_started', { identityStatus: 'none' }],
  ['pending', { identityStatus: 'pending' }],
  ['pending', { licenceVerified: false, isLicencePending: true }],
  ['rejected', { identityStatus: 'rejected', identityRejectReason: 'Blurred' }],
  ['licence_missing', { licenceVerified: false }],
  [
    'licence_rejected',
    { licenceVerified: false, identityRejectReason: 'Blurred' },
  ],
  ['licence_expiring', { licenceExpiresAt: NOW_MS - 1 }],
  ['verified', { licenceExpiresAt: NOW_MS }],
])('is %s for %j', (expectedState, overrides) => {
  expect(getIdentityState(buildUser(overrides), NOW_MS)).toBe(expectedState);
});
