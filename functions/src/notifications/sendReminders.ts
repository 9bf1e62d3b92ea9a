import {
  addRomeCalendarUnits,
  type Booking,
  DATE_PATTERN,
  formatRomeTime,
  setRomeTimeOfDay,
} from '@corsia/domain';

import type { ServerContext } from '../core/context';
import { listDocuments } from '../core/database';
import { processEach } from '../core/processEach';
import { notifyCustomer } from './notifyCustomer';

function isAwaitingPickup({ status }: Booking): boolean {
  return status === 'confirmed' || status === 'driver_assigned';
}

/** Reminds each customer whose pickup is on the next Rome date, once for that date. */
export async function sendReminders(context: ServerContext): Promise<void> {
  const tomorrowStartMs = setRomeTimeOfDay(
    addRomeCalendarUnits(context.clock.getNowMs(), 1, 'day'),
    '00:00',
  );
  const bookings = await listDocuments(
    context.database
      .getCollection('bookings')
      .where('isActive', '==', true)
      .where('pickupAt', '>=', new Date(tomorrowStartMs))
      .where(
        'pickupAt',
        '<',
        new Date(addRomeCalendarUnits(tomorrowStartMs, 1, 'day')),
      ),
  );

  await processEach(
    'sendReminders',
    bookings.filter(isAwaitingPickup),
    ({ id, userId, reference, pickupAt }) =>
      notifyCustomer(context, {
        id: `${id}-reminder-${formatRomeTime(pickupAt, DATE_PATTERN)}`,
        userId,
        card: { kind: 'booking_reminder', bookingId: id, reference, pickupAt },
      }),
  );
}
