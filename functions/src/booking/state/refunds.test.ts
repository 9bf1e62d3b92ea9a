import { getRefundableCents, sumAmounts } from '@corsia/domain';
import fc from 'fast-check';

import {
  buildRentalBooking,
  buildSettlement,
} from '../../../../test/factories/booking';
import { NOW_MS } from '../../../../test/factories/time';
import {
  applyRefundResult,
  requestRefund,
  restartFailedRefunds,
} from './refunds';

const charge = buildSettlement({
  amountCents: 5_000,
  items: [
    { reason: 'extra_km', amountCents: 2_000 },
    { reason: 'fuel', amountCents: 3_000 },
  ],
});
const booking = buildRentalBooking({ settlements: [charge] });

test('partial refunds that add up to a charge return each of its items exactly', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 2_000 })), amounts => {
      let refunded = booking;
      for (const amountCents of [...amounts, charge.amountCents]) {
        const refundCents = Math.min(
          amountCents,
          getRefundableCents(refunded, charge),
        );
        refunded = requestRefund(refunded, charge, refundCents, NOW_MS);
      }

      const items = refunded.refunds.flatMap(refund => refund.items);
      expect(
        sumAmounts(items.filter(({ reason }) => reason === 'extra_km')),
      ).toBe(2_000);
      expect(sumAmounts(items.filter(({ reason }) => reason === 'fuel'))).toBe(
        3_000,
      );
    }),
    { seed: 1 },
  );
});

test('the failure of an earlier attempt leaves the retry pending', () => {
  const requested = requestRefund(booking, charge, 5_000, NOW_MS);
  const [firstAttempt] = requested.refunds;
  const failure = { id: 'provider-refund-1', state: 'failed' };
  const retried = restartFailedRefunds(
    applyRefundResult(requested, firstAttempt, failure, NOW_MS),
  );

  const { refunds } = applyRefundResult(retried, firstAttempt, failure, NOW_MS);

  expect(refunds).toMatchObject([{ status: 'pending', attemptNumber: 2 }]);
});
