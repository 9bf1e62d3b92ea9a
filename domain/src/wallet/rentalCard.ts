import type { Booking, RentalBooking } from '../booking';
import { findChargeableCard } from './cards';
import type { SavedCard } from './models';

/** A confirmed or running rental, whose deposit and later charges go to a saved card. */
function isRentalUsingCard(booking: Booking): booking is RentalBooking {
  return (
    booking.type === 'rental' &&
    (booking.status === 'confirmed' || booking.status === 'in_progress')
  );
}

/** A rental needs `card` when its deposit is held on it, or when no other card is valid at pickup. */
export function findRentalNeedingCard(
  card: SavedCard,
  cards: readonly SavedCard[],
  bookings: readonly Booking[],
): RentalBooking | undefined {
  const otherCards = cards.filter(({ id }) => id !== card.id);

  return bookings.filter(isRentalUsingCard).find(({ payments, pickupAt }) => {
    const holdsDeposit = payments.some(
      payment =>
        payment.purpose === 'deposit' &&
        payment.status === 'authorized' &&
        payment.cardProviderRef === card.providerRef,
    );
    const isOnlyValidCard =
      findChargeableCard([card], pickupAt) !== null &&
      findChargeableCard(otherCards, pickupAt) === null;
    return holdsDeposit || isOnlyValidCard;
  });
}
