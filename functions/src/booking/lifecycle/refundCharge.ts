import {
  ApiError,
  type Booking,
  getRefundableCents,
  listCharges,
  type ParsedInput,
} from '@corsia/domain';

import type { AgentContext } from '../../core/context';
import { requestRefund } from '../state/refunds';
import { runAgentAction } from './runAgentAction';

export function refundCharge(
  context: AgentContext,
  { settlementId, amountCents, ...target }: ParsedInput<'refundCharge'>,
): Promise<Booking> {
  return runAgentAction(context, 'refundCharge', target, (booking, origin) => {
    const charge = listCharges(booking).find(({ id }) => id === settlementId);
    if (!charge) {
      throw new ApiError(
        'not_found',
        `booking ${booking.id} has no charge ${settlementId}`,
      );
    }
    const refundableCents = getRefundableCents(booking, charge);
    if (amountCents > refundableCents) {
      throw new ApiError(
        'refund_too_large',
        `amountCents must be at most ${refundableCents}, received ${amountCents}`,
        { refundableCents },
      );
    }
    return requestRefund(booking, charge, amountCents, origin.changedAt);
  });
}
