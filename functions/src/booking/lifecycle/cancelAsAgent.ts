import type { Booking, BookingTarget } from '@corsia/domain';

import type { AgentContext } from '../../core/context';
import { markCancelled } from '../state/transitions';
import { runAgentAction } from './runAgentAction';

export function cancelAsAgent(
  context: AgentContext,
  target: BookingTarget,
): Promise<Booking> {
  return runAgentAction(context, 'cancelAsAgent', target, (booking, origin) =>
    markCancelled(booking, { reason: 'agent', feeCents: 0 }, origin),
  );
}
