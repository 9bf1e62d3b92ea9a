import type { Booking, BookingTarget } from '@corsia/domain';

import type { AgentContext } from '../../core/context';
import { restartFailedRefunds } from '../state/refunds';
import { runAgentAction } from './runAgentAction';

/** The flag stays on the booking unless the step now succeeds. */
export function retryPaymentStep(
  context: AgentContext,
  target: BookingTarget,
): Promise<Booking> {
  return runAgentAction(
    context,
    'retryPaymentStep',
    target,
    restartFailedRefunds,
  );
}
