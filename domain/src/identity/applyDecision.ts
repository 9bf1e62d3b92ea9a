import type { User } from '../account';
import { ApiError } from '../api/apiError';
import { parseRomeTime } from '../time/romeTime';
import type { IdentityDecision } from './decision';
import type { IdentityCheck } from './models';

function getApprovalChanges(
  check: IdentityCheck,
  { licence }: Extract<IdentityDecision, { status: 'verified' }>,
  nowMs: number,
): Partial<User> {
  const approval = {
    identityStatus: 'verified',
    identityRejectReason: null,
    isLicencePending: false,
  } as const;
  if (!licence) {
    if (check.isLicenceOnly) {
      throw new ApiError(
        'licence_details_required',
        `check ${check.id} is of a licence, so its approval needs decision.licence`,
      );
    }
    return approval;
  }

  if (!check.photos.some(photo => photo.kind === 'licence')) {
    throw new ApiError(
      'licence_photo_missing',
      `check ${check.id} has no licence photo, so decision.licence must be null`,
    );
  }
  const licenceExpiresAt = parseRomeTime(`${licence.expiryDate} 23:59`);
  if (licenceExpiresAt < nowMs) {
    throw new ApiError(
      'licence_expired',
      `decision.licence.expiryDate must not be in the past, received ${licence.expiryDate}`,
    );
  }
  return {
    ...approval,
    licenceVerified: true,
    licenceNumber: licence.number,
    licenceExpiresAt,
  };
}

/** What `decision` changes on the customer. A rejected licence leaves a verified identity as it is. */
export function getIdentityChanges(
  check: IdentityCheck,
  decision: IdentityDecision,
  nowMs: number,
): Partial<User> {
  if (decision.status === 'verified') {
    return getApprovalChanges(check, decision, nowMs);
  }
  return {
    identityStatus: check.isLicenceOnly ? 'verified' : 'rejected',
    identityRejectReason: decision.reason,
    isLicencePending: false,
  };
}
