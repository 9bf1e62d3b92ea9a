import {
  ApiError,
  hasPendingIdentityCheck,
  type IdentityCheck,
  type IdentityPhotoKind,
  isIdentityVerified,
  type OperationResult,
  type ParsedInput,
  type User,
} from '@corsia/domain';
import { logger } from 'firebase-functions/logger';

import { assertProfileComplete } from '../account/customerContact';
import type { CustomerContext } from '../core/context';
import { encodeChanges, requireData } from '../core/database';
import { redactError } from '../core/redactError';
import { consumeHourlyLimit, type HourlyLimit } from '../core/rateLimit';
import { attachPhotos } from '../files/attachPhotos';

const SUBMISSION_LIMIT: HourlyLimit = {
  name: 'identity-checks',
  maxRequestCount: 10,
  errorCode: 'identity_check_limit_reached',
};

type Photos = IdentityCheck['photos'];

function buildCheck(
  id: string,
  user: User,
  photos: Photos,
  nowMs: number,
): IdentityCheck {
  assertProfileComplete(user);
  if (hasPendingIdentityCheck(user)) {
    throw new ApiError(
      'identity_check_pending',
      `user ${user.id} already has a pending check`,
    );
  }
  const isLicenceOnly = isIdentityVerified(user);
  const requiredKinds: IdentityPhotoKind[] = isLicenceOnly
    ? ['licence']
    : ['document', 'selfie'];
  if (!requiredKinds.every(kind => photos.some(photo => photo.kind === kind))) {
    throw new ApiError(
      'identity_photos_missing',
      `photos must include ${requiredKinds.join(' and ')}`,
    );
  }

  const { firstName, lastName, email, language } = user;
  return {
    id,
    userId: user.id,
    customer: { firstName, lastName, email, language },
    isLicenceOnly,
    photos,
    status: 'pending',
    rejectReason: null,
    createdAt: nowMs,
    decidedAt: null,
    photosExpireAt: null,
  };
}

export async function submitIdentityCheck(
  context: CustomerContext,
  { requestId, photos }: ParsedInput<'submitIdentityCheck'>,
): Promise<OperationResult<'submitIdentityCheck'>> {
  const { clock, database, identityService } = context;
  await consumeHourlyLimit(context, SUBMISSION_LIMIT, context.user.id);

  const checkId = `${context.user.id}_${requestId}`;
  const checkReference = database.getReference('identityChecks', checkId);
  const userReference = database.getReference('users', context.user.id);

  const newCheck = await database.runTransaction(async transaction => {
    const user = requireData(await transaction.get(userReference));
    if ((await transaction.get(checkReference)).exists) {
      return null;
    }
    const check = buildCheck(checkId, user, photos, clock.getNowMs());
    // Last of the validations, because it cancels the uploads' expiry; repeating it is harmless.
    await attachPhotos(context, {
      userId: user.id,
      purpose: 'identity_photo',
      fileIds: photos.map(photo => photo.fileId),
    });
    transaction.create(checkReference, check);
    transaction.update(
      userReference,
      encodeChanges<User>({
        identityStatus: check.isLicenceOnly ? 'verified' : 'pending',
        identityRejectReason: null,
        isLicencePending: check.isLicenceOnly,
      }),
    );
    return check;
  });

  if (newCheck) {
    // The check is stored, and pollIdentityChecks starts it again if the service did not receive it.
    await identityService
      .startVerification(newCheck)
      .catch((error: unknown) => {
        logger.warn('identity verification did not start', {
          checkId,
          ...redactError(error),
        });
      });
  }
  return { checkId };
}
