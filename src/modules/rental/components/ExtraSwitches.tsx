import type { Extra, ExtraKind } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, type IconName } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  rentalSearchActions,
  selectExtraIds,
} from '@/store/rentalSearch.slice';

const EXTRA_ICONS: Record<ExtraKind, IconName> = {
  child_seat: 'happy-outline',
  extra_driver: 'person-add-outline',
  other: 'add-circle-outline',
};

export function ExtraSwitches({ extras }: { extras: Extra[] }): ReactElement {
  const { t } = useTranslation('rental');
  const { formatPrice, getLocalizedText } = useFormatters();
  const dispatch = useAppDispatch();
  const extraIds = useAppSelector(selectExtraIds);

  return (
    <ListGroup>
      {extras.map(extra => (
        <ListRow
          key={extra.id}
          icon={EXTRA_ICONS[extra.kind]}
          iconVariant="tile"
          title={getLocalizedText(extra.name)}
          subtitle={t('pricePerDay', {
            price: formatPrice(extra.pricePerDayCents),
          })}
          accessory="switch"
          checked={extraIds.includes(extra.id)}
          onPress={() => dispatch(rentalSearchActions.toggleExtra(extra.id))}
        />
      ))}
    </ListGroup>
  );
}
