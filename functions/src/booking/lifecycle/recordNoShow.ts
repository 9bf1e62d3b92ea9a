import type { Booking, BookingTarget } from '@corsia/domain';

import type { AgentContext } from '../../core/context';
import { markNoShow } from '../state/transitions';
import { runAgentAction } from './runAgentAction';

export function recordNoShow(
  context: AgentContext,
  target: BookingTarget,
): Promise<Booking> {
  return runAgentAction(context, 'recordNoShow', target, markNoShow);
}
