import {
  ApiError,
  findRentalNeedingCard,
  isSameCard,
  type ParsedInput,
} from '@corsia/domain';

import type { CustomerContext } from '../core/context';
import { listDocuments } from '../core/database';
import { ensureProviderCustomer } from './ensureProviderCustomer';
import { listSavedCards } from './listSavedCards';
import { syncSavedCards } from './syncSavedCards';

/** Succeeds when the customer has no such card, so that a retry after a lost reply is not an error. */
export async function deleteSavedCard(
  context: CustomerContext,
  { savedCardId }: ParsedInput<'deleteSavedCard'>,
): Promise<null> {
  const { database, paymentProvider, user } = context;
  const [cards, activeBookings] = await Promise.all([
    listSavedCards(database, user.id),
    listDocuments(
      database
        .getCollection('bookings')
        .where('userId', '==', user.id)
        .where('isActive', '==', true),
    ),
  ]);
  const card = cards.find(({ id }) => id === savedCardId);
  if (!card) {
    return null;
  }

  const rental = findRentalNeedingCard(card, cards, activeBookings);
  if (rental) {
    throw new ApiError(
      'card_needed_for_rental',
      `booking ${rental.id} needs savedCardId ${savedCardId}`,
      { reference: rental.reference },
    );
  }

  // The provider keeps a copy for each time that the card was saved.
  const providerCustomerId = await ensureProviderCustomer(context, user);
  const providerCards =
    await paymentProvider.listSavedCards(providerCustomerId);
  for (const copy of providerCards.filter(other => isSameCard(other, card))) {
    await paymentProvider.deleteSavedCard(providerCustomerId, copy.providerRef);
  }
  await syncSavedCards(context, user.id);
  return null;
}
