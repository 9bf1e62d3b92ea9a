import { AIRPORTS } from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ListGroup, ListRow, Section } from '@/components';
import { useDevice } from '@/hooks/useDevice';
import { useAppSelector } from '@/store/hooks';
import {
  type AddressField,
  selectRecentAddresses,
} from '@/store/transferForm.slice';

import { useChooseAddress } from '../../hooks/useChooseAddress';
import { SuggestionList } from './SuggestionList';

const MAIN_AIRPORT_COUNT = 8;

/** What the address search offers before anything is typed. */
export function AddressShortcuts({
  field,
}: {
  field: AddressField;
}): ReactElement {
  const { t } = useTranslation('transfer');
  const navigation = useNavigation();
  const { externalApps, geolocation } = useDevice();
  const chooseAddress = useChooseAddress(field);
  const recentAddresses = useAppSelector(selectRecentAddresses);
  const positionRequest = useMutation({
    mutationFn: () => geolocation.getCurrentPosition(),
  });
  const positionStatus = positionRequest.data?.status;

  function openCurrentPosition(): void {
    positionRequest.mutate(undefined, {
      onSuccess: position => {
        if (position.status === 'granted') {
          navigation.navigate('AddressPin', {
            field,
            point: position.coordinates,
          });
        }
      },
    });
  }

  return (
    <>
      {positionStatus === 'denied' && (
        <Banner
          icon="navigate-outline"
          message={t('address.locationDenied')}
          action={{
            label: t('address.settings'),
            onPress: () => void externalApps.openSettings(),
          }}
        />
      )}
      {positionStatus === 'unavailable' && (
        <Banner
          icon="navigate-outline"
          message={t('address.locationUnavailable')}
        />
      )}
      <ListGroup>
        <ListRow
          icon="navigate-outline"
          title={t('address.currentPosition')}
          busy={positionRequest.isPending}
          onPress={openCurrentPosition}
        />
        <ListRow
          icon="map-outline"
          title={t('address.chooseOnMap')}
          onPress={() => navigation.navigate('AddressPin', { field })}
        />
      </ListGroup>
      {recentAddresses.length > 0 && (
        <Section title={t('address.recent')}>
          <ListGroup>
            {recentAddresses.map(address => (
              <ListRow
                key={address.label}
                icon="time-outline"
                iconColor="textSecondary"
                title={address.label}
                accessory="none"
                onPress={() => chooseAddress(address)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <Section title={t('address.airports')}>
        <SuggestionList
          suggestions={AIRPORTS.slice(0, MAIN_AIRPORT_COUNT)}
          onSelect={({ address }) => chooseAddress(address)}
        />
      </Section>
    </>
  );
}
