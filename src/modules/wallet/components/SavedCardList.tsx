import {
  findChargeableCard,
  formatCardExpiry,
  formatCardLabel,
  HOUR_MS,
  isCardExpired,
  type SavedCard,
} from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type BadgeProps, Banner, ListGroup, ListRow } from '@/components';
import { useNow } from '@/hooks/useNow';

import { CardBrandMark } from './CardBrandMark';
import { DefaultCardFace } from './DefaultCardFace';

interface SavedCardListProps {
  cards: SavedCard[];
  onSelect: (card: SavedCard) => void;
}

export function SavedCardList({
  cards,
  onSelect,
}: SavedCardListProps): ReactElement {
  const { t } = useTranslation('wallet');
  const nowMs = useNow(HOUR_MS);
  const oneTapCard = findChargeableCard(cards, nowMs);

  function getBadge(card: SavedCard): BadgeProps | undefined {
    if (isCardExpired(card, nowMs)) {
      return { label: t('expired'), tone: 'error' };
    }
    return card.isDefault
      ? { label: t('default'), tone: 'success' }
      : undefined;
  }

  return (
    <>
      {oneTapCard && <DefaultCardFace card={oneTapCard} />}
      <ListGroup>
        {cards.map(card => (
          <ListRow
            key={card.id}
            leading={<CardBrandMark brand={card.brand} />}
            title={formatCardLabel(card)}
            subtitle={t('expiry', { date: formatCardExpiry(card) })}
            badge={getBadge(card)}
            onPress={() => onSelect(card)}
          />
        ))}
      </ListGroup>
      <Banner icon="lock-closed-outline" message={t('privacyNote')} />
    </>
  );
}
