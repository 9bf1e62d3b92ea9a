import type { Booking } from '@corsia/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { type PendingWrite, prepareUpdate } from '../booking/pendingWrite';
import type { ServerContext } from '../core/context';
import type { Database } from '../core/database';
import { addPoints, type PointsChange } from './addPoints';

interface BookingWrite {
  database: Database;
  transaction: Transaction;
  previous: Booking;
  current: Booking;
  nowMs: number;
}

/** Returns no write for a customer who has deleted their account. */
async function preparePoints(
  { database, transaction, nowMs }: BookingWrite,
  userId: string,
  change: Omit<PointsChange, 'createdAt'>,
): Promise<PendingWrite[]> {
  if (change.delta === 0) {
    return [];
  }
  const reference = database.getReference('users', userId);
  const user = (await transaction.get(reference)).data();
  const datedChange = { ...change, createdAt: nowMs };
  return user
    ? [() => addPoints(database, transaction, user, datedChange)]
    : [];
}

/** A booking earns points when it completes and returns points when it is cancelled, never both. */
function prepareCustomerPoints(write: BookingWrite): Promise<PendingWrite[]> {
  const { previous, current } = write;
  const earnedDelta = current.pointsEarned - previous.pointsEarned;
  const returnedDelta = current.pointsReturned - previous.pointsReturned;
  return preparePoints(write, current.userId, {
    delta: earnedDelta + returnedDelta,
    reason: earnedDelta > 0 ? 'trip' : 'reversal',
    affectsTier: earnedDelta !== 0,
    bookingId: current.id,
    bookingReference: current.reference,
  });
}

async function prepareInviterReward(
  write: BookingWrite,
): Promise<PendingWrite[]> {
  const { database, transaction, previous, current, nowMs } = write;
  const delta = current.inviterPoints - previous.inviterPoints;
  if (current.discountCode?.kind !== 'referral' || delta === 0) {
    return [];
  }
  const points = await preparePoints(write, current.discountCode.inviterId, {
    delta,
    reason: delta > 0 ? 'referral' : 'reversal',
    affectsTier: true,
    // The booking belongs to the invitee, so the inviter's history does not name it.
    bookingId: null,
    bookingReference: null,
  });
  const qualification = await prepareUpdate(
    transaction,
    database.getReference('referrals', current.userId),
    ({ rewardedAt }) => ({
      status: 'qualified' as const,
      rewardedAt: rewardedAt ?? nowMs,
    }),
  );
  return [...points, ...qualification];
}

async function prepareCodeRelease({
  database,
  transaction,
  previous,
  current,
}: BookingWrite): Promise<PendingWrite[]> {
  const { discountCode, isCancelledForFree, userId } = current;
  if (!discountCode || !isCancelledForFree || previous.isCancelledForFree) {
    return [];
  }
  const releaseCode = (): { bookingId: null } => ({ bookingId: null });
  return discountCode.kind === 'voucher'
    ? prepareUpdate(
        transaction,
        database.getReference('vouchers', discountCode.code),
        releaseCode,
      )
    : prepareUpdate(
        transaction,
        database.getReference('referrals', userId),
        releaseCode,
      );
}

/** The points, vouchers and referrals that change with a booking, in the same transaction. */
export async function prepareClubWrites(
  { clock, database }: ServerContext,
  transaction: Transaction,
  previous: Booking,
  current: Booking,
): Promise<PendingWrite[]> {
  const nowMs = clock.getNowMs();
  const write = { database, transaction, previous, current, nowMs };
  const writes = await Promise.all([
    prepareCustomerPoints(write),
    prepareInviterReward(write),
    prepareCodeRelease(write),
  ]);
  return writes.flat();
}
