import * as z from 'zod';

import { defineOperation } from '../api/defineOperation';
import { photoBase64Schema } from '../files/operations';
import { documentIdSchema, requestIdSchema, textSchema } from '../text';
import { MAX_MESSAGE_LENGTH } from './models';

export const messageBodySchema = textSchema.max(MAX_MESSAGE_LENGTH);

const threadSchema = z.object({ userId: documentIdSchema });

export const chatOperations = {
  /** Marks the agents' messages and the cards as read by the customer. */
  markRepliesRead: defineOperation('customer', z.object({})).withResult<null>(),
  /** Marks the customer's messages as read by an agent. */
  markThreadRead: defineOperation('agent', threadSchema).withResult<null>(),
  /** For a thread whose last message needs no reply. */
  markThreadAnswered: defineOperation('agent', threadSchema).withResult<null>(),
  replyToCustomer: defineOperation(
    'agent',
    threadSchema
      .extend({
        requestId: requestIdSchema,
        body: messageBodySchema,
        photoBase64: photoBase64Schema.nullish(),
      })
      .refine(reply => reply.body !== '' || Boolean(reply.photoBase64), {
        path: ['body'],
        error: 'required',
      }),
  ).withResult<null>(),
};

export const CHAT_ERROR_CODES = {
  customer: [],
  agent: [],
} as const;
