import {
  ApiError,
  type Booking,
  changeStatus,
  findHeldDeposit,
  type ParsedInput,
  type RentalBooking,
} from '@corsia/domain';

import type { AgentContext, ServerContext } from '../../core/context';
import { changeBooking } from '../changeBooking';
import {
  addPayment,
  createCardSource,
  isAbandoned,
  isOutstanding,
  releasePayments,
} from '../state/payments';
import { readChargeableCard } from './readChargeableCard';
import {
  createAgentOrigin,
  requireRental,
  runAgentAction,
} from './runAgentAction';

async function assertContractSigned(
  { database }: ServerContext,
  bookingId: string,
): Promise<void> {
  const snapshot = await database.getReference('contracts', bookingId).get();
  if (!snapshot.data()?.signedAt) {
    throw new ApiError(
      'contract_not_signed',
      `the contract of booking ${bookingId} is not signed`,
    );
  }
}

/** Reuses the deposit of an interrupted handover, so that the card is never authorized twice. */
async function requestDeposit(
  context: ServerContext,
  rental: RentalBooking,
): Promise<Booking> {
  const hasDeposit = rental.payments.some(
    payment =>
      payment.purpose === 'deposit' &&
      isOutstanding(payment) &&
      !isAbandoned(payment),
  );
  if (hasDeposit) {
    return rental;
  }
  const card = await readChargeableCard(context, rental.userId);
  if (!card) {
    throw new ApiError(
      'saved_card_missing',
      `user ${rental.userId} has no valid saved card`,
    );
  }
  return addPayment(rental, createCardSource(card), {
    purpose: 'deposit',
    amountCents: rental.vehicle.depositCents,
    dueItems: null,
  });
}

function assertDepositHeld(booking: Booking): void {
  if (findHeldDeposit(booking)) {
    return;
  }
  const declineReason = booking.payments.at(-1)?.declineReason;
  throw declineReason
    ? new ApiError(
        'deposit_declined',
        `the deposit of booking ${booking.id} is declined: ${declineReason}`,
        { declineReason },
      )
    : new ApiError(
        'deposit_pending',
        `the deposit of booking ${booking.id} is not authorized yet`,
      );
}

/** The status changes in a second commit, because it depends on the provider's reply. */
export async function handOverRental(
  context: AgentContext,
  { bookingId, expectedRevision, ...handover }: ParsedInput<'handOverRental'>,
): Promise<Booking> {
  const needsCardDeposit = (rental: RentalBooking): boolean =>
    handover.depositMethod === 'saved_card' && rental.vehicle.depositCents > 0;

  await runAgentAction(
    context,
    'handOverRental',
    { bookingId, expectedRevision },
    async booking => {
      const rental = requireRental(booking);
      if (!handover.isContractSignedOnPaper) {
        await assertContractSigned(context, bookingId);
      }
      return needsCardDeposit(rental)
        ? requestDeposit(context, rental)
        : releasePayments(rental, 'deposit');
    },
  );

  const handedOver = await changeBooking(context, bookingId, booking => {
    const rental = changeStatus(requireRental(booking), {
      ...createAgentOrigin(context),
      status: 'in_progress',
    });
    if (needsCardDeposit(rental)) {
      assertDepositHeld(rental);
    }
    return { ...rental, handover };
  });
  return handedOver.booking;
}
