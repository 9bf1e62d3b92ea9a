import type { SavedCard } from '@corsia/domain';
import type { Database } from '../../functions/src/core/database';

export async function seedSavedCard(
  database: Database,
  userId: string,
): Promise<SavedCard> {
  const savedCard: SavedCard = {
    id: `${userId}-visa`,
    userId,
    brand: 'visa',
    last4: '4242',
    expMonth: 12,
    expYear: new Date().getFullYear() + 3,
    isDefault: true,
    providerRef: `${userId}-visa`,
  };
  await database.getReference('savedCards', savedCard.id).set(savedCard);
  return savedCard;
}
