import {
  type Address,
  composeAddressLabel,
  type Coordinates,
  getStreet,
  MAX_ADDRESS_LENGTH,
} from '@corsia/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  RequestNotice,
  Screen,
  Skeleton,
  Text,
  TextField,
} from '@/components';
import type { MapViewport } from '@/device/map';
import { useDevice } from '@/hooks/useDevice';
import { useServices } from '@/hooks/useServices';
import type { RootScreenProps } from '@/navigation/types';
import { useAppSelector } from '@/store/hooks';
import { selectTransferDraft } from '@/store/transferForm.slice';
import { spacing } from '@/theme';

import { MapControls, useMapInsets } from '../components/MapControls';
import { MapPanel } from '../components/MapPanel';
import { useChooseAddress } from '../hooks/useChooseAddress';
import { getCoordinates } from '../utils/getCoordinates';

const ITALY_VIEWPORT: MapViewport = {
  kind: 'center',
  center: { lat: 42.3, lng: 12.5 },
  radiusKm: 500,
};
const TOWN_RADIUS_KM = 2;
const MIN_MAP_HEIGHT = 140;

export function AddressPinScreen({
  route,
}: RootScreenProps<'AddressPin'>): ReactElement {
  const {
    field,
    point: suggestedPoint,
    street: suggestedStreet,
  } = route.params;
  const { t } = useTranslation(['transfer', 'common']);
  const { MapView } = useDevice();
  const { api } = useServices();
  const chooseAddress = useChooseAddress(field);
  const mapInsets = useMapInsets();
  const draftAddress = useAppSelector(selectTransferDraft)[field];

  // With no suggestion, the screen adjusts the address that the form already holds.
  const adjustedAddress = suggestedPoint ? null : draftAddress;
  const [initialPoint] = useState(
    suggestedPoint ?? (adjustedAddress && getCoordinates(adjustedAddress)),
  );
  const [point, setPoint] = useState<Coordinates | null>(initialPoint);
  const [street, setStreet] = useState(
    suggestedStreet ?? (adjustedAddress && getStreet(adjustedAddress)) ?? '',
  );
  const locationQuery = useQuery({
    queryKey: ['location', point],
    queryFn: point
      ? () => api.callOperation('describeLocation', point)
      : skipToken,
    staleTime: Infinity,
  });
  const location = locationQuery.data;

  function confirmLocation(address: Address): void {
    chooseAddress(
      address.airportCode
        ? address
        : {
            ...address,
            label: composeAddressLabel(street.trim(), address.label),
          },
    );
  }

  return (
    <Screen scrollable={false} padded={false}>
      <View style={styles.map}>
        <MapView
          accessibilityLabel={t('pin.mapLabel')}
          viewport={
            initialPoint
              ? {
                  kind: 'center',
                  center: initialPoint,
                  radiusKm: TOWN_RADIUS_KM,
                }
              : ITALY_VIEWPORT
          }
          markers={
            point
              ? [
                  {
                    id: 'pin',
                    kind: 'pin',
                    coordinates: point,
                    accessibilityLabel: t(`address.${field}`),
                  },
                ]
              : []
          }
          insets={mapInsets}
          onPress={setPoint}
          style={StyleSheet.absoluteFill}
        />
        <MapControls />
      </View>
      <MapPanel>
        <View style={styles.heading}>
          {locationQuery.isLoading ? (
            <Skeleton width="50%" height={28} />
          ) : (
            <Text role="heading" aria-live="polite" variant="title">
              {location?.label ?? t(`pin.title.${field}`)}
            </Text>
          )}
          <Text variant="caption" color="textSecondary">
            {t(point ? 'pin.moveHint' : 'pin.placeHint')}
          </Text>
        </View>
        {point && !location?.airportCode && (
          <TextField
            label={t('pin.street')}
            placeholder={t('pin.streetPlaceholder')}
            value={street}
            onChangeText={setStreet}
            maxLength={MAX_ADDRESS_LENGTH}
            autoCapitalize="words"
            autoComplete="street-address"
            returnKeyType="done"
          />
        )}
        <RequestNotice error={locationQuery.error} />
        {locationQuery.error ? (
          <Button
            icon="refresh"
            label={t('common:actions.retry')}
            onPress={() => void locationQuery.refetch()}
          />
        ) : (
          <Button
            label={t(`pin.confirm.${field}`)}
            disabled={!location}
            onPress={() => location && confirmLocation(location)}
          />
        )}
      </MapPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: MIN_MAP_HEIGHT },
  heading: { gap: spacing.xxs },
});
