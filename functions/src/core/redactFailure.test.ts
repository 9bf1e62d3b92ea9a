import { logger } from 'firebase-functions/logger';
import { HttpsError } from 'firebase-functions/https';

import { redactFailure } from './redactFailure';

const logError = jest.spyOn(logger, 'error').mockReturnValue();

function failToSend() {
  return Promise.reject(new Error('giulia@example.com is unknown'));
}

beforeEach(() => logError.mockClear());

test('replaces an unexpected error', async () => {
  await expect(redactFailure(failToSend)).rejects.toMatchObject({
    code: 'internal',
    message: 'INTERNAL',
  });
});

test('logs an unexpected error without its personal data', async () => {
  await Promise.allSettled([redactFailure(failToSend)]);

  expect(logError).toHaveBeenCalledWith(
    'function failed',
    expect.objectContaining({ reason: 'Error: [redacted] is unknown' }),
  );
});

test('passes a refusal on', async () => {
  const refusal = new HttpsError('not-found', 'no such booking');

  await expect(redactFailure(() => Promise.reject(refusal))).rejects.toBe(
    refusal,
  );
});
