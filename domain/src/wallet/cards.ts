import type { CardSummary } from '../booking';
import { formatRomeTime, MONTH_PATTERN } from '../time';
import type { SavedCard } from './models';

export const MAX_SAVED_CARD_COUNT = 10;

type CardExpiry = Pick<SavedCard, 'expMonth' | 'expYear'>;

function padMonth(month: number): string {
  return String(month).padStart(2, '0');
}

/** A card is valid through the last day of its expiry month. */
export function isCardExpired(card: CardExpiry, epochMs: number): boolean {
  return (
    `${card.expYear}-${padMonth(card.expMonth)}` <
    formatRomeTime(epochMs, MONTH_PATTERN)
  );
}

/** As printed on the card: `08/29`. */
export function formatCardExpiry(card: CardExpiry): string {
  return `${padMonth(card.expMonth)}/${String(card.expYear).slice(-2)}`;
}

/** `american_express` becomes `American Express`. */
export function formatCardBrand(brand: string): string {
  return brand
    .split('_')
    .map(word => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ');
}

/** The card for a deposit or a later charge: the default card, or another when that one has expired by `epochMs`. */
export function findChargeableCard(
  cards: readonly SavedCard[],
  epochMs: number,
): SavedCard | null {
  const validCards = cards.filter(card => !isCardExpired(card, epochMs));
  return validCards.find(card => card.isDefault) ?? validCards[0] ?? null;
}

/** The provider never reveals a full number, so two cards are the same when all that it shows is equal. */
export function isSameCard(
  first: CardSummary & CardExpiry,
  second: CardSummary & CardExpiry,
): boolean {
  return (
    first.brand === second.brand &&
    first.last4 === second.last4 &&
    formatCardExpiry(first) === formatCardExpiry(second)
  );
}

/** `Visa •••• 4242`. */
export function formatCardLabel({ brand, last4 }: CardSummary): string {
  return `${formatCardBrand(brand)} •••• ${last4}`;
}
