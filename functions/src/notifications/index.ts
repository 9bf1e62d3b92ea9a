import type { BookingListener, Feature } from '../core/feature';
import { listBookingNotifications } from './listBookingNotifications';
import { notifyCustomer } from './notifyCustomer';
import { sendReminders } from './sendReminders';

const notifyOfBookingChange: BookingListener = async (context, change) => {
  for (const notification of listBookingNotifications(change)) {
    await notifyCustomer(context, notification);
  }
};

export const notificationsFeature: Feature<Record<string, never>> = {
  handlers: {},
  bookingListeners: [notifyOfBookingChange],
  // The second run covers a failed first one, and the bookings made in between.
  jobs: { sendReminders: { schedule: '0 10,18 * * *', run: sendReminders } },
};
