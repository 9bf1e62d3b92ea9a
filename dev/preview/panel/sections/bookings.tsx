import {
  type Booking,
  type BookingTarget,
  canChangeStatus,
  getNextRideStatus,
} from '@corsia/domain';
import type { ReactElement } from 'react';

import { FAKE_DRIVER } from '../../../fakes/fakeDriver';
import { callAsAgent } from '../agentClient';
import { ActionButton } from '../components/ActionButton';
import type { PanelSection } from '../panelSection';
import { useUpcomingBookings } from '../useUpcomingBookings';

const HANDOVER_ODOMETER_KM = 12_000;
const EXTRA_KM = 80;

function getTarget({ id, revision }: Booking): BookingTarget {
  return { bookingId: id, expectedRevision: revision };
}

function returnRental(booking: Booking, drivenKm: number): Promise<Booking> {
  const handover = booking.type === 'rental' ? booking.handover : null;
  return callAsAgent('returnRental', {
    ...getTarget(booking),
    odometerKm: (handover?.odometerKm ?? 0) + drivenKm,
    charges: [],
  });
}

/** Takes the step that an agent would take next in the console. */
function advanceBooking(booking: Booking): Promise<Booking> {
  if (booking.type === 'rental') {
    return booking.status === 'in_progress'
      ? returnRental(booking, booking.includedKm)
      : callAsAgent('handOverRental', {
          ...getTarget(booking),
          odometerKm: HANDOVER_ODOMETER_KM,
          depositMethod: booking.card ? 'saved_card' : 'desk',
          isContractSignedOnPaper: true,
        });
  }
  const status = getNextRideStatus(booking);
  return status
    ? callAsAgent('advanceRide', { ...getTarget(booking), status })
    : callAsAgent('assignDriver', {
        ...getTarget(booking),
        ...FAKE_DRIVER,
      });
}

async function completeBooking(booking: Booking): Promise<void> {
  let current = booking;
  while (current.isActive) {
    current = await advanceBooking(current);
  }
}

function BookingControls({ booking }: { booking: Booking }): ReactElement {
  const isUnpaid = booking.status === 'pending_payment';

  return (
    <>
      <div className="row">
        <strong>{booking.reference}</strong>
        <span className="badge">
          {booking.type} · {booking.status.replace('_', ' ')}
        </span>
      </div>
      <div className="actions">
        <ActionButton
          label="Next step"
          isDisabled={isUnpaid}
          onPress={() => advanceBooking(booking)}
        />
        <ActionButton
          label="Complete"
          isDisabled={isUnpaid}
          onPress={() => completeBooking(booking)}
        />
        {booking.type === 'rental' && booking.status === 'in_progress' && (
          <ActionButton
            label={`Return with ${EXTRA_KM} extra km`}
            onPress={() => returnRental(booking, booking.includedKm + EXTRA_KM)}
          />
        )}
        <ActionButton
          label="Cancel"
          isDisabled={!canChangeStatus(booking, 'cancelled')}
          onPress={() => callAsAgent('cancelAsAgent', getTarget(booking))}
        />
      </div>
    </>
  );
}

function UpcomingBookings(): ReactElement {
  const bookings = useUpcomingBookings();

  if (bookings.length === 0) {
    return (
      <p className="hint">
        Book a trip on the phone, then move it along here as an agent would.
      </p>
    );
  }
  return (
    <>
      {bookings.map(booking => (
        <BookingControls key={booking.id} booking={booking} />
      ))}
    </>
  );
}

export const section: PanelSection = {
  title: 'Bookings',
  order: 35,
  Content: UpcomingBookings,
};
