import type { Settings } from '../core/settings';
import { computeKeyedHash, isSameSecret } from '../core/signing';
import type { PaymentSession } from '../providers/paymentProvider';

function signPayload({ signingSecret }: Settings, payload: string): string {
  return computeKeyedHash(signingSecret, `payment-page:${payload}`);
}

/** The page for a new card, Apple Pay, Revolut Pay or 3-D Secure. */
export function createPaymentPageUrl(
  settings: Settings,
  session: PaymentSession,
): string {
  const payload = Buffer.from(JSON.stringify(session)).toString('base64url');
  return `${settings.paymentPageOrigin}/paymentPage?session=${payload}.${signPayload(settings, payload)}`;
}

/** `token` is the `session` parameter of a URL from `createPaymentPageUrl`. */
export function readPaymentSession(
  settings: Settings,
  token: string,
): PaymentSession | null {
  const [payload = '', signature = ''] = token.split('.');
  return isSameSecret(signature, signPayload(settings, payload))
    ? (JSON.parse(
        Buffer.from(payload, 'base64url').toString(),
      ) as PaymentSession)
    : null;
}
