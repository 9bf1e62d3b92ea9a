export type PaymentMethod = 'card' | 'apple_pay' | 'revolut_pay' | 'in_person';
export type PaymentStatus =
  'unpaid' | 'authorized' | 'paid' | 'refunded' | 'partially_refunded';

export type DeclineReason =
  | 'insufficient_funds'
  | 'card_expired'
  | 'invalid_card'
  | 'authentication_failed'
  | 'limit_exceeded'
  | 'card_declined';

/** The reasons that an agent can choose for a charge at or after a return. */
export const MANUAL_CHARGE_REASONS = [
  'fuel',
  'damage',
  'late_return',
  'fine',
] as const;

export type ChargeReason =
  | 'trip'
  | 'cancellation_fee'
  | 'no_show'
  | 'extra_km'
  | (typeof MANUAL_CHARGE_REASONS)[number];

export interface ChargeItem {
  reason: ChargeReason;
  amountCents: number;
}

export interface CardSummary {
  brand: string;
  last4: string;
}

/** Money that has moved. Each charge gets an invoice, and each refund a credit note. */
export interface Settlement {
  /** Unique within the booking. */
  id: string;
  kind: 'charge' | 'refund';
  method: PaymentMethod;
  items: ChargeItem[];
  amountCents: number;
  /** For a refund, the charge that it reverses. */
  refundedSettlementId: string | null;
  settledAt: number;
}

/** One intent at the payment provider. Its capture is the settlement with the same `id`. */
export interface Payment {
  id: string;
  purpose: 'trip' | 'deposit' | 'charge';
  method: Exclude<PaymentMethod, 'in_person'>;
  /** `open` lasts until the payment is authorized or voided, also after a decline. */
  status: 'open' | 'authorized' | 'captured' | 'voided';
  amountCents: number;
  /** The saved card to charge; `null` when the customer pays on the payment page. */
  cardProviderRef: string | null;
  shouldSaveCard: boolean;
  intentId: string | null;
  /** True once the saved card has been submitted to the intent. */
  isConfirmed: boolean;
  declineReason: DeclineReason | null;
  captureDeadlineAt: number | null;
  /** What to collect: `null` while the authorization is held, and empty to release all of it. */
  dueItems: ChargeItem[] | null;
}

/** Its completion is the settlement with the same `id`. */
export interface Refund {
  id: string;
  /** The charge that is refunded. */
  settlementId: string;
  items: ChargeItem[];
  amountCents: number;
  status: 'pending' | 'completed' | 'failed';
  /** Rises when an agent retries a failed refund, which needs a new idempotency key. */
  attemptNumber: number;
  providerRefundId: string | null;
  requestedAt: number;
}

/** The next provider call. It stays on the booking until its result is recorded. */
export type PaymentAction =
  | { kind: 'create' | 'confirm' | 'void'; paymentId: string }
  | { kind: 'capture'; paymentId: string; items: ChargeItem[] }
  | { kind: 'refund'; refundId: string };
