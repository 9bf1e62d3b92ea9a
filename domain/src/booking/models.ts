import type { Branch, Extra, Vehicle } from '../catalogue';
import type { PriceLine } from '../money';
import type { Language } from '../text';
import type { TransferTrip, VehicleClass } from '../transfer';

export type BookingStatus =
  | 'pending_payment'
  | 'confirmed'
  | 'driver_assigned'
  | 'en_route'
  | 'arrived'
  | 'in_progress'
  | 'completed'
  | 'cancelled'
  | 'no_show';
export type PaymentMethod = 'card' | 'apple_pay' | 'revolut_pay' | 'in_person';
export type PaymentStatus =
  'unpaid' | 'authorized' | 'paid' | 'refunded' | 'partially_refunded';

export type Actor =
  { role: 'customer' | 'system' } | { role: 'agent'; agentId: string };

export interface StatusChange {
  status: BookingStatus;
  changedAt: number;
  actor: Actor;
}

export type ChargeReason =
  | 'trip'
  | 'cancellation_fee'
  | 'no_show'
  | 'extra_km'
  | 'fuel'
  | 'damage'
  | 'late_return'
  | 'fine';

/** Money that has moved. Each charge gets an invoice, and each refund a credit note. */
export interface Settlement {
  /** Unique within the booking. */
  id: string;
  kind: 'charge' | 'refund';
  method: PaymentMethod;
  items: { reason: ChargeReason; amountCents: number }[];
  amountCents: number;
  settledAt: number;
}

interface BookingBase {
  id: string;
  reference: string;
  userId: string;
  customer: {
    firstName: string;
    lastName: string;
    email: string;
    phone: string;
  };
  language: Language;
  status: BookingStatus;
  /** False once the status is final. Separates Upcoming from Past. */
  isActive: boolean;
  statusHistory: StatusChange[];
  /** Rises with each change, so that an agent cannot act on an outdated view. */
  revision: number;
  pickupAt: number;
  freeCancellationEndsAt: number;
  priceLines: PriceLine[];
  totalCents: number;
  discountCents: number;
  pointsRedeemed: number;
  paymentMethod: PaymentMethod;
  paymentStatus: PaymentStatus;
  card: { brand: string; last4: string } | null;
  /** When a booking in `pending_payment` is cancelled. */
  paymentExpiresAt: number | null;
  /** The page that the customer must complete, absolute or relative to the Functions origin. */
  paymentPageUrl: string | null;
  declineReason: string | null;
  settlements: Settlement[];
  contractId: string | null;
  invoiceId: string | null;
  createdAt: number;
  cancelledAt: number | null;
}

export interface RentalBooking extends BookingBase {
  type: 'rental';
  returnAt: number;
  vehicle: Vehicle;
  pickupBranch: Branch;
  returnBranch: Branch;
  extras: Extra[];
  includedKm: number;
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

export interface BookingCollections {
  bookings: Booking;
}
