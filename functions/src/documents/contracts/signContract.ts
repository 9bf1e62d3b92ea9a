import {
  ApiError,
  type Contract,
  getContractStatus,
  type ParsedInput,
} from '@corsia/domain';

import type { CustomerContext } from '../../core/context';
import { requireData, requireOwnedData } from '../../core/database';

/** Repeating it returns the first signature. */
export function signContract(
  { clock, database, user }: CustomerContext,
  { bookingId, expectedSha256 }: ParsedInput<'signContract'>,
): Promise<Contract> {
  const reference = database.getReference('contracts', bookingId);

  return database.runTransaction(async transaction => {
    const bookingSnapshot = await transaction.get(
      database.getReference('bookings', bookingId),
    );
    const contract = requireOwnedData(
      await transaction.get(reference),
      user.id,
    );
    if (contract.sha256 !== expectedSha256) {
      throw new ApiError(
        'contract_changed',
        `expectedSha256 must be ${contract.sha256}, received ${expectedSha256}`,
      );
    }

    const status = getContractStatus(contract, requireData(bookingSnapshot));
    if (status === 'signed') {
      return contract;
    }
    if (status !== 'awaiting_signature') {
      throw new ApiError(
        'contract_closed',
        `the contract of booking ${bookingId} is ${status}`,
      );
    }

    const signedContract = { ...contract, signedAt: clock.getNowMs() };
    transaction.set(reference, signedContract);
    return signedContract;
  });
}
