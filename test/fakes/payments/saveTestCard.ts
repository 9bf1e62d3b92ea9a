import type { SavedCard } from '@corsia/domain';

import {
  type Database,
  requireData,
} from '../../../functions/src/core/database';
import { ensureProviderCustomer } from '../../../functions/src/wallet/ensureProviderCustomer';
import { syncSavedCards } from '../../../functions/src/wallet/syncSavedCards';
import type { FakePaymentProvider } from '../paymentProvider';
import type { TestCardName } from './testCards';

/** Gives a stored customer a saved card, at the provider and in Firestore. */
export async function saveTestCard(
  context: { database: Database; paymentProvider: FakePaymentProvider },
  userId: string,
  cardName: TestCardName = 'succeeds',
): Promise<SavedCard> {
  const { database, paymentProvider } = context;
  const user = requireData(await database.getReference('users', userId).get());
  const { providerRef } = await paymentProvider.addSavedCard(
    await ensureProviderCustomer(context, user),
    cardName,
  );
  await syncSavedCards(context, userId);
  return requireData(
    await database.getReference('savedCards', providerRef).get(),
  );
}
