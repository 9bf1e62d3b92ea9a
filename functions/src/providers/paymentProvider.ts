import type {
  CardSummary,
  DeclineReason,
  Language,
  Payment,
  SavedCard,
} from '@corsia/domain';

export type OnlinePaymentMethod = Payment['method'];

/** Whose payment it is. `bookingId` is `null` when the intent only saves a card. */
export interface PaymentSubject {
  userId: string;
  bookingId: string | null;
}

export interface IntentRequest extends PaymentSubject {
  /** Unique to one attempt, and stored before the call, so that `findIntent` can recover the intent. */
  reference: string;
  providerCustomerId: string;
  /** A deposit is held for up to 30 days, anything else for 7. `card_setup` has the amount zero. */
  purpose: Payment['purpose'] | 'card_setup';
  amountCents: number;
  method: OnlinePaymentMethod;
  description: string;
  /** How long the intent waits for a payment. At least a minute. */
  expiresInMs: number;
  /** Card networks require these dates for a rental's price and deposit. */
  rentalPeriod: { pickupAt: number; returnAt: number } | null;
}

export type IntentState =
  /** No payment was attempted yet. */
  | 'pending'
  /** The customer must pass 3-D Secure on the payment page. */
  | 'requires_action'
  /** The provider is working. Ask again later. */
  | 'processing'
  /** The attempt failed. Cancel the intent, and create another to retry. */
  | 'declined'
  | 'authorized'
  | 'captured'
  /** Cancelled, expired unpaid, or authorized and lapsed. No money is held. */
  | 'cancelled';

export interface PaymentIntent extends PaymentSubject {
  id: string;
  state: IntentState;
  amountCents: number;
  capturedCents: number;
  /** When the authorization lapses. Set in the state `authorized`. */
  captureDeadlineAt: number | null;
  declineReason: DeclineReason | null;
  card: CardSummary | null;
}

export interface SavedCardCharge {
  providerRef: string;
  /** `merchant` skips 3-D Secure, and is only for a deposit or a charge after a rental. */
  initiator: 'customer' | 'merchant';
}

export interface RefundRequest {
  /** The idempotency key: repeating it returns the first refund. */
  reference: string;
  amountCents: number;
}

export interface Refund {
  /** `null` when the provider refused the refund outright. */
  id: string | null;
  state: 'pending' | 'completed' | 'failed';
  amountCents: number;
}

export interface ProviderCustomer {
  email: string;
  fullName: string;
}

export type ProviderCard = Omit<SavedCard, 'id' | 'userId' | 'isDefault'>;

/** What the payment page shows. Its URL carries these values, signed. */
export interface PaymentSession {
  intentId: string;
  method: OnlinePaymentMethod;
  shouldSaveCard: boolean;
  language: Language;
}

export interface PaymentFormRequest extends PaymentSession {
  /** The page's own URL. The form opens it again when it is finished, whatever the outcome. */
  pageUrl: string;
  theme: 'light' | 'dark';
}

export interface WebhookRequest {
  getHeader: (name: string) => string | undefined;
  rawBody: string;
}

/**
 * `unavailable` is a timeout or a server error: the call may or may not have taken effect.
 * `rejected` means that it had no effect, and that repeating it will not help.
 */
export class PaymentProviderError extends Error {
  readonly kind: 'unavailable' | 'rejected';

  constructor(
    kind: PaymentProviderError['kind'],
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'PaymentProviderError';
    this.kind = kind;
  }
}

/**
 * Every method rejects with `PaymentProviderError`. A decline is a state, not an error, and a call
 * that the intent's state does not allow resolves to the intent unchanged, so it is safe to repeat.
 */
export interface PaymentProvider {
  /** Not idempotent: after a failure, call `findIntent` before repeating it. */
  createIntent: (request: IntentRequest) => Promise<PaymentIntent>;
  findIntent: (reference: string) => Promise<PaymentIntent | null>;
  getStatus: (intentId: string) => Promise<PaymentIntent>;
  /** Pays a `pending` intent with a saved card. */
  confirmIntent: (
    intentId: string,
    charge: SavedCardCharge,
  ) => Promise<PaymentIntent>;
  /** Captures an `authorized` intent once, for more than zero, and releases the rest. */
  capturePayment: (
    intentId: string,
    amountCents: number,
  ) => Promise<PaymentIntent>;
  /** A `processing` or `captured` intent cannot be cancelled. */
  cancelIntent: (intentId: string) => Promise<PaymentIntent>;
  /** Needs a `captured` intent. May be partial. A refusal resolves to a `failed` refund. */
  refundPayment: (intentId: string, request: RefundRequest) => Promise<Refund>;
  getRefund: (refundId: string) => Promise<Refund>;

  /** Resolves to the `providerCustomerId`. */
  createCustomer: (customer: ProviderCustomer) => Promise<string>;
  /** Removes the customer and their saved cards. Succeeds when the customer is already gone. */
  deleteCustomer: (providerCustomerId: string) => Promise<void>;
  /** Oldest first. */
  listSavedCards: (providerCustomerId: string) => Promise<ProviderCard[]>;
  /** Succeeds when the card is already gone. */
  deleteSavedCard: (
    providerCustomerId: string,
    providerRef: string,
  ) => Promise<void>;

  /** The HTML inside the payment page, for a `pending` or `requires_action` intent. */
  renderPaymentForm: (request: PaymentFormRequest) => Promise<string>;
  isWebhookAuthentic: (request: WebhookRequest) => boolean;
  /** Resolves to `null` for an event that concerns no payment of this app. */
  findWebhookSubject: (
    request: WebhookRequest,
  ) => Promise<PaymentSubject | null>;
}
