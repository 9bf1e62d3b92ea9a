import {
  findChargeableCard,
  isCardExpired,
  type PaymentChoice,
  type SavedCard,
} from '@corsia/domain';
import { useState } from 'react';

import { useServerClock } from '@/hooks/useServerClock';

export interface PaymentSelection {
  cards: SavedCard[];
  choice: PaymentChoice;
  onChange: (choice: PaymentChoice) => void;
}

/** Starts on the default card, or on a new card that will be saved. Expired cards are not offered. */
export function usePaymentChoice(
  savedCards: readonly SavedCard[],
): PaymentSelection {
  const nowMs = useServerClock().getNowMs();
  const [selectedChoice, setSelectedChoice] = useState<PaymentChoice | null>(
    null,
  );
  const defaultCard = findChargeableCard(savedCards, nowMs);
  const defaultChoice: PaymentChoice = defaultCard
    ? { kind: 'saved_card', savedCardId: defaultCard.id }
    : { kind: 'new_card', shouldSaveCard: true };

  return {
    cards: savedCards.filter(card => !isCardExpired(card, nowMs)),
    choice: selectedChoice ?? defaultChoice,
    onChange: setSelectedChoice,
  };
}
