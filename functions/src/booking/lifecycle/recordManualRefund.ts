import { ApiError, type Booking, type ParsedInput } from '@corsia/domain';

import type { AgentContext } from '../../core/context';
import { completeRefund } from '../state/refunds';
import { runAgentAction } from './runAgentAction';

/** Records that a refund which failed at the provider was paid another way, such as by bank transfer. */
export function recordManualRefund(
  context: AgentContext,
  { refundId, ...target }: ParsedInput<'recordManualRefund'>,
): Promise<Booking> {
  return runAgentAction(
    context,
    'recordManualRefund',
    target,
    (booking, origin) => {
      const refund = booking.refunds.find(
        ({ id, status }) => id === refundId && status === 'failed',
      );
      if (!refund) {
        throw new ApiError(
          'not_found',
          `booking ${booking.id} has no failed refund ${refundId}`,
        );
      }
      return completeRefund(booking, refund, 'in_person', origin.changedAt);
    },
  );
}
