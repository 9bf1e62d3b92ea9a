import * as z from 'zod';

import { ApiError, type Refusal } from './apiError';
import { type ErrorCode, isErrorCode } from './errorCodes';

/** A schema names its own refusal by using an error code as the message: `{ error: 'required' }`. */
export function convertIssueToRefusal(issue: z.core.$ZodIssue): Refusal {
  const field = issue.path.join('.');
  if (isErrorCode(issue.message)) {
    return { code: issue.message, details: { field } };
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return {
      code: 'too_long',
      details: { field, maxLength: Number(issue.maximum) },
    };
  }
  if (issue.code === 'too_small' && issue.origin === 'string') {
    return {
      code: 'too_short',
      details: { field, minLength: Number(issue.minimum) },
    };
  }
  return { code: 'invalid_input', details: { field } };
}

/** Returns the normalized `input`, or throws an `ApiError` for its first invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) {
    return parsed.data;
  }
  const [refusal] = parsed.error.issues.map(convertIssueToRefusal);
  throw new ApiError(
    refusal?.code ?? 'invalid_input',
    z.prettifyError(parsed.error),
    refusal?.details,
  );
}

const callableRefusalSchema = z.object({
  details: z.object({
    code: z.custom<ErrorCode>(isErrorCode),
    details: z.record(z.string(), z.union([z.string(), z.number()])),
  }),
  message: z.string(),
});

/** Converts a rejection of a callable. One with no refusal is a timeout, a network fault or a server fault. */
export function convertCallableError(error: unknown): ApiError {
  const parsed = callableRefusalSchema.safeParse(error);
  if (!parsed.success) {
    return new ApiError(
      'server_unreachable',
      `callable failed: ${String(error)}`,
    );
  }
  const { details: refusal, message } = parsed.data;
  return new ApiError(refusal.code, message, refusal.details);
}
