import {
  type FlightStatus,
  FUNCTIONS_REGION,
  getFlightId,
  parseRomeTime,
} from '@corsia/domain';
import { type DocumentReference, getFirestore } from 'firebase-admin/firestore';
import { type HttpsFunction, onRequest } from 'firebase-functions/https';

import type { FlightProvider } from '../../functions/src/providers/flightProvider';
import { FLIGHT_TIMETABLE } from './flightTimetable';

// Each emulated function runs in its own process, so the statuses that were set live in Firestore.
function getOverrideReference(
  flight: Pick<FlightStatus, 'flightNumber' | 'date'>,
): DocumentReference {
  return getFirestore().collection('fakeFlights').doc(getFlightId(flight));
}

function findTimetableStatus(
  flightNumber: string,
  date: string,
): FlightStatus | null {
  const entry = FLIGHT_TIMETABLE.find(
    flight => flight.flightNumber === flightNumber,
  );
  if (!entry) {
    return null;
  }
  return {
    flightNumber,
    date,
    scheduledArr: parseRomeTime(`${date} ${entry.arrivalTime}`),
    estimatedArr: null,
    status: 'scheduled',
    terminal: entry.terminal,
  };
}

/** Answers with the status last posted to `setFakeFlight`, or else from the timetable. */
export function createFakeFlightProvider(): FlightProvider {
  return {
    async getStatus(flightNumber, date) {
      const override = await getOverrideReference({ flightNumber, date }).get();
      return override.exists
        ? (override.data() as FlightStatus)
        : findTimetableStatus(flightNumber, date);
    },
  };
}

/** POST a `FlightStatus` to make the fake provider report it. */
export function createSetFakeFlightFunction(): HttpsFunction {
  return onRequest(
    { region: FUNCTIONS_REGION, cors: true },
    async (request, response) => {
      const status = request.body as FlightStatus;
      await getOverrideReference(status).set(status);
      response.json(null);
    },
  );
}
