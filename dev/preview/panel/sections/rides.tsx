import { formatRouteTitle, getRideTarget } from '@corsia/domain';
import type { ReactElement } from 'react';

import { driveNextLeg } from '../../../fakes/fakeDriver';
import { callAsAgent } from '../agentClient';
import { ActionButton } from '../components/ActionButton';
import type { PanelSection } from '../panelSection';
import { useUpcomingBookings } from '../useUpcomingBookings';

function RideControls(): ReactElement {
  const transfers = useUpcomingBookings().filter(
    booking => booking.type !== 'rental',
  );

  return (
    <>
      <p className="hint">
        Book a transfer, send the driver, and follow the ride from the booking.
      </p>
      {transfers.map(booking => (
        <div key={booking.id}>
          <div className="row">
            <strong>{formatRouteTitle(booking.trip)}</strong>
            <span className="badge">{booking.reference}</span>
          </div>
          <div className="actions">
            <ActionButton
              label={
                booking.status === 'arrived' ||
                getRideTarget(booking) === booking.trip.dropOff
                  ? 'Drive to the drop-off'
                  : 'Drive to the pickup'
              }
              isDisabled={booking.status === 'pending_payment'}
              onPress={() => driveNextLeg(callAsAgent, booking)}
            />
          </div>
        </div>
      ))}
    </>
  );
}

export const section: PanelSection = {
  title: 'Rides',
  order: 44,
  Content: RideControls,
};
