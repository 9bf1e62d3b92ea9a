import type { Booking, BookingTarget } from '@corsia/domain';

import type { AgentContext } from '../../core/context';
import { requireData } from '../../core/database';
import { assertCanPayInPerson } from '../checkout/paymentSource';
import { startPaymentAttempt } from '../state/transitions';
import { runAgentAction } from './runAgentAction';

export function confirmPayInPerson(
  context: AgentContext,
  target: BookingTarget,
): Promise<Booking> {
  const { database } = context;
  return runAgentAction(
    context,
    'confirmPayInPerson',
    target,
    async (booking, origin) => {
      const user = requireData(
        await database.getReference('users', booking.userId).get(),
      );
      await assertCanPayInPerson(database, user, booking.type);
      return startPaymentAttempt(booking, null, origin);
    },
  );
}
