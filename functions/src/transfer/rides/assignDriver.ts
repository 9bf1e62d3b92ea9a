import { randomUUID } from 'node:crypto';

import {
  ApiError,
  canAssignDriver,
  changeStatus,
  type ParsedInput,
  type TransferBooking,
} from '@corsia/domain';

import { assertRevision } from '../../booking/changeBooking';
import type { AgentContext } from '../../core/context';
import { changeTransferBooking } from '../changeTransferBooking';

export function assignDriver(
  context: AgentContext,
  {
    bookingId,
    expectedRevision,
    driverFirstName,
    plate,
  }: ParsedInput<'assignDriver'>,
): Promise<TransferBooking> {
  const { agent, clock, database } = context;

  return changeTransferBooking(context, bookingId, (booking, batch) => {
    assertRevision(booking, expectedRevision);
    if (!canAssignDriver(booking)) {
      throw new ApiError(
        'action_not_allowed',
        `booking ${bookingId} in status ${booking.status} takes no driver`,
      );
    }
    const nowMs = clock.getNowMs();
    batch.set(database.getReference('rides', bookingId), {
      id: bookingId,
      userId: booking.userId,
      assignmentId: randomUUID(),
      driverFirstName,
      plate,
      driverLat: null,
      driverLng: null,
      etaMin: null,
      updatedAt: nowMs,
    });

    const bookingWithDriver = {
      ...booking,
      driver: { firstName: driverFirstName, plate },
    };
    return booking.status === 'confirmed'
      ? changeStatus(bookingWithDriver, {
          status: 'driver_assigned',
          actor: { role: 'agent', agentId: agent.id },
          changedAt: nowMs,
        })
      : bookingWithDriver;
  });
}
