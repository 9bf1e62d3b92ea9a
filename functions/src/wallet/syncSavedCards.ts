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

  await database.runTransaction(async transaction => {
    // The account may have been deleted during the provider call.
    if (!(await transaction.get(userReference)).exists) {
      return;
    }
    const storedCards = await listSavedCards(database, userId, transaction);
    const storedDefault = storedCards.find(card => card.isDefault);
    const defaultCard =
      cards.find(card => storedDefault && isSameCard(card, storedDefault)) ??
      cards.at(-1);

    for (const { id } of storedCards) {
      if (!cards.some(card => card.providerRef === id)) {
        transaction.delete(database.getReference('savedCards', id));
      }
    }
    for (const card of cards) {
      transaction.set(database.getReference('savedCards', card.providerRef), {
        ...card,
        id: card.providerRef,
        userId,
        isDefault: card === defaultCard,
      });
    }
  });
}
