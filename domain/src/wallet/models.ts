export interface SavedCard {
  id: string;
  userId: string;
  brand: string;
  last4: string;
  expMonth: number;
  expYear: number;
  isDefault: boolean;
  providerRef: string;
}

export interface WalletCollections {
  savedCards: SavedCard;
}
