import {
  ApiError,
  type DiscountCode,
  REFERRAL_DISCOUNT_CENTS,
  type User,
  type Voucher,
} from '@corsia/domain';
import type { WriteBatch } from 'firebase-admin/firestore';

import { type Database, listDocuments } from '../core/database';

/** Any other character cannot be part of a code, or of a document id. */
const CODE_PATTERN = /^[A-Z0-9]+$/;

function createUnknownCodeError(): ApiError {
  return new ApiError(
    'discount_code_unknown',
    'code is neither a voucher of the customer nor a referral code',
  );
}

function convertVoucher(voucher: Voucher, user: User): DiscountCode {
  if (voucher.userId !== user.id) {
    throw createUnknownCodeError();
  }
  if (voucher.bookingId !== null) {
    throw new ApiError(
      'discount_code_used',
      `the voucher belongs to booking ${voucher.bookingId}`,
    );
  }
  return { kind: 'voucher', code: voucher.id, valueCents: voucher.valueCents };
}

async function assertCanBeReferred(
  database: Database,
  user: User,
  inviter: User,
): Promise<void> {
  if (inviter.id === user.id) {
    throw new ApiError('own_referral_code', `user ${user.id} owns the code`);
  }
  if (user.referredBy !== null && user.referredBy !== inviter.id) {
    throw new ApiError(
      'already_referred',
      `user ${user.id} has another inviter`,
    );
  }
  const [earlierBooking] = await listDocuments(
    database
      .getCollection('bookings')
      .where('userId', '==', user.id)
      .where('isCancelledForFree', '==', false)
      .limit(1),
  );
  if (earlierBooking) {
    const referralReference = database.getReference('referrals', user.id);
    const referral = (await referralReference.get()).data();
    throw new ApiError(
      referral?.bookingId ? 'discount_code_used' : 'not_first_booking',
      `user ${user.id} already has booking ${earlierBooking.id}`,
    );
  }
}

/**
 * Resolves a normalized `code` to the discount that `user` may take, or throws the refusal. It locks
 * nothing: only `user` can claim the result, and only one of their parallel checkouts commits.
 */
export async function readDiscountCode(
  database: Database,
  user: User,
  code: string,
): Promise<DiscountCode> {
  if (!CODE_PATTERN.test(code)) {
    throw createUnknownCodeError();
  }
  const [voucherSnapshot, [inviter]] = await Promise.all([
    database.getReference('vouchers', code).get(),
    listDocuments(
      database
        .getCollection('users')
        .where('referralCode', '==', code)
        .limit(1),
    ),
  ]);

  const voucher = voucherSnapshot.data();
  if (voucher) {
    return convertVoucher(voucher, user);
  }
  if (!inviter) {
    throw createUnknownCodeError();
  }
  await assertCanBeReferred(database, user, inviter);
  return {
    kind: 'referral',
    code,
    valueCents: REFERRAL_DISCOUNT_CENTS,
    inviterId: inviter.id,
  };
}

/** Returns the fields of the customer that must be written in the same commit. */
export function claimDiscountCode(
  database: Database,
  batch: WriteBatch,
  discountCode: DiscountCode,
  { userId, bookingId }: { userId: string; bookingId: string },
): Partial<User> {
  if (discountCode.kind === 'voucher') {
    batch.update(database.getReference('vouchers', discountCode.code), {
      bookingId,
    });
    return {};
  }
  batch.set(database.getReference('referrals', userId), {
    id: userId,
    inviterId: discountCode.inviterId,
    inviteeId: userId,
    bookingId,
    status: 'signed_up',
    rewardedAt: null,
  });
  return { referredBy: discountCode.inviterId };
}
