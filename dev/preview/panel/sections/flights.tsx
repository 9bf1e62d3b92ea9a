import {
  findTrackedFlight,
  type FlightState,
  MINUTE_MS,
  type TrackedFlight,
} from '@corsia/domain';
import type { ReactElement } from 'react';

import { reportFakeFlight } from '../../../fakes/fakeFlightClient';
import { FLIGHT_TIMETABLE } from '../../../fakes/flightTimetable';
import { callAsAgent } from '../agentClient';
import { ActionButton } from '../components/ActionButton';
import type { PanelSection } from '../panelSection';
import { useUpcomingBookings } from '../useUpcomingBookings';

const FLIGHT_CHANGES: {
  label: string;
  status: FlightState;
  delayMinutes: number;
}[] = [
  { label: '40 min late', status: 'delayed', delayMinutes: 40 },
  { label: '2 hours late', status: 'delayed', delayMinutes: 120 },
  { label: 'On time', status: 'scheduled', delayMinutes: 0 },
  { label: 'Cancel flight', status: 'cancelled', delayMinutes: 0 },
];

/** The poll reads only the flights of the next hours, so the status is also recorded as an agent would. */
async function changeFlight(
  bookingId: string,
  flight: TrackedFlight,
  status: FlightState,
  delayMinutes: number,
): Promise<void> {
  await reportFakeFlight(flight, status, delayMinutes);
  await callAsAgent('recordFlightStatus', {
    bookingId,
    status,
    terminal: null,
    estimatedArr:
      delayMinutes > 0
        ? flight.scheduledArrivalAt + delayMinutes * MINUTE_MS
        : null,
  });
}

function FlightControls(): ReactElement {
  const rows = useUpcomingBookings().flatMap(booking => {
    const flight = findTrackedFlight(booking);
    return flight ? [{ booking, flight }] : [];
  });

  return (
    <>
      <p className="hint">
        Book a pickup at an airport with a flight number. The timetable has{' '}
        {FLIGHT_TIMETABLE.map(
          flight => `${flight.flightNumber} (${flight.arrivalTime})`,
        ).join(', ')}
        .
      </p>
      {rows.map(({ booking, flight }) => (
        <div key={booking.id}>
          <div className="row">
            <strong>{flight.flightNumber}</strong>
            <span className="badge">{booking.reference}</span>
          </div>
          <div className="actions">
            {FLIGHT_CHANGES.map(({ label, status, delayMinutes }) => (
              <ActionButton
                key={label}
                label={label}
                onPress={() =>
                  changeFlight(booking.id, flight, status, delayMinutes)
                }
              />
            ))}
          </div>
        </div>
      ))}
    </>
  );
}

export const section: PanelSection = {
  title: 'Flights',
  order: 42,
  Content: FlightControls,
};
