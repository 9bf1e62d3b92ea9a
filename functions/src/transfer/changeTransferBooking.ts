import { ApiError, type Booking, type TransferBooking } from '@corsia/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { changeBooking } from '../booking/changeBooking';
import type { ServerContext } from '../core/context';

function requireTransfer(booking: Booking): TransferBooking {
  if (booking.type === 'rental') {
    throw new ApiError('not_found', `booking ${booking.id} is not a transfer`);
  }
  return booking;
}

export async function changeTransferBooking(
  context: ServerContext,
  bookingId: string,
  change: (
    booking: TransferBooking,
    transaction: Transaction,
  ) => TransferBooking | Promise<TransferBooking>,
): Promise<TransferBooking> {
  return requireTransfer(
    await changeBooking(context, bookingId, async (booking, transaction) =>
      change(requireTransfer(booking), transaction),
    ),
  );
}
