import type { ParsedInput } from '@corsia/domain';

import type { CustomerContext } from '../core/context';
import { requireOwnedData } from '../core/database';
import { listSavedCards } from './listSavedCards';

export async function setDefaultCard(
  { database, user }: CustomerContext,
  { savedCardId }: ParsedInput<'setDefaultCard'>,
): Promise<null> {
  await database.runTransaction(async transaction => {
    requireOwnedData(
      await transaction.get(database.getReference('savedCards', savedCardId)),
      user.id,
    );
    for (const { id } of await listSavedCards(database, user.id, transaction)) {
      transaction.update(database.getReference('savedCards', id), {
        isDefault: id === savedCardId,
      });
    }
  });
  return null;
}
