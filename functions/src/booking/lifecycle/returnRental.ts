import {
  ApiError,
  type Booking,
  calculateReturnCharges,
  type ChargeItem,
  findHeldDeposit,
  type ParsedInput,
  type RentalBooking,
  splitChargeItems,
} from '@corsia/domain';

import type { AgentContext } from '../../core/context';
import {
  chargeSavedCard,
  recordChargeInPerson,
  releasePayments,
  updatePayment,
} from '../state/payments';
import { markCompleted } from '../state/transitions';
import { readChargeableCard } from './readChargeableCard';
import { requireRental, runAgentAction } from './runAgentAction';

function assertValidOdometer(
  { handover }: RentalBooking,
  odometerKm: number,
): void {
  if (handover && odometerKm < handover.odometerKm) {
    throw new ApiError(
      'odometer_below_handover',
      `odometerKm must be at least ${handover.odometerKm}, received ${odometerKm}`,
      { handoverKm: handover.odometerKm },
    );
  }
}

/** Takes from the deposit what it covers of `items`, and releases the rest of it. */
function chargeDeposit(
  rental: RentalBooking,
  items: ChargeItem[],
  nowMs: number,
): { booking: Booking; excessItems: ChargeItem[] } {
  const { coveredItems, excessItems } = splitChargeItems(
    items,
    rental.vehicle.depositCents,
  );
  if (rental.handover?.depositMethod === 'desk') {
    const booking = recordChargeInPerson(rental, coveredItems, nowMs);
    return { booking, excessItems };
  }

  const deposit = findHeldDeposit(rental);
  if (deposit?.captureDeadlineAt && nowMs < deposit.captureDeadlineAt) {
    const booking = updatePayment(rental, deposit.id, {
      dueItems: coveredItems,
    });
    return { booking, excessItems };
  }
  // The authorization has lapsed during a long rental.
  return { booking: releasePayments(rental, 'deposit'), excessItems: items };
}

export function returnRental(
  context: AgentContext,
  { odometerKm, charges, ...target }: ParsedInput<'returnRental'>,
): Promise<Booking> {
  return runAgentAction(
    context,
    'returnRental',
    target,
    async (stored, origin) => {
      const rental = requireRental(stored);
      assertValidOdometer(rental, odometerKm);
      const { booking, excessItems } = chargeDeposit(
        { ...rental, returnOdometerKm: odometerKm },
        calculateReturnCharges(rental, odometerKm, charges),
        origin.changedAt,
      );
      const card = await readChargeableCard(context, booking.userId);
      return markCompleted(chargeSavedCard(booking, card, excessItems), origin);
    },
  );
}
