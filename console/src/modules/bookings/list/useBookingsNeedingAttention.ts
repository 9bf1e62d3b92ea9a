import { type Booking, DAY_MS } from '@corsia/domain';

import {
  type LiveList,
  mergeLiveLists,
  useLiveList,
} from '../../../hooks/useLiveList';
import { useNow } from '../../../hooks/useNow';
import { ATTENTION_WINDOW_MS, selectBookingsWithAlerts } from '../alerts';
import { getDayStartMs } from '../queries';

/** Most of the coming pickups have no alert, so their pages are larger than a list's. */
const CANDIDATE_PAGE_SIZE = 200;

export function useBookingsNeedingAttention(): LiveList<Booking> {
  const nowMs = useNow();
  // The bounds are whole days, so that the listeners do not restart as time passes.
  const pickupBound = new Date(
    getDayStartMs(nowMs + ATTENTION_WINDOW_MS + DAY_MS),
  );
  const returnBound = new Date(getDayStartMs(nowMs, 1));

  const candidates = mergeLiveLists([
    useLiveList({
      collection: 'bookings',
      filters: [
        ['attentionReason', 'in', ['payment_step_failed', 'refund_failed']],
      ],
    }),
    useLiveList({
      collection: 'bookings',
      filters: [['hasUnpaidFee', '==', true]],
    }),
    useLiveList(
      {
        collection: 'bookings',
        filters: [
          ['status', 'in', ['confirmed', 'driver_assigned', 'en_route']],
          ['pickupAt', '<', pickupBound],
        ],
        order: [['pickupAt', 'asc']],
      },
      CANDIDATE_PAGE_SIZE,
    ),
    useLiveList({
      collection: 'bookings',
      filters: [
        ['status', '==', 'in_progress'],
        ['returnAt', '<', returnBound],
      ],
      order: [['returnAt', 'asc']],
    }),
  ]);

  return {
    ...candidates,
    data: candidates.data && selectBookingsWithAlerts(candidates.data, nowMs),
  };
}
