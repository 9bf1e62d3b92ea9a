import type { SavedCard } from '@corsia/domain';

import type { Database } from '../../functions/src/core/database';
import { saveTestCard } from '../../test/fakes/payments/saveTestCard';
import type { TestCardName } from '../../test/fakes/payments/testCards';
import { createDevPaymentProvider } from '../fakes/devPaymentProvider';

export function seedSavedCard(
  database: Database,
  userId: string,
  cardName?: TestCardName,
): Promise<SavedCard> {
  return saveTestCard(
    { database, paymentProvider: createDevPaymentProvider() },
    userId,
    cardName,
  );
}
