import {
  findChargeableCard,
  HOUR_MS,
  isCardExpired,
  type SavedCard,
} from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ListGroup } from '@/components';
import { useNow } from '@/hooks/useNow';

import { DefaultCardFace } from './DefaultCardFace';
import { SavedCardRow } from './SavedCardRow';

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

  return (
    <>
      {oneTapCard && <DefaultCardFace card={oneTapCard} />}
      <ListGroup>
        {cards.map(card => (
          <SavedCardRow
            key={card.id}
            card={card}
            isExpired={isCardExpired(card, nowMs)}
            onPress={() => onSelect(card)}
          />
        ))}
      </ListGroup>
      <Banner icon="lock-closed-outline" message={t('privacyNote')} />
    </>
  );
}
