import { ApiError, type Booking, type TransferBooking } from '@corsia/domain';
import type { WriteBatch } from 'firebase-admin/firestore';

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
    batch: WriteBatch,
  ) => TransferBooking | Promise<TransferBooking>,
): Promise<TransferBooking> {
  const changed = await changeBooking(context, bookingId, (booking, batch) =>
    change(requireTransfer(booking), batch),
  );
  return requireTransfer(changed.booking);
}
