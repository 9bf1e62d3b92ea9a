import { findChargeableCard, type SavedCard } from '@corsia/domain';

import type { ServerContext } from '../../core/context';
import { listSavedCards } from '../../wallet/listSavedCards';

export async function readChargeableCard(
  { clock, database }: ServerContext,
  userId: string,
): Promise<SavedCard | null> {
  const cards = await listSavedCards(database, userId);
  return findChargeableCard(cards, clock.getNowMs());
}
