import { DAY_MS, HOUR_MS } from '@corsia/domain';

import {
  buildBranch,
  buildExtra,
  buildRentalSearch,
  buildVehicle,
} from '../../factories/catalogue';
import { JPEG_BASE64 } from '../../factories/chat';
import { buildSubscriptionTerms } from '../../factories/subscription';
import { NOW_MS } from '../../factories/time';
import { buildTransferSearch } from '../../factories/transfer';
import { REWARD } from '../club/clubSteps';

const requestId = 'request-0001';
const bookingId = 'booking-1';
const userId = 'customer-1';
const email = 'marco@example.com';
const language = 'en';
const target = { bookingId, expectedRevision: 1 };
const charge = { reason: 'fuel', amountCents: 2_000 };
const savedCard = { savedCardId: 'card-1' };
const transferSearch = buildTransferSearch({
  preferredClass: 'sedan',
  isAirportTransfer: true,
  flightNumber: 'AZ611',
  eventName: 'Salone del Mobile',
});
const invoiceDetails = {
  buyerType: 'business',
  companyName: 'Rossi S.r.l.',
  invoiceTaxCode: '',
  vatNumber: '01234560157',
  street: 'Via Roma 12',
  postalCode: '20121',
  city: 'Milano',
  province: 'MI',
  country: 'IT',
  recipientCode: '',
  pecAddress: '',
};
const checkout = {
  requestId,
  shouldRedeemPoints: false,
  expectedPayableCents: 17_400,
  language,
};

/** Valid inputs for each operation, with every optional field set. A union has one for each of its forms. */
export const SAMPLE_INPUTS = {
  checkHealth: [{}],

  requestSignInCode: [{ email, language }],
  verifySignInCode: [{ email, code: '012345', language }],
  requestEmailChange: [{ email }],
  confirmEmailChange: [{ email: 'new@example.com', code: '012345' }],
  checkAccountDeletion: [{}],
  deleteAccount: [{}],

  searchRentals: [buildRentalSearch()],
  submitCheckout: [
    {
      ...checkout,
      trip: {
        type: 'rental',
        search: buildRentalSearch(),
        vehicleId: 'volkswagen-golf',
        extraIds: ['child-seat'],
      },
      payment: { kind: 'new_card', shouldSaveCard: true },
    },
    {
      ...checkout,
      trip: {
        type: 'transfer',
        quoteId: 'quote-1',
        vehicleClass: 'sedan',
        passengerName: 'Giulia',
        driverNote: 'Two skis',
      },
      payment: { kind: 'saved_card', ...savedCard },
      discountCode: 'FR7END22',
      expectedPayableCents: 10_670,
    },
  ],
  retryPayment: [{ requestId, bookingId, payment: { kind: 'apple_pay' } }],
  submitCancellation: [{ bookingId, expectedFeeCents: 0 }],
  confirmPayInPerson: [target],
  advanceRide: [{ ...target, status: 'en_route' }],
  handOverRental: [
    {
      ...target,
      odometerKm: 10_000,
      depositMethod: 'desk',
      isContractSignedOnPaper: true,
    },
  ],
  returnRental: [{ ...target, odometerKm: 10_600, charges: [charge] }],
  addLaterCharge: [{ ...target, charge }],
  recordNoShow: [target],
  cancelAsAgent: [target],
  refundCharge: [{ ...target, settlementId: 'payment-1', amountCents: 100 }],
  settleOwedAmount: [{ ...target, resolution: 'paid' }],
  retryPaymentStep: [target],
  recordManualRefund: [{ ...target, refundId: 'refund-1' }],

  saveBranch: [buildBranch({ id: 'como' })],
  saveVehicle: [
    buildVehicle({ id: 'fiat-panda', photoUrl: 'https://example.com/a.jpg' }),
  ],
  saveExtra: [buildExtra({ id: 'booster-seat' })],
  saveReward: [REWARD],
  removeBranch: [{ id: 'como' }],
  removeVehicle: [{ id: 'fiat-panda' }],
  removeExtra: [{ id: 'booster-seat' }],
  removeReward: [{ id: REWARD.id }],
  setUnitCount: [
    {
      branchId: 'milano-centrale',
      vehicleId: 'volkswagen-golf',
      unitCount: 3,
      expectedUnitCount: 3,
    },
  ],

  markRepliesRead: [{}],
  markThreadRead: [{ userId }],
  markThreadAnswered: [{ userId }],
  replyToCustomer: [
    { userId, requestId, body: 'Hello', photoBase64: JPEG_BASE64 },
  ],

  validateDiscountCode: [{ code: 'FR7END22' }],
  redeemReward: [{ requestId, rewardId: REWARD.id }],

  signContract: [{ bookingId, expectedSha256: 'a'.repeat(64) }],
  saveInvoiceDetails: [invoiceDetails],
  completeInvoice: [{ invoiceId: 'invoice-1', details: invoiceDetails }],
  uploadPhoto: [{ requestId, purpose: 'chat_photo', base64: JPEG_BASE64 }],

  submitIdentityCheck: [
    {
      requestId,
      photos: [{ kind: 'licence', fileId: 'file-1' }],
    },
  ],
  decideIdentityCheck: [
    {
      checkId: 'check-1',
      decision: {
        status: 'verified',
        licence: { number: 'MI1234567A', expiryDate: '2035-01-01' },
      },
    },
    { checkId: 'check-1', decision: { status: 'rejected', reason: 'Blurred' } },
  ],

  submitSubscriptionRequest: [buildSubscriptionTerms({ requestId })],
  decideSubscriptionQuote: [
    {
      subscriptionRequestId: 'subscription-1',
      decision: 'accepted',
      expectedMonthlyFeeCents: 61_200,
    },
  ],
  answerSubscriptionRequest: [
    { subscriptionRequestId: 'subscription-1', monthlyFeeCents: 61_200 },
  ],

  searchAddresses: [{ query: 'Via Roma 12, Como' }],
  describeLocation: [{ lat: 45.464, lng: 9.19 }],
  lookUpFlight: [{ flightNumber: 'AZ611', date: '2027-01-14' }],
  createQuote: [transferSearch],
  getQuote: [{ quoteId: 'quote-1' }],
  submitGroupRequest: [
    {
      requestId,
      search: { ...transferSearch, passengers: 40 },
      note: 'A choir',
    },
  ],
  changeTransferTime: [
    { bookingId, scheduledAt: NOW_MS + 5 * DAY_MS, flightNumber: 'AZ611' },
  ],
  assignDriver: [{ ...target, driverFirstName: 'Marco', plate: 'GH482KL' }],
  getDriverAccess: [{ bookingId }],
  recordFlightStatus: [
    {
      bookingId,
      status: 'delayed',
      estimatedArr: transferSearch.scheduledAt + HOUR_MS,
      terminal: '1',
    },
  ],
  answerGroupRequest: [
    { groupRequestId: 'group-1', vehicleClass: 'minibus', totalCents: 50_000 },
  ],
  closeGroupRequest: [{ groupRequestId: 'group-1' }],

  startCardSetup: [{ language }],
  setDefaultCard: [savedCard],
  deleteSavedCard: [savedCard],
};

/** The ends of the paths, such as `createQuote.pickup.airportCode`, of the fields that may be `null` or missing. */
const NULLISH_FIELDS = [
  ...['passengerName', 'driverNote', 'discountCode', 'note'],
  ...['preferredClass', 'eventName', 'estimatedArr', 'terminal'],
  ...[
    'createQuote.flightNumber',
    'search.flightNumber',
    'changeTransferTime.flightNumber',
  ],
  ...['invoiceTaxCode', 'recipientCode', 'pecAddress'],
  ...['photoUrl', 'photoBase64'],
];
export const NULLABLE_FIELDS = [...NULLISH_FIELDS, 'airportCode', 'licence'];
export const OPTIONAL_FIELDS = [...NULLISH_FIELDS, 'isAirportTransfer'];
