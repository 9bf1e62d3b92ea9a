import type { Booking, ParsedInput } from '@corsia/domain';

import type { AgentContext } from '../../core/context';
import { chargeSavedCard } from '../state/payments';
import { readChargeableCard } from './readChargeableCard';
import { runAgentAction } from './runAgentAction';

export function addLaterCharge(
  context: AgentContext,
  { charge, ...target }: ParsedInput<'addLaterCharge'>,
): Promise<Booking> {
  return runAgentAction(context, 'addLaterCharge', target, async booking => {
    const card = await readChargeableCard(context, booking.userId);
    return chargeSavedCard(booking, card, [charge]);
  });
}
