import { createHash } from 'node:crypto';

import {
  type Booking,
  type Contract,
  getContractStatus,
  wasBookingConfirmed,
} from '@corsia/domain';

import type { ServerContext } from '../../core/context';
import type { BookingListener } from '../../core/feature';
import { saveFile } from '../../files/saveFile';
import { renderContractPdf } from './renderContractPdf';
import { TERMS_VERSION } from './terms';

const FILE_ID_HASH_LENGTH = 16;

function needsContract(
  booking: Booking,
  contract: Contract | undefined,
): boolean {
  if (!contract) {
    return wasBookingConfirmed(booking);
  }
  return (
    contract.pickupAt !== booking.pickupAt &&
    getContractStatus(contract, booking) === 'awaiting_signature'
  );
}

async function createContract(
  context: ServerContext,
  booking: Booking,
): Promise<Contract> {
  const bytes = await renderContractPdf(booking, context.settings.seller);
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  // The id follows the content, so a stored file never changes under a signature or in a phone's cache.
  const fileId = `contract-${booking.id}-${sha256.slice(0, FILE_ID_HASH_LENGTH)}`;
  await saveFile(context, {
    id: fileId,
    userId: booking.userId,
    purpose: 'contract',
    contentType: 'application/pdf',
    bytes,
  });

  return {
    id: booking.id,
    userId: booking.userId,
    bookingId: booking.id,
    bookingReference: booking.reference,
    pickupAt: booking.pickupAt,
    version: TERMS_VERSION,
    fileId,
    sha256,
    signedAt: null,
    createdAt: context.clock.getNowMs(),
  };
}

/** Issues the contract of a confirmed booking, and again when the pickup time changes before the signature. */
export const issueContract: BookingListener = async (
  context,
  { previous, current },
) => {
  const hasRelevantChange =
    !previous ||
    !wasBookingConfirmed(previous) ||
    previous.pickupAt !== current.pickupAt;
  if (!wasBookingConfirmed(current) || !hasRelevantChange) {
    return;
  }

  const { database } = context;
  const bookingReference = database.getReference('bookings', current.id);
  const contractReference = database.getReference('contracts', current.id);
  // Changes are delivered in no fixed order, so the contract is made from the latest booking.
  const booking = (await bookingReference.get()).data();
  if (
    !booking ||
    !needsContract(booking, (await contractReference.get()).data())
  ) {
    return;
  }
  const contract = await createContract(context, booking);

  await database.runTransaction(async transaction => {
    const latestBooking = (await transaction.get(bookingReference)).data();
    const storedContract = (await transaction.get(contractReference)).data();
    const isStillNeeded =
      latestBooking?.pickupAt === contract.pickupAt &&
      needsContract(latestBooking, storedContract);
    if (isStillNeeded) {
      transaction.set(contractReference, contract);
      transaction.update(bookingReference, { contractId: contract.id });
    }

    // A parallel delivery renders the same file, which the stored contract may already use.
    if (storedContract && storedContract.fileId !== contract.fileId) {
      transaction.delete(
        database.getReference(
          'files',
          (isStillNeeded ? storedContract : contract).fileId,
        ),
      );
    }
  });
};
