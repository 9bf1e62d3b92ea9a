import { redactError } from './redactError';

test.each([
  [
    'an email address',
    '550 <giulia@example.com> is unknown',
    'Error: 550 [redacted] is unknown',
  ],
  [
    'a URL with a key',
    'Failed to parse URL from https://feed.example?key=secret',
    'Error: Failed to parse URL from [redacted]',
  ],
  [
    'a voucher code in a document path',
    'No document to update: documents/vouchers/K7M2P9QRST',
    'Error: No document to update: [redacted]',
  ],
  [
    'quoted JSON',
    'Unexpected token, "{"name": Giulia"... is not valid JSON',
    'Error: Unexpected token, [redacted]... is not valid JSON',
  ],
  [
    'a quoted header that spans lines',
    '"Bearer sk_live\n1" is an invalid header value',
    'Error: [redacted] is an invalid header value',
  ],
])('redacts %s', (_, message, reason) => {
  expect(redactError(new Error(message)).reason).toBe(reason);
});

test('keeps the path of a provider request', () => {
  const error = new Error('POST /api/orders returned 503');

  expect(redactError(error).reason).toBe(
    'Error: POST /api/orders returned 503',
  );
});

test('lists the stack frames without the message', () => {
  const { stackFrames } = redactError(new Error('refused\n  at Via Roma 1'));

  expect(stackFrames[0]).toContain('redactError.test.ts');
});

test('describes a rejection that is not an Error', () => {
  expect(redactError(undefined)).toEqual({
    reason: 'undefined',
    stackFrames: [],
  });
});
