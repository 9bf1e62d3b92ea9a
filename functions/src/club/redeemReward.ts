import {
  ApiError,
  findRewardRefusal,
  type ParsedInput,
  type Voucher,
} from '@corsia/domain';

import type { CustomerContext } from '../core/context';
import { listDocuments, requireData } from '../core/database';
import { generateReadableCode } from '../core/signing';
import { addPointsEntry } from './addPointsEntry';

/** Differs from the length of a referral code, so that one code is never both. */
const VOUCHER_CODE_LENGTH = 10;

export function redeemReward(
  { clock, database, user: caller }: CustomerContext,
  { requestId, rewardId }: ParsedInput<'redeemReward'>,
): Promise<Voucher> {
  const userReference = database.getReference('users', caller.id);

  return database.runTransaction(async transaction => {
    // The lock on the user serializes their redemptions, so the query below needs no range lock.
    const user = requireData(await transaction.get(userReference));
    const [rewardSnapshot, [issuedVoucher]] = await Promise.all([
      database.getReference('rewards', rewardId).get(),
      listDocuments(
        database
          .getCollection('vouchers')
          .where('userId', '==', caller.id)
          .where('requestId', '==', requestId),
      ),
    ]);
    if (issuedVoucher) {
      return issuedVoucher;
    }

    const reward = requireData(rewardSnapshot);
    const refusal = findRewardRefusal(reward, user);
    if (refusal) {
      throw new ApiError(
        refusal.code,
        `user ${user.id} cannot redeem reward ${rewardId}: ${refusal.code}`,
        refusal.details,
      );
    }

    const voucher: Voucher = {
      id: generateReadableCode(VOUCHER_CODE_LENGTH),
      userId: user.id,
      requestId,
      valueCents: reward.valueCents,
      bookingId: null,
      createdAt: clock.getNowMs(),
    };
    transaction.create(database.getReference('vouchers', voucher.id), voucher);
    const pointsFields = addPointsEntry(database, transaction, user, {
      delta: -reward.costPoints,
      reason: 'redeem',
      affectsTier: false,
      bookingId: null,
      bookingReference: null,
      createdAt: voucher.createdAt,
    });
    transaction.update(userReference, pointsFields);
    return voucher;
  });
}
