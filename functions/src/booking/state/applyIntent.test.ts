import { DAY_MS } from '@corsia/domain';

import {
  buildPayment,
  buildRentalBooking,
} from '../../../../test/factories/booking';
import { NOW_MS } from '../../../../test/factories/time';
import { applyIntent } from './applyIntent';

function applyResult(booking, intent) {
  const result = {
    paymentId: 'payment-1',
    intent: {
      id: 'intent-1',
      captureDeadlineAt: null,
      declineReason: null,
      card: null,
      ...intent,
    },
    pageUrl: '/paymentPage',
  };
  return applyIntent(booking, result, NOW_MS);
}

function buildPendingBooking() {
  return buildRentalBooking({
    status: 'pending_payment',
    tripPaymentId: null,
    payments: [buildPayment({ status: 'open', captureDeadlineAt: null })],
  });
}

test.each(['pending', 'requires_action', 'declined', 'authorized'])(
  'ignores a %s result that arrives after the authorization',
  state => {
    expect(applyResult(buildRentalBooking(), { state })).toEqual(
      buildRentalBooking(),
    );
  },
);

test('ignores an intent that a parallel run created second', () => {
  const booking = buildPendingBooking();

  expect(applyResult(booking, { id: 'intent-2', state: 'authorized' })).toEqual(
    booking,
  );
});

test('assumes 7 days when the provider names no capture deadline', () => {
  const { payments } = applyResult(buildPendingBooking(), {
    state: 'authorized',
  });

  expect(payments[0].captureDeadlineAt).toBe(NOW_MS + 7 * DAY_MS);
});

test('offers another attempt when the provider cancels the intent', () => {
  expect(
    applyResult(buildPendingBooking(), { state: 'cancelled' }).declineReason,
  ).toBe('card_declined');
});

test('records a repeated capture once', () => {
  const items = [{ reason: 'trip', amountCents: 14_400 }];
  const booking = buildRentalBooking({
    pendingPaymentAction: { kind: 'capture', paymentId: 'payment-1', items },
  });

  const captured = applyResult(booking, { state: 'captured' });

  expect(applyResult(captured, { state: 'captured' }).settlements).toHaveLength(
    1,
  );
});

test('treats 3-D Secure on a deposit as a decline', () => {
  const booking = buildRentalBooking({
    payments: [buildPayment({ purpose: 'deposit', status: 'open' })],
  });

  const { payments } = applyResult(booking, { state: 'requires_action' });

  expect(payments[0].declineReason).toBe('authentication_failed');
});
