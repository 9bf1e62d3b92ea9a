import { type Booking, getTripEndAt, HOUR_MS, MINUTE_MS } from '@corsia/domain';
import { requireData } from '../../../functions/src/core/database';
import { FAKE_DRIVER } from '../../fakes/fakeDriver';
import { backdateCard, type Scenario, setServerTime } from './scenario';

const HANDOVER_ODOMETER_KM = 12_400;
const RETURN_ODOMETER_KM = 12_880;

/** Moves the clock to `actionAt`, and returns the fields that every agent action on a booking takes. */
async function prepareAction(
  { database }: Scenario,
  bookingId: string,
  actionAt: number,
): Promise<{ bookingId: string; expectedRevision: number }> {
  await setServerTime(actionAt);
  const { revision } = requireData(
    await database.getReference('bookings', bookingId).get(),
  );
  return { bookingId, expectedRevision: revision };
}

function backdateInvoiceCard(
  scenario: Scenario,
  booking: Booking,
): Promise<void> {
  return backdateCard(
    scenario,
    booking.id,
    'invoice_issued',
    getTripEndAt(booking),
  );
}

export async function completeRental(
  scenario: Scenario,
  booking: Booking,
): Promise<void> {
  await scenario.agent.callApi('handOverRental', {
    ...(await prepareAction(scenario, booking.id, booking.pickupAt)),
    odometerKm: HANDOVER_ODOMETER_KM,
    depositMethod: 'saved_card',
    isContractSignedOnPaper: false,
  });
  await scenario.agent.callApi('returnRental', {
    ...(await prepareAction(scenario, booking.id, getTripEndAt(booking))),
    odometerKm: RETURN_ODOMETER_KM,
    charges: [],
  });
  await backdateInvoiceCard(scenario, booking);
}

export async function assignDriver(
  scenario: Scenario,
  booking: Booking,
  assignedAt: number,
): Promise<void> {
  await scenario.agent.callApi('assignDriver', {
    ...(await prepareAction(scenario, booking.id, assignedAt)),
    ...FAKE_DRIVER,
  });
  await backdateCard(scenario, booking.id, 'driver_assigned', assignedAt);
}

export async function completeTransfer(
  scenario: Scenario,
  booking: Booking,
): Promise<void> {
  const { id, pickupAt } = booking;
  const steps = [
    { status: 'en_route', actionAt: pickupAt - 40 * MINUTE_MS },
    { status: 'arrived', actionAt: pickupAt - 5 * MINUTE_MS },
    { status: 'in_progress', actionAt: pickupAt },
    { status: 'completed', actionAt: getTripEndAt(booking) },
  ] as const;

  await assignDriver(scenario, booking, pickupAt - 18 * HOUR_MS);
  for (const { status, actionAt } of steps) {
    await scenario.agent.callApi('advanceRide', {
      ...(await prepareAction(scenario, id, actionAt)),
      status,
    });
  }
  await backdateInvoiceCard(scenario, booking);
}
