import type { Booking, ParsedInput } from '@corsia/domain';

import type { AgentContext } from '../../core/context';
import { recordChargeInPerson } from '../state/payments';
import { runAgentAction } from './runAgentAction';

export function settleOwedAmount(
  context: AgentContext,
  { resolution, ...target }: ParsedInput<'settleOwedAmount'>,
): Promise<Booking> {
  return runAgentAction(
    context,
    'settleOwedAmount',
    target,
    (booking, origin) =>
      recordChargeInPerson(
        { ...booking, owedItems: [] },
        resolution === 'paid' ? booking.owedItems : [],
        origin.changedAt,
      ),
  );
}
