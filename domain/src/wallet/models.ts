import type { CardSummary } from '../booking';

/** A copy of what the payment provider holds. `id` is `providerRef`, and `brand` is in lower case. */
export interface SavedCard extends CardSummary {
  id: string;
  userId: string;
  expMonth: number;
  expYear: number;
  isDefault: boolean;
  providerRef: string;
}

export interface WalletCollections {
  savedCards: SavedCard;
}
