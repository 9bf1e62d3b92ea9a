import { DAY_MS, HOUR_MS } from '@corsia/domain';

import { buildBranch, buildRentalSearch, buildVehicle } from './catalogue';
import { NOW_MS } from './time';
import { buildTransferTrip } from './transfer';

/** An authorized trip payment of €144. */
export function buildPayment(overrides = {}) {
  return {
    id: 'payment-1',
    purpose: 'trip',
    method: 'card',
    status: 'authorized',
    amountCents: 14_400,
    cardProviderRef: 'card-1',
    shouldSaveCard: false,
    intentId: 'intent-1',
    isConfirmed: true,
    declineReason: null,
    captureDeadlineAt: NOW_MS + 7 * DAY_MS,
    dueItems: null,
    ...overrides,
  };
}

export function buildSettlement({ amountCents = 14_400, ...overrides } = {}) {
  return {
    id: 'payment-1',
    kind: 'charge',
    method: 'card',
    items: [{ reason: 'trip', amountCents }],
    amountCents,
    refundedSettlementId: null,
    settledAt: NOW_MS,
    ...overrides,
  };
}

function buildCommonFields({
  status = 'confirmed',
  pickupAt = buildRentalSearch().pickupAt,
}) {
  return {
    id: 'booking-1',
    reference: 'K7M2QX',
    requestId: 'checkout-1',
    userId: 'customer-1',
    customer: {
      firstName: 'Giulia',
      lastName: 'Rossi',
      email: 'giulia@example.com',
      phone: '+393330000000',
    },
    language: 'en',
    status,
    isActive: !['completed', 'cancelled', 'no_show'].includes(status),
    isCancelledForFree: false,
    statusHistory: [{ status, changedAt: NOW_MS, actor: { role: 'system' } }],
    revision: 1,
    pickupAt,
    freeCancellationEndsAt: pickupAt - 24 * HOUR_MS,
    discountCents: 0,
    discountCode: null,
    pointsRedeemed: 0,
    pointsEarned: 0,
    pointsReturned: 0,
    inviterPoints: 0,
    paymentExpiresAt: null,
    paymentPageUrl: null,
    declineReason: null,
    retryRequestIds: [],
    pendingPaymentAction: null,
    paymentFailureCount: 0,
    nextReconciliationAt: null,
    attentionReason: null,
    lateAuthorizationCents: null,
    refunds: [],
    settlements: [],
    owedItems: [],
    hasUnpaidFee: false,
    hasPendingRefund: false,
    contractId: null,
    invoiceId: null,
    createdAt: NOW_MS,
    cancelledAt: null,
    cancellationReason: null,
    feeCents: 0,
  };
}

/** A confirmed three-day rental of €144, authorized on a card. */
export function buildRentalBooking(overrides = {}) {
  const commonFields = buildCommonFields(overrides);
  return {
    ...commonFields,
    type: 'rental',
    returnAt: commonFields.pickupAt + 3 * DAY_MS,
    vehicle: buildVehicle(),
    pickupBranch: buildBranch(),
    returnBranch: buildBranch(),
    extras: [],
    includedKm: 600,
    handover: null,
    returnOdometerKm: null,
    priceLines: [
      {
        kind: 'rental_days',
        quantity: 3,
        unitCents: 4_800,
        amountCents: 14_400,
      },
    ],
    totalCents: 14_400,
    paymentMethod: 'card',
    paymentStatus: 'authorized',
    card: { brand: 'visa', last4: '4242' },
    payments: [buildPayment()],
    tripPaymentId: 'payment-1',
    ...overrides,
  };
}

/** A confirmed sedan transfer of €120, paid in person, so that no step needs the payment provider. */
export function buildTransferBooking(overrides = {}) {
  return {
    ...buildCommonFields(overrides),
    type: 'transfer',
    quoteId: 'quote-1',
    vehicleClass: 'sedan',
    trip: buildTransferTrip(),
    passengerName: null,
    driverNote: null,
    driver: null,
    isFlightCancelled: false,
    priceLines: [
      { kind: 'transfer', quantity: 1, unitCents: 12_000, amountCents: 12_000 },
    ],
    totalCents: 12_000,
    paymentMethod: 'in_person',
    paymentStatus: 'unpaid',
    card: null,
    payments: [],
    tripPaymentId: null,
    ...overrides,
  };
}
