import type { Booking } from '../booking';
import type { Contract } from './models';

export type ContractStatus =
  | 'awaiting_signature'
  | 'signed'
  | 'signed_on_paper'
  /** The booking ended before the contract was signed. */
  | 'closed';

export function wasBookingConfirmed({ statusHistory }: Booking): boolean {
  return statusHistory.some(
    ({ status }) => status !== 'pending_payment' && status !== 'cancelled',
  );
}

/** `contract` is `null` until the server has issued it. */
export function getContractStatus(
  contract: Contract | null,
  booking: Booking,
): ContractStatus {
  if (contract?.signedAt) {
    return 'signed';
  }
  if (booking.type === 'rental' && booking.handover?.isContractSignedOnPaper) {
    return 'signed_on_paper';
  }
  return booking.isActive ? 'awaiting_signature' : 'closed';
}
