import { canRentUntil, isIdentityVerified, MINUTE_MS } from '@corsia/domain';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useNow } from '@/hooks/useNow';
import { UserGate } from '@/modules/auth/components/UserGate';
import type { RootScreenProps } from '@/navigation/types';
import { selectCheckoutTrip } from '@/store/checkout.slice';
import { useAppSelector } from '@/store/hooks';

import { IdentityPending } from '../components/IdentityPending';
import { IdentityVerified } from '../components/IdentityVerified';
import { PhotoChecklist } from '../components/PhotoChecklist';
import { getIdentityState } from '../identityState';

export function IdentityScreen({
  navigation,
  route,
}: RootScreenProps<'Identity'>): ReactElement {
  const { t } = useTranslation('identity');
  const nextScreen = route.params?.nextScreen;
  const trip = useAppSelector(selectCheckoutTrip);
  const rental = nextScreen && trip?.type === 'rental' ? trip : null;
  const nowMs = useNow(MINUTE_MS);
  const currentUser = useCurrentUser().data;
  const canContinue =
    !!currentUser &&
    (rental
      ? canRentUntil(currentUser, rental.search.returnAt)
      : isIdentityVerified(currentUser));

  useEffect(() => {
    if (nextScreen && canContinue) {
      showToast(t('verified.title'), 'success');
      navigation.replace(nextScreen);
    }
  }, [canContinue, navigation, nextScreen, t]);

  return (
    <UserGate title={t('title')}>
      {user => {
        const state = getIdentityState(user, rental?.search.returnAt ?? nowMs);
        switch (state) {
          case 'pending':
            return (
              <IdentityPending vehicleModel={rental?.vehicle.model ?? null} />
            );
          case 'verified':
            return <IdentityVerified user={user} />;
          default:
            return (
              <PhotoChecklist
                key={state}
                state={state}
                user={user}
                vehicleModel={rental?.vehicle.model ?? null}
              />
            );
        }
      }}
    </UserGate>
  );
}
