import { isDeepStrictEqual } from 'node:util';

import { isSameCard } from '@corsia/domain';

import type { ServerContext } from '../core/context';
import { listSavedCards } from './listSavedCards';

/**
 * Makes the user's `savedCards` match the provider's list. A card that was saved again replaces its
 * earlier copy, and the newest card becomes the default when there is none.
 */
export async function syncSavedCards(
  {
    database,
    paymentProvider,
  }: Pick<ServerContext, 'database' | 'paymentProvider'>,
  userId: string,
): Promise<void> {
  const userReference = database.getReference('users', userId);
  const providerCustomerId = (await userReference.get()).data()
    ?.providerCustomerId;
  if (!providerCustomerId) {
    return;
  }

  const providerCards =
    await paymentProvider.listSavedCards(providerCustomerId);
  const cards = providerCards.filter(
    (card, index) =>
      !providerCards
        .slice(index + 1)
        .some(newerCard => isSameCard(card, newerCard)),
  );

  const storedCards = await listSavedCards(database, userId);
  const storedDefault = storedCards.find(card => card.isDefault);
  const defaultCard =
    cards.find(card => storedDefault && isSameCard(card, storedDefault)) ??
    cards.at(-1);

  const savedCards = cards.map(card => ({
    ...card,
    id: card.providerRef,
    userId,
    isDefault: card === defaultCard,
  }));
  const removedCards = storedCards.filter(
    ({ id }) => !savedCards.some(card => card.id === id),
  );
  const changedCards = savedCards.filter(
    card =>
      !storedCards.some(storedCard => isDeepStrictEqual(storedCard, card)),
  );

  await database.runTransaction(async transaction => {
    // The account may have been deleted during the provider call.
    if (!(await transaction.get(userReference)).exists) {
      return;
    }
    for (const { id } of removedCards) {
      transaction.delete(database.getReference('savedCards', id));
    }
    for (const card of changedCards) {
      transaction.set(database.getReference('savedCards', card.id), card);
    }
  });
}
