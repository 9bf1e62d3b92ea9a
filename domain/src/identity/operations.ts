import * as z from 'zod';

import { defineOperation } from '../api/defineOperation';
import { documentIdSchema, requestIdSchema } from '../text/fields';
import { identityResultSchema } from './decision';
import { IDENTITY_PHOTO_KINDS } from './models';

export const identityOperations = {
  /** Each `fileId` is an uploaded `identity_photo`. A verified customer sends only the licence. */
  submitIdentityCheck: defineOperation(
    'customer',
    z.object({
      requestId: requestIdSchema,
      photos: z
        .array(
          z.object({
            kind: z.enum(IDENTITY_PHOTO_KINDS),
            fileId: documentIdSchema,
          }),
        )
        .max(IDENTITY_PHOTO_KINDS.length),
    }),
  ).withResult<{ checkId: string }>(),

  decideIdentityCheck: defineOperation(
    'agent',
    identityResultSchema,
  ).withResult<null>(),
};

export const IDENTITY_ERROR_CODES = {
  customer: [
    'identity_check_limit_reached',
    'identity_check_pending',
    'identity_photos_missing',
  ],
  agent: [
    'identity_check_decided',
    'licence_details_required',
    'licence_expired',
    'licence_photo_missing',
  ],
} as const;
