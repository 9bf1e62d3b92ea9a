const REDACTED = '[redacted]';

/** `JSON.parse` quotes its input, and `fetch` quotes an invalid header such as an API key. */
const QUOTED_TEXT_PATTERN = /".*"/gs;
/** An email address, a URL, or a document path, whose id can be a voucher code. `/api/orders` is kept. */
const ADDRESS_PATTERN = /(?<!\S)[^\s/]\S*[@/]\S*/g;

export interface RedactedError {
  reason: string;
  stackFrames: string[];
}

/** The fields to log for `error`. A library's message can quote its input, so those parts are redacted. */
export function redactError(error: unknown): RedactedError {
  const text = String(error);
  const { stack = '' } = Object(error) as Partial<Error>;
  return {
    reason: text
      .replace(QUOTED_TEXT_PATTERN, REDACTED)
      .replace(ADDRESS_PATTERN, REDACTED),
    stackFrames: stack.replace(text, '').match(/(?<=^ +at ).+/gm) ?? [],
  };
}
