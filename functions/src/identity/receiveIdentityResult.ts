import { ApiError, identityResultSchema, parseInput } from '@corsia/domain';

import type { HttpEndpoint } from '../core/feature';
import { isSameSecret } from '../core/signing';
import { recordIdentityResult } from './recordIdentityResult';

/** A late or repeated result is acknowledged and ignored, so that its sender stops retrying. */
export const receiveIdentityResult: HttpEndpoint = async (
  context,
  request,
  response,
) => {
  if (
    !isSameSecret(
      request.get('authorization') ?? '',
      `Bearer ${context.settings.identityCallbackSecret}`,
    )
  ) {
    response.status(401).json({ code: 'unauthenticated' });
    return;
  }

  try {
    await recordIdentityResult(
      context,
      parseInput(identityResultSchema, request.body),
    );
    response.status(200).json({ isRecorded: true });
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    if (error.code === 'identity_check_decided' || error.code === 'not_found') {
      response.status(200).json({ isRecorded: false });
    } else {
      response.status(400).json({ code: error.code, message: error.message });
    }
  }
};
