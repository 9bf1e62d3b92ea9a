import { logger } from 'firebase-functions/logger';
import { HttpsError } from 'firebase-functions/https';

import { redactError } from './redactError';

/** The runtime logs an unexpected error verbatim, so it is logged here and replaced with an empty one. */
export async function redactFailure<Result>(
  invoke: () => Promise<Result>,
): Promise<Result> {
  try {
    return await invoke();
  } catch (error) {
    if (error instanceof HttpsError) {
      throw error;
    }
    logger.error('function failed', redactError(error));
    throw new HttpsError('internal', 'INTERNAL');
  }
}
