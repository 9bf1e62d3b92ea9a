import type { CustomerContact } from '../account';
import type { Branch, Extra, Vehicle } from '../catalogue';
import type { PriceLine } from '../money';
import type { Language } from '../text';
import type { TransferTrip, VehicleClass } from '../transfer';
import type {
  CardSummary,
  ChargeItem,
  DeclineReason,
  Payment,
  PaymentAction,
  PaymentMethod,
  PaymentStatus,
  Refund,
  Settlement,
} from './payments';

export const BOOKING_STATUSES = [
  'pending_payment',
  'confirmed',
  'driver_assigned',
  'en_route',
  'arrived',
  'in_progress',
  'completed',
  'cancelled',
  'no_show',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export type Actor =
  { role: 'customer' | 'system' } | { role: 'agent'; agentId: string };

export interface StatusChange {
  status: BookingStatus;
  changedAt: number;
  actor: Actor;
}

export type CancellationReason =
  'customer' | 'agent' | 'flight_cancelled' | 'payment_expired';

export type AttentionReason = 'payment_step_failed' | 'refund_failed';

export type DiscountCode = { code: string; valueCents: number } & (
  { kind: 'voucher' } | { kind: 'referral'; inviterId: string }
);

/** Computed from the other fields at each change, so that queries and screens can use them. */
export interface DerivedBookingFields {
  /** False once the status is final. Separates Upcoming from Past. */
  isActive: boolean;
  /** True after an expiry or a free cancellation. Such a booking does not count as a first booking. */
  isCancelledForFree: boolean;
  paymentStatus: PaymentStatus;
  pendingPaymentAction: PaymentAction | null;
  /** When the scheduled job next reconciles the booking; `null` when nothing is outstanding. */
  nextReconciliationAt: number | null;
  attentionReason: AttentionReason | null;
  hasUnpaidFee: boolean;
  /** True while a refund is pending or failed, or an ended booking still holds an authorization. */
  hasPendingRefund: boolean;
  /** The customer's points for the trip, net of reversals. */
  pointsEarned: number;
  /** The part of `pointsRedeemed` that a cancellation gave back. */
  pointsReturned: number;
  /** The inviter's points for this booking, net of reversals. */
  inviterPoints: number;
}

export interface BookingBase extends DerivedBookingFields {
  id: string;
  reference: string;
  /** The `submitCheckout` request that made it, by which the app recognizes it after a lost reply. */
  requestId: string;
  userId: string;
  customer: CustomerContact;
  language: Language;
  status: BookingStatus;
  statusHistory: StatusChange[];
  /** Rises with each change, so that an agent cannot act on an outdated view. */
  revision: number;
  pickupAt: number;
  freeCancellationEndsAt: number;
  priceLines: PriceLine[];
  totalCents: number;
  /** The applied value of `discountCode`, plus the value of `pointsRedeemed`. */
  discountCents: number;
  discountCode: DiscountCode | null;
  pointsRedeemed: number;
  paymentMethod: PaymentMethod;
  card: CardSummary | null;
  /** When a booking in `pending_payment` is cancelled. */
  paymentExpiresAt: number | null;
  /** The page that the customer must complete, absolute or relative to the Functions origin. */
  paymentPageUrl: string | null;
  declineReason: DeclineReason | null;
  /** The request ids of the payment attempts that followed checkout. */
  retryRequestIds: string[];
  payments: Payment[];
  /** The payment whose authorization confirmed the booking. */
  tripPaymentId: string | null;
  /** Consecutive failed reconciliations. */
  paymentFailureCount: number;
  /** The amount of an authorization that arrived after the expiry, and is voided. */
  lateAuthorizationCents: number | null;
  refunds: Refund[];
  settlements: Settlement[];
  /** Fees and charges that no card covered, until an agent settles them. */
  owedItems: ChargeItem[];
  contractId: string | null;
  invoiceId: string | null;
  createdAt: number;
  cancelledAt: number | null;
  cancellationReason: CancellationReason | null;
  /** The late-cancellation or no-show fee. */
  feeCents: number;
}

export interface Handover {
  odometerKm: number;
  depositMethod: 'saved_card' | 'desk';
  isContractSignedOnPaper: boolean;
}

export interface RentalBooking extends BookingBase {
  type: 'rental';
  returnAt: number;
  vehicle: Vehicle;
  pickupBranch: Branch;
  returnBranch: Branch;
  extras: Extra[];
  includedKm: number;
  handover: Handover | null;
  returnOdometerKm: number | null;
}

export interface TransferBooking extends BookingBase {
  type: 'transfer' | 'minibus';
  quoteId: string;
  vehicleClass: VehicleClass;
  trip: TransferTrip;
  passengerName: string | null;
  driverNote: string | null;
  driver: { firstName: string; plate: string } | null;
  /** Allows one free change of date and flight, or a free cancellation. */
  isFlightCancelled: boolean;
}

export type Booking = RentalBooking | TransferBooking;

/** Keeps a booking's reference, which is its `id`, from being used again, also after the booking's deletion. */
interface BookingReference {
  id: string;
  createdAt: number;
}

export interface BookingCollections {
  bookingReferences: BookingReference;
  bookings: Booking;
}
