import {
  type Coordinates,
  type DriverAccess,
  type DriverPosition,
  getNextRideStatus,
  type RideStatus,
  SECOND_MS,
  type TransferBooking,
} from '@corsia/domain';

import type { ApiClient } from '../stack/apiClient';
import { fetchClockOffsetMs } from '../stack/controlClient';

export const FAKE_DRIVER = { driverFirstName: 'Marco', plate: 'GT482KM' };

/** Where the driver starts, relative to the pickup: about 5 km to the north-west. */
const START_OFFSET_DEGREES = { lat: 0.035, lng: -0.035 };
const POSITIONS_PER_LEG = 15;
const POSITION_INTERVAL_MS = 1.5 * SECOND_MS;

export async function postDriverPosition(
  { url, token }: DriverAccess,
  position: DriverPosition,
): Promise<void> {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify(position),
  });
  if (!response.ok) {
    throw new Error(
      `driverPosition returned HTTP ${response.status}: ${await response.text()}`,
    );
  }
}

async function driveLeg(
  access: DriverAccess,
  bookingId: string,
  origin: Coordinates,
  destination: Coordinates,
): Promise<void> {
  for (let index = 0; index <= POSITIONS_PER_LEG; index += 1) {
    const progress = index / POSITIONS_PER_LEG;
    await postDriverPosition(access, {
      bookingId,
      lat: origin.lat + (destination.lat - origin.lat) * progress,
      lng: origin.lng + (destination.lng - origin.lng) * progress,
      recordedAt: Date.now() + (await fetchClockOffsetMs()),
    });
    await new Promise(resolve => setTimeout(resolve, POSITION_INTERVAL_MS));
  }
}

/** Drives to the pickup or, once there, to the drop-off. `callAsAgent` takes the agent's steps on the way. */
export async function driveNextLeg(
  callAsAgent: ApiClient['callApi'],
  booking: TransferBooking,
): Promise<void> {
  const { id: bookingId, trip } = booking;
  const assignedBooking = booking.driver
    ? booking
    : await callAsAgent('assignDriver', {
        bookingId,
        expectedRevision: booking.revision,
        ...FAKE_DRIVER,
      });
  const access = await callAsAgent('getDriverAccess', { bookingId });
  const isAtPickup =
    booking.status === 'arrived' || booking.status === 'in_progress';
  const [drivingStatus, finalStatus]: [RideStatus, RideStatus] = isAtPickup
    ? ['in_progress', 'completed']
    : ['en_route', 'arrived'];

  const { revision } =
    getNextRideStatus(assignedBooking) === drivingStatus
      ? await callAsAgent('advanceRide', {
          bookingId,
          expectedRevision: assignedBooking.revision,
          status: drivingStatus,
        })
      : assignedBooking;
  if (isAtPickup) {
    await driveLeg(access, bookingId, trip.pickup, trip.dropOff);
  } else {
    const start = {
      lat: trip.pickup.lat + START_OFFSET_DEGREES.lat,
      lng: trip.pickup.lng + START_OFFSET_DEGREES.lng,
    };
    await driveLeg(access, bookingId, start, trip.pickup);
  }
  await callAsAgent('advanceRide', {
    bookingId,
    expectedRevision: revision,
    status: finalStatus,
  });
}
