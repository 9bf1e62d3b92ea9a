import type { Booking } from '@corsia/domain';
import type { WriteBatch } from 'firebase-admin/firestore';

import { updateIfPresent } from '../core/conditionalWrites';
import type { ServerContext } from '../core/context';
import type { Database } from '../core/database';
import { addPointsEntry, type PointsChange } from './addPointsEntry';

interface BookingWrite {
  database: Database;
  batch: WriteBatch;
  previous: Booking;
  current: Booking;
  nowMs: number;
}

/** Writes nothing for a customer who has deleted their account. */
async function addUserPoints(
  { database, batch, nowMs }: BookingWrite,
  userId: string,
  change: Omit<PointsChange, 'createdAt'>,
): Promise<void> {
  if (change.delta === 0) {
    return;
  }
  await updateIfPresent(batch, database.getReference('users', userId), user =>
    addPointsEntry(database, batch, user, { ...change, createdAt: nowMs }),
  );
}

/** A booking earns points when it completes and returns points when it is cancelled, never both. */
function addCustomerPoints(write: BookingWrite): Promise<void> {
  const { previous, current } = write;
  const earnedDelta = current.pointsEarned - previous.pointsEarned;
  const returnedDelta = current.pointsReturned - previous.pointsReturned;
  return addUserPoints(write, current.userId, {
    delta: earnedDelta + returnedDelta,
    reason: earnedDelta > 0 ? 'trip' : 'reversal',
    affectsTier: earnedDelta !== 0,
    bookingId: current.id,
    bookingReference: current.reference,
  });
}

async function addInviterReward(write: BookingWrite): Promise<void> {
  const { database, batch, previous, current, nowMs } = write;
  const delta = current.inviterPoints - previous.inviterPoints;
  if (current.discountCode?.kind !== 'referral' || delta === 0) {
    return;
  }
  await addUserPoints(write, current.discountCode.inviterId, {
    delta,
    reason: delta > 0 ? 'referral' : 'reversal',
    affectsTier: true,
    // The booking belongs to the invitee, so the inviter's history does not name it.
    bookingId: null,
    bookingReference: null,
  });
  await updateIfPresent(
    batch,
    database.getReference('referrals', current.userId),
    ({ rewardedAt }) => ({
      status: 'qualified' as const,
      rewardedAt: rewardedAt ?? nowMs,
    }),
  );
}

async function addCodeRelease({
  database,
  batch,
  previous,
  current,
}: BookingWrite): Promise<void> {
  const { discountCode, isCancelledForFree, userId } = current;
  if (!discountCode || !isCancelledForFree || previous.isCancelledForFree) {
    return;
  }
  const releaseCode = (): { bookingId: null } => ({ bookingId: null });
  return discountCode.kind === 'voucher'
    ? updateIfPresent(
        batch,
        database.getReference('vouchers', discountCode.code),
        releaseCode,
      )
    : updateIfPresent(
        batch,
        database.getReference('referrals', userId),
        releaseCode,
      );
}

/** The points, vouchers and referrals that change with a booking, in the same commit. */
export async function addClubWrites(
  { clock, database }: ServerContext,
  batch: WriteBatch,
  previous: Booking,
  current: Booking,
): Promise<void> {
  const write = { database, batch, previous, current, nowMs: clock.getNowMs() };
  await Promise.all([
    addCustomerPoints(write),
    addInviterReward(write),
    addCodeRelease(write),
  ]);
}
