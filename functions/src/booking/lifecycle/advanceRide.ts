import { type Booking, changeStatus, type ParsedInput } from '@corsia/domain';

import type { AgentContext } from '../../core/context';
import { markCompleted } from '../state/transitions';
import { runAgentAction } from './runAgentAction';

export function advanceRide(
  context: AgentContext,
  { status, ...target }: ParsedInput<'advanceRide'>,
): Promise<Booking> {
  return runAgentAction(context, 'advanceRide', target, (booking, origin) =>
    status === 'completed'
      ? markCompleted(booking, origin)
      : changeStatus(booking, { ...origin, status }),
  );
}
