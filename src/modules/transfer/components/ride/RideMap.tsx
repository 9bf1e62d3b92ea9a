import {
  type Coordinates,
  getRideTarget,
  isRideLive,
  type Ride,
  type TransferBooking,
} from '@corsia/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components';
import type { MapMarker } from '@/device/map';
import { useDevice } from '@/hooks/useDevice';

import { useRide } from '../../hooks/useRide';
import { getCoordinates } from '../../utils/getCoordinates';
import { MapControls, useMapInsets } from '../MapControls';

const TARGET_RADIUS_KM = 1.5;
const MIN_HEIGHT = 220;

/** The camera frames a remembered driver position, so that each new one does not undo the customer's pan. */
interface Framing {
  driverPoint: Coordinates | null;
  status: TransferBooking['status'];
  revision: number;
}

function findDriverPoint(ride: Ride | null | undefined): Coordinates | null {
  return ride && ride.driverLat !== null && ride.driverLng !== null
    ? { lat: ride.driverLat, lng: ride.driverLng }
    : null;
}

export function RideMap({
  booking,
}: {
  booking: TransferBooking;
}): ReactElement {
  const { status } = booking;
  const { t } = useTranslation('transfer');
  const { MapView } = useDevice();
  const insets = useMapInsets();
  const ride = useRide(booking.id).data;
  const driverPoint = isRideLive(booking) ? findDriverPoint(ride) : null;
  const [framing, setFraming] = useState<Framing>({
    driverPoint,
    status,
    revision: 0,
  });

  function frameCurrentPosition(): void {
    setFraming({ driverPoint, status, revision: framing.revision + 1 });
  }

  if (framing.status !== status || (driverPoint && !framing.driverPoint)) {
    frameCurrentPosition();
  }

  const target = getRideTarget(booking);
  const targetPoint = getCoordinates(target);
  const targetLabel = t(
    target === booking.trip.pickup ? 'ride.yourPickup' : 'ride.yourDestination',
  );
  const markers: MapMarker[] = [
    {
      id: 'target',
      kind: 'destination',
      coordinates: targetPoint,
      label: targetLabel,
      accessibilityLabel: targetLabel,
    },
  ];
  if (driverPoint) {
    markers.push({
      id: 'driver',
      kind: 'driver',
      coordinates: driverPoint,
      accessibilityLabel: t('ride.driverMarker'),
    });
  }

  return (
    <View style={styles.container}>
      <MapView
        accessibilityLabel={t('ride.mapLabel')}
        viewport={
          framing.driverPoint && status !== 'arrived'
            ? { kind: 'fit', coordinates: [framing.driverPoint, targetPoint] }
            : {
                kind: 'center',
                center: targetPoint,
                radiusKm: TARGET_RADIUS_KM,
              }
        }
        viewportRevision={framing.revision}
        markers={markers}
        route={driverPoint ? [driverPoint, targetPoint] : undefined}
        insets={insets}
        style={StyleSheet.absoluteFill}
      />
      <MapControls>
        <IconButton
          icon="locate"
          label={t('ride.recentre')}
          onPress={frameCurrentPosition}
        />
      </MapControls>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: MIN_HEIGHT },
});
