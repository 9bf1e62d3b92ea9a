import type { TransferTrip } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/hooks/useDevice';

import { getCoordinates } from '../../utils/getCoordinates';
import { useMapInsets } from '../MapControls';

const VISIBLE_HEIGHT = 116;

/** A still map of a trip. */
export function RouteMap({
  trip,
}: {
  trip: Pick<TransferTrip, 'pickup' | 'dropOff'>;
}): ReactElement {
  const { t } = useTranslation('transfer');
  const { MapView } = useDevice();
  const insets = useMapInsets();
  const origin = getCoordinates(trip.pickup);
  const destination = getCoordinates(trip.dropOff);

  return (
    <MapView
      accessibilityLabel={t('quote.mapLabel')}
      viewport={{ kind: 'fit', coordinates: [origin, destination] }}
      markers={[
        {
          id: 'pickup',
          kind: 'origin',
          coordinates: origin,
          accessibilityLabel: trip.pickup.label,
        },
        {
          id: 'dropOff',
          kind: 'destination',
          coordinates: destination,
          accessibilityLabel: trip.dropOff.label,
        },
      ]}
      route={[origin, destination]}
      insets={insets}
      isInteractive={false}
      style={{ height: insets.top + VISIBLE_HEIGHT + insets.bottom }}
    />
  );
}
