import { HOUR_MS } from '@corsia/domain';

import { computeKeyedHash } from '../../../functions/src/core/signing';
import {
  buildPayment,
  buildRentalBooking,
  buildSettlement,
  buildTransferBooking,
} from '../../factories/booking';
import {
  buildBranch,
  buildExtra,
  buildInventory,
  buildVehicle,
} from '../../factories/catalogue';
import { buildMessage, buildThread, JPEG_BASE64 } from '../../factories/chat';
import { buildContract, buildReceipt } from '../../factories/documents';
import { buildSubscriptionRequest } from '../../factories/subscription';
import { NOW_MS } from '../../factories/time';
import { buildQuote, buildTransferSearch } from '../../factories/transfer';
import { buildUser } from '../../factories/user';
import { buildSavedCard } from '../../factories/wallet';
import { createFakePaymentProvider } from '../../fakes/paymentProvider';
import { INVITER, REWARD } from '../club/clubSteps';
import { CUSTOMER_ID } from '../support/bookingDriver';
import { AGENT_ID } from '../support/testBackend';
import { TEST_SETTINGS } from '../support/testSettings';
import { SAMPLE_INPUTS } from './sampleInputs';

const PROVIDER_CUSTOMER_ID = 'provider-customer-1';

const { firstName, lastName, email, phone, language } = buildUser();
const driver = { firstName: 'Marco', plate: 'GH482KL' };
const chargeInPerson = buildSettlement({
  method: 'in_person',
  amountCents: 12_000,
});

const unpaidTransfer = buildTransferBooking({
  status: 'pending_payment',
  paymentExpiresAt: NOW_MS + HOUR_MS,
});

function buildPaidRental(overrides) {
  return buildRentalBooking({
    paymentStatus: 'captured',
    payments: [buildPayment({ status: 'captured' })],
    settlements: [buildSettlement()],
    ...overrides,
  });
}

const failedRefund = {
  id: 'refund-1',
  settlementId: 'payment-1',
  items: [{ reason: 'trip', amountCents: 100 }],
  amountCents: 100,
  status: 'failed',
  attemptNumber: 1,
  providerRefundId: null,
  requestedAt: NOW_MS,
};

const ride = {
  id: 'booking-1',
  userId: CUSTOMER_ID,
  assignmentId: 'assignment-1',
  driverFirstName: driver.firstName,
  plate: driver.plate,
  driverLat: null,
  driverLng: null,
  etaMin: null,
  updatedAt: NOW_MS,
};

const licencePhoto = {
  id: 'file-1',
  userId: CUSTOMER_ID,
  purpose: 'identity_photo',
  contentType: 'image/jpeg',
  bytes: Buffer.from(JPEG_BASE64, 'base64'),
  createdAt: NOW_MS,
  expiresAt: NOW_MS + HOUR_MS,
};

const identityCheck = {
  id: 'check-1',
  userId: CUSTOMER_ID,
  customer: { firstName, lastName, email, language },
  isLicenceOnly: true,
  photos: [{ kind: 'licence', fileId: licencePhoto.id }],
  status: 'pending',
  rejectReason: null,
  createdAt: NOW_MS,
  decidedAt: null,
  photosExpireAt: null,
};

const { search, trip, pickupAt } = buildQuote({
  search: buildTransferSearch({ passengers: 40 }),
});
const groupRequest = {
  id: 'group-1',
  userId: CUSTOMER_ID,
  customer: { firstName, lastName, email, phone },
  reason: 'large_group',
  search,
  trip,
  pickupAt,
  note: null,
  status: 'requested',
  answer: null,
  createdAt: NOW_MS,
};

function buildFlightBooking() {
  const quote = buildQuote({ search: SAMPLE_INPUTS.createQuote[0] });
  return buildTransferBooking({ trip: quote.trip, pickupAt: quote.pickupAt });
}

function buildEmailCode(purpose, userId, [input]) {
  const { signingSecret } = TEST_SETTINGS;
  const id = computeKeyedHash(
    signingSecret,
    `email-code-id:${purpose}:${userId}:${input.email}`,
  );
  return {
    id,
    codeHash: computeKeyedHash(signingSecret, `email-code:${id}:${input.code}`),
    remainingAttemptCount: 5,
    resendAt: NOW_MS,
    expiresAt: NOW_MS + HOUR_MS,
  };
}

const catalogue = {
  branches: buildBranch(),
  vehicles: buildVehicle(),
  extras: buildExtra(),
  inventory: buildInventory(),
};

/** For each operation, the document of each collection that its sample inputs need, besides the callers. */
const DOCUMENTS_BY_OPERATION = {
  verifySignInCode: {
    emailCodes: buildEmailCode('sign_in', '', SAMPLE_INPUTS.verifySignInCode),
  },
  confirmEmailChange: {
    emailCodes: buildEmailCode(
      'email_change',
      CUSTOMER_ID,
      SAMPLE_INPUTS.confirmEmailChange,
    ),
  },

  searchRentals: catalogue,
  submitCheckout: {
    ...catalogue,
    quotes: buildQuote(),
    users: buildUser(INVITER),
  },
  retryPayment: { bookings: unpaidTransfer },
  submitCancellation: { bookings: buildTransferBooking() },
  confirmPayInPerson: { bookings: unpaidTransfer },
  advanceRide: {
    bookings: buildTransferBooking({ status: 'driver_assigned', driver }),
  },
  handOverRental: { bookings: buildPaidRental({ status: 'confirmed' }) },
  returnRental: {
    bookings: buildPaidRental({
      status: 'in_progress',
      handover: {
        odometerKm: 10_000,
        depositMethod: 'desk',
        isContractSignedOnPaper: true,
      },
    }),
  },
  addLaterCharge: { bookings: buildPaidRental({ status: 'completed' }) },
  recordNoShow: { bookings: buildPaidRental({ pickupAt: NOW_MS - HOUR_MS }) },
  cancelAsAgent: { bookings: buildTransferBooking() },
  refundCharge: {
    bookings: buildTransferBooking({
      status: 'completed',
      settlements: [chargeInPerson],
    }),
  },
  settleOwedAmount: {
    bookings: buildPaidRental({
      status: 'completed',
      hasUnpaidFee: true,
      owedItems: [{ reason: 'fuel', amountCents: 2_000 }],
    }),
  },
  retryPaymentStep: {
    bookings: buildPaidRental({ attentionReason: 'payment_step_failed' }),
  },
  recordManualRefund: {
    bookings: buildPaidRental({ status: 'completed', refunds: [failedRefund] }),
  },

  removeBranch: { branches: buildBranch({ id: 'como' }) },
  removeVehicle: { vehicles: buildVehicle({ id: 'fiat-panda' }) },
  removeExtra: { extras: buildExtra({ id: 'booster-seat' }) },
  removeReward: { rewards: REWARD },
  setUnitCount: catalogue,

  markThreadRead: {
    chatThreads: buildThread({ agentUnreadCount: 1 }),
    messages: buildMessage(),
  },
  markThreadAnswered: { chatThreads: buildThread({ status: 'unanswered' }) },

  validateDiscountCode: { users: buildUser(INVITER) },
  redeemReward: { rewards: REWARD },

  signContract: { bookings: buildRentalBooking(), contracts: buildContract() },
  completeInvoice: {
    bookings: buildPaidRental({ status: 'completed' }),
    invoices: buildReceipt({ id: 'invoice-1' }),
  },

  submitIdentityCheck: { files: licencePhoto },
  decideIdentityCheck: { files: licencePhoto, identityChecks: identityCheck },

  decideSubscriptionQuote: {
    subscriptionRequests: buildSubscriptionRequest({
      id: 'subscription-1',
      status: 'quoted',
      quoteCount: 1,
    }),
  },
  answerSubscriptionRequest: {
    subscriptionRequests: buildSubscriptionRequest({ id: 'subscription-1' }),
  },

  getQuote: { quotes: buildQuote() },
  changeTransferTime: { bookings: buildFlightBooking() },
  assignDriver: { bookings: buildTransferBooking() },
  getDriverAccess: { rides: ride },
  recordFlightStatus: { bookings: buildFlightBooking() },
  answerGroupRequest: { groupRequests: groupRequest },
  closeGroupRequest: { groupRequests: groupRequest },
};

async function deleteAllDocuments(projectId) {
  await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
    { method: 'DELETE', headers: { Authorization: 'Bearer owner' } },
  );
}

/**
 * Replaces the database's contents and the payment provider with a state in which `operation` accepts
 * its sample inputs. Resolves to the update time of each document, by path.
 */
export async function resetToSampleDocuments(
  { context, projectId },
  operation,
) {
  await deleteAllDocuments(projectId);
  context.paymentProvider = createFakePaymentProvider({ clock: context.clock });
  const { providerRef } = await context.paymentProvider.addSavedCard(
    PROVIDER_CUSTOMER_ID,
    'succeeds',
  );
  if (operation === 'confirmEmailChange') {
    await context.auth.importUsers([{ uid: CUSTOMER_ID, email }]);
  }

  const documents = [
    ['agents', { id: AGENT_ID, email: 'agent@example.com', createdAt: NOW_MS }],
    [
      'users',
      buildUser({
        providerCustomerId: PROVIDER_CUSTOMER_ID,
        pointsBalance: REWARD.costPoints,
      }),
    ],
    ['savedCards', buildSavedCard({ providerRef })],
    ...Object.entries(DOCUMENTS_BY_OPERATION[operation] ?? {}),
  ];
  const batch = context.database.firestore.batch();
  for (const [collectionName, model] of documents) {
    batch.set(context.database.getReference(collectionName, model.id), model);
  }
  const [{ writeTime }] = await batch.commit();
  return Object.fromEntries(
    documents.map(([collectionName, { id }]) => [
      `${collectionName}/${id}`,
      writeTime.valueOf(),
    ]),
  );
}
