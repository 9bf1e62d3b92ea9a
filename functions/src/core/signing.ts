import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

/** Has no look-alike characters (0 and O; 1, I and L). */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** A booking reference, referral code or voucher code. */
export function generateReadableCode(length: number): string {
  return Array.from({ length }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

/** The hex HMAC-SHA256 of `message`. Start `message` with its purpose, so that a hash serves only one. */
export function computeKeyedHash(secret: string, message: string): string {
  return createHmac('sha256', secret).update(message).digest('hex');
}

/** Compares in constant time. */
export function isSameSecret(received: string, expected: string): boolean {
  const receivedBytes = Buffer.from(received);
  const expectedBytes = Buffer.from(expected);
  return (
    receivedBytes.length === expectedBytes.length &&
    timingSafeEqual(receivedBytes, expectedBytes)
  );
}
