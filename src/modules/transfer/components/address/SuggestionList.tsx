import type { AddressSuggestion, PlaceKind } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type IconName, ListGroup, ListRow } from '@/components';

const ICONS: Record<PlaceKind, IconName> = {
  airport: 'airplane-outline',
  branch: 'key-outline',
  station: 'train-outline',
  port: 'boat-outline',
  landmark: 'star-outline',
  town: 'location-outline',
  street: 'home-outline',
};

interface SuggestionListProps {
  suggestions: readonly AddressSuggestion[];
  onSelect: (suggestion: AddressSuggestion) => void;
}

export function SuggestionList({
  suggestions,
  onSelect,
}: SuggestionListProps): ReactElement | null {
  const { t } = useTranslation('transfer');

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {suggestions.map(suggestion => {
        const { kind, title, subtitle, address } = suggestion;
        return (
          <ListRow
            key={`${address.label} ${address.lat} ${address.lng}`}
            icon={ICONS[kind]}
            iconVariant="tile"
            title={title}
            subtitle={t(`address.kinds.${kind}`, { area: subtitle })}
            accessory={kind === 'street' ? 'chevron' : 'none'}
            onPress={() => onSelect(suggestion)}
          />
        );
      })}
    </ListGroup>
  );
}
