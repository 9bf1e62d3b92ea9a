import * as z from 'zod';

import { defineOperation } from '../api/defineOperation';
import { requestIdSchema } from '../text';
import { MAX_FILE_BYTES, PHOTO_PURPOSES } from './models';

const MAX_BASE64_LENGTH = (MAX_FILE_BYTES / 3) * 4;
/** The first three bytes of every JPEG file, FF D8 FF, in base64. */
const JPEG_BASE64_PREFIX = '/9j/';

export const photoBase64Schema = z
  .string()
  .max(MAX_BASE64_LENGTH, { error: 'photo_too_large' })
  .startsWith(JPEG_BASE64_PREFIX, { error: 'photo_invalid' })
  .regex(/^[A-Za-z0-9+/]+={0,2}$/, { error: 'photo_invalid' });

export const filesOperations = {
  uploadPhoto: defineOperation(
    'customer',
    z.object({
      requestId: requestIdSchema,
      purpose: z.enum(PHOTO_PURPOSES),
      base64: photoBase64Schema,
    }),
  ).withResult<{ fileId: string }>(),
};

export const FILES_ERROR_CODES = {
  customer: ['photo_invalid', 'photo_too_large', 'too_many_uploads'],
  agent: [],
} as const;
