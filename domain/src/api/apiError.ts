import type { ErrorCode } from './errorCodes';

/** Values that the translated message can name, such as a limit or a new total. */
export type ErrorDetails = Record<string, string | number>;

export interface Refusal {
  code: ErrorCode;
  details: ErrorDetails;
}

/** An expected refusal. `message` is for developers; clients translate `code` with `details`. */
export class ApiError extends Error implements Refusal {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ErrorCode[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
