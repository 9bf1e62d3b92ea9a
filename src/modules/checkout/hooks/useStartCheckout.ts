import { isProfileComplete, type User } from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';

import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useUserId } from '@/hooks/useUserId';
import { checkoutActions, type CheckoutTrip } from '@/store/checkout.slice';
import { useAppDispatch } from '@/store/hooks';

import { requiresIdentityCheck } from '../checkoutTrip';

/** The screen that `user` must complete before paying for `trip`, if any. */
export function findPrerequisiteScreen(
  trip: CheckoutTrip,
  user: User,
): 'SignIn' | 'Identity' | null {
  if (!isProfileComplete(user)) {
    return 'SignIn';
  }
  return requiresIdentityCheck(trip, user) ? 'Identity' : null;
}

/** Returns a function that opens Checkout, through sign-in and identity when they are needed. */
export function useOpenCheckout(): (trip: CheckoutTrip) => void {
  const navigation = useNavigation();
  const userId = useUserId();
  const user = useCurrentUser().data;

  return trip => {
    const prerequisite = userId
      ? user && findPrerequisiteScreen(trip, user)
      : 'SignIn';
    if (prerequisite) {
      navigation.navigate(prerequisite, { nextScreen: 'Checkout' });
    } else {
      navigation.navigate('Checkout');
    }
  };
}

export function useStartCheckout(): (trip: CheckoutTrip) => void {
  const dispatch = useAppDispatch();
  const openCheckout = useOpenCheckout();

  return trip => {
    dispatch(checkoutActions.startCheckout(trip));
    openCheckout(trip);
  };
}
