import type { User } from '@corsia/domain';
import { getFirestore } from 'firebase-admin/firestore';
import { createDatabase } from '../../../functions/src/core/database';
import { listSavedCards } from '../../../functions/src/wallet/listSavedCards';
import { createApiClient } from '../../stack/apiClient';
import { updateClockOffsetMs } from '../../stack/controlClient';
import { TEST_LOGINS } from '../logins';
import { getTimeInDays } from '../getTimeInDays';
import { bookAirportTransfer, bookRental } from './bookTrips';
import { assignDriver, completeRental, completeTransfer } from './operateTrips';
import type { Scenario } from './scenario';
import { seedConversation } from './seedConversation';

const MALPENSA = {
  label: 'Milano Malpensa (MXP)',
  lat: 45.63,
  lng: 8.723,
  airportCode: 'MXP',
};
const MILAN_DUOMO = {
  label: 'Piazza del Duomo, Milano',
  lat: 45.4641,
  lng: 9.1899,
  airportCode: null,
};
const FIUMICINO = {
  label: 'Roma Fiumicino (FCO)',
  lat: 41.795,
  lng: 12.252,
  airportCode: 'FCO',
};
const SPANISH_STEPS = {
  label: 'Piazza di Spagna, Roma',
  lat: 41.9058,
  lng: 12.4823,
  airportCode: null,
};

const INVOICE_DETAILS = {
  buyerType: 'private',
  companyName: '',
  invoiceTaxCode: 'RSSGLI90A41F205B',
  vatNumber: '',
  street: 'Via Roma 12',
  postalCode: '20121',
  city: 'Milano',
  province: 'MI',
  country: 'IT',
  recipientCode: '',
  pecAddress: '',
} as const;

/**
 * Together they earn the silver tier and the first reward. Each ends within 6 days of its booking,
 * because no job runs here to capture a payment before its authorization lapses.
 */
async function seedPastTrips(scenario: Scenario): Promise<void> {
  const holidayRental = await bookRental(scenario, {
    bookedAt: getTimeInDays(-71, '21:14'),
    pickupAt: getTimeInDays(-70, '15:00'),
    returnAt: getTimeInDays(-65, '15:00'),
    branchId: 'firenze-santa-maria-novella',
    vehicleId: 'bmw-x5',
    extraIds: ['child-seat'],
  });
  await completeRental(scenario, holidayRental);

  const romeTransfer = await bookAirportTransfer(scenario, {
    bookedAt: getTimeInDays(-37, '12:41'),
    scheduledAt: getTimeInDays(-34, '16:30'),
    pickup: SPANISH_STEPS,
    dropOff: FIUMICINO,
    flightNumber: null,
  });
  await completeTransfer(scenario, romeTransfer);

  const cityRental = await bookRental(scenario, {
    bookedAt: getTimeInDays(-19, '18:26'),
    pickupAt: getTimeInDays(-17),
    returnAt: getTimeInDays(-14),
    branchId: 'milano-centrale',
    vehicleId: 'volkswagen-golf',
    extraIds: [],
  });
  await completeRental(scenario, cityRental);
}

async function seedUpcomingTrips(scenario: Scenario): Promise<void> {
  await bookRental(scenario, {
    bookedAt: getTimeInDays(-2, '19:52'),
    pickupAt: getTimeInDays(12),
    returnAt: getTimeInDays(16),
    branchId: 'napoli-capodichino',
    vehicleId: 'fiat-500e',
    extraIds: [],
  });
  const arrivalTransfer = await bookAirportTransfer(scenario, {
    bookedAt: getTimeInDays(-1, '09:08'),
    scheduledAt: getTimeInDays(2, '10:05'),
    pickup: MALPENSA,
    dropOff: MILAN_DUOMO,
    flightNumber: 'AZ611',
  });
  await assignDriver(scenario, arrivalTransfer, getTimeInDays(-1, '16:30'));
  await seedConversation(scenario, arrivalTransfer);
}

/**
 * Gives a verified customer with a saved card ten weeks of trips, through the API and on a backdated
 * clock. Nothing else may use the stack meanwhile: the clock is shared, and a job would act on it.
 */
export async function seedCustomerHistory({
  id: userId,
  email,
}: Pick<User, 'id' | 'email'>): Promise<void> {
  const database = createDatabase(getFirestore());
  const [savedCard] = await listSavedCards(database, userId);
  if (!savedCard) {
    throw new Error(`customer ${userId} has no saved card`);
  }
  const scenario = {
    database,
    agent: await createApiClient(TEST_LOGINS.agent.email),
    customer: await createApiClient(email),
    userId,
    savedCardId: savedCard.id,
  };

  await scenario.customer.callApi('saveInvoiceDetails', INVOICE_DETAILS);
  await seedPastTrips(scenario);
  await seedUpcomingTrips(scenario);
  await updateClockOffsetMs(0);
}
