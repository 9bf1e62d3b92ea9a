import { isProfileComplete } from '@corsia/domain';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useUserId } from '@/hooks/useUserId';
import { requiresIdentityCheck } from '@/modules/checkout/checkoutTrip';
import type { RootScreenProps } from '@/navigation/types';
import { selectCheckoutTrip } from '@/store/checkout.slice';
import { useAppSelector } from '@/store/hooks';

import { CredentialSteps } from '../components/CredentialSteps';
import { NewPasswordStep } from '../components/NewPasswordStep';
import { PersonalDetailsStep } from '../components/PersonalDetailsStep';
import { UserLoadingScreen } from '../components/UserGate';

/** Asks for whatever is still missing: the credentials, a new password, then the name and phone. */
export function SignInScreen({
  navigation,
  route,
}: RootScreenProps<'SignIn'>): ReactElement {
  const nextScreen = route.params?.nextScreen;
  const trip = useAppSelector(selectCheckoutTrip);
  const userId = useUserId();
  const userQuery = useCurrentUser();
  const user = userQuery.data;
  const [isResettingPassword, setIsResettingPassword] = useState(false);
  const isFinished = !isResettingPassword && !!user && isProfileComplete(user);

  const leaveScreen = useEffectEvent(() => {
    if (!nextScreen) {
      navigation.goBack();
    } else if (user && trip && requiresIdentityCheck(trip, user)) {
      navigation.replace('Identity', { nextScreen });
    } else {
      navigation.replace(nextScreen);
    }
  });

  useEffect(() => {
    if (isFinished) {
      leaveScreen();
    }
  }, [isFinished]);

  if (!userId) {
    return <CredentialSteps onPasswordResetChange={setIsResettingPassword} />;
  }
  if (!user || isFinished) {
    return <UserLoadingScreen query={userQuery} />;
  }
  return isResettingPassword ? (
    <NewPasswordStep onSaved={() => setIsResettingPassword(false)} />
  ) : (
    <PersonalDetailsStep user={user} />
  );
}
