import { getFileDownloadPath } from '@corsia/domain';

import { checkoutActions } from '@/store/checkout.slice';
import { comparisonActions } from '@/store/comparison.slice';

import { buildRentalBooking, buildTransferBooking } from '../factories/booking';
import { buildRentalSearch } from '../factories/catalogue';
import { buildMessage } from '../factories/chat';
import { buildPointsEntry, buildReward } from '../factories/club';
import { buildContract, buildIssuedInvoice } from '../factories/documents';
import { buildSubscriptionRequest } from '../factories/subscription';
import { NOW_MS } from '../factories/time';
import { buildQuote, buildTransferSearch } from '../factories/transfer';
import { buildUser } from '../factories/user';
import { buildSavedCard } from '../factories/wallet';
import { createFakeDevice } from '../fakes/device';
import { GOLF, MILAN, PANDA, RENTAL_CATALOGUE } from './rentalFixtures';

const BOOKING_PARAMS = { bookingId: 'booking-1' };

const RENTAL_TRIP = {
  type: 'rental',
  search: buildRentalSearch(),
  vehicle: GOLF,
  extras: [],
  pickupBranch: MILAN,
  returnBranch: MILAN,
};

const RIDE = {
  id: 'booking-1',
  driverLat: 45.66,
  driverLng: 8.7,
  etaMin: 8,
  updatedAt: NOW_MS,
};

/** One case for each route. `expectedText` is on the screen once its data has loaded. */
export const ROUTE_CASES = {
  Home: { expectedText: 'Our fleet' },
  Bookings: { expectedText: /Volkswagen Golf/ },
  Club: { expectedText: 'Rewards' },
  Chat: { expectedText: 'Where do I meet the driver?' },
  Profile: { expectedText: 'Giulia Rossi' },
  Account: { expectedText: 'Your details' },
  AddressPin: { params: { field: 'pickup' }, expectedText: /map/ },
  AddressSearch: { params: { field: 'pickup' }, expectedText: /Malpensa/ },
  BookAgain: { params: BOOKING_PARAMS, expectedText: /Volkswagen Golf/ },
  BookingConfirmation: {
    params: BOOKING_PARAMS,
    expectedText: "You're booked",
  },
  BookingOverview: { params: BOOKING_PARAMS, expectedText: 'Timeline' },
  BookingPayment: {
    params: BOOKING_PARAMS,
    booking: buildRentalBooking({
      status: 'pending_payment',
      paymentExpiresAt: NOW_MS + 60_000,
      paymentPageUrl: '/paymentPage?token=1',
    }),
    expectedText: 'Secure payment',
  },
  BranchPicker: {
    params: { purpose: 'pickup' },
    expectedText: 'Roma Fiumicino',
  },
  Checkout: {
    actions: [checkoutActions.startCheckout(RENTAL_TRIP)],
    expectedText: /4242/,
  },
  Contract: { params: BOOKING_PARAMS, expectedText: 'I accept' },
  DeleteAccount: { expectedText: 'Delete account' },
  EmailChange: { expectedText: 'Change your email' },
  GroupRequest: {
    params: {
      search: buildTransferSearch({ passengers: 30 }),
      reason: 'large_group',
    },
    expectedText: 'Send request',
  },
  Identity: { expectedText: "You're verified" },
  Invoice: { params: { invoiceId: 'invoice-1' }, expectedText: 'Share' },
  InvoiceDetails: { expectedText: 'Invoice details' },
  Legal: { params: { document: 'privacy' }, expectedText: /Privacy/ },
  LiveRide: {
    params: BOOKING_PARAMS,
    booking: buildTransferBooking({
      status: 'en_route',
      driver: { firstName: 'Marco', plate: 'GT482KM' },
    }),
    expectedText: 'Marco is on the way',
  },
  Password: { expectedText: /password$/ },
  PointsHistory: { expectedText: 'Points history' },
  QuoteResult: {
    params: { quoteId: 'quote-1' },
    expectedText: 'Milano Malpensa → Piazza del Duomo',
  },
  RentalCompare: {
    actions: [GOLF, PANDA].map(({ id }) => comparisonActions.addVehicle(id)),
    expectedText: 'Fiat Panda',
  },
  RentalDetail: { params: { vehicleId: GOLF.id }, expectedText: 'Child seat' },
  RentalResults: { expectedText: 'Jeep Avenger' },
  SavedCards: { expectedText: /4242/ },
  SignIn: { user: null, expectedText: 'Sign in or join' },
  SubscriptionRequests: { expectedText: 'Your requests' },
  TransferTimeChange: {
    params: BOOKING_PARAMS,
    booking: buildTransferBooking(),
    expectedText: 'Change date or time',
  },
};

/** Options of `renderApp` in which every query of every screen has data. */
export function buildRenderOptions({
  user = buildUser(),
  booking = buildRentalBooking(),
  actions,
}) {
  const device = createFakeDevice();
  for (const fileId of ['contract-file', 'invoice-file']) {
    device.fileStorage.serveDownload(getFileDownloadPath(fileId), '%PDF');
  }

  return {
    user,
    actions,
    device,
    operations: {
      ...RENTAL_CATALOGUE.operations,
      getQuote: () => buildQuote(),
    },
    snapshots: {
      ...RENTAL_CATALOGUE.snapshots,
      subscribeToActiveRewards: [buildReward()],
      subscribeToAvailableVouchers: [],
      subscribeToBooking: booking,
      subscribeToBookingInvoices: [buildIssuedInvoice()],
      subscribeToContract: buildContract(),
      subscribeToInvoice: buildIssuedInvoice(),
      subscribeToMessages: [buildMessage()],
      subscribeToPastBookings: [],
      subscribeToPointsEntries: [buildPointsEntry()],
      subscribeToRequests: [buildSubscriptionRequest()],
      subscribeToRide: RIDE,
      subscribeToSavedCards: [buildSavedCard()],
      subscribeToUpcomingBookings: [booking],
    },
  };
}
