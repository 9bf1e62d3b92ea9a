import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
  TypedNavigator,
} from '@react-navigation/native';
import type {
  NativeStackScreenProps,
  NativeStackTypeBag,
} from '@react-navigation/native-stack';

import type { AuthParamList } from '@/modules/auth/routes';
import type { BookAgainParamList } from '@/modules/bookAgain/routes';
import type { BookingsParamList } from '@/modules/bookings/routes';
import type { CheckoutParamList } from '@/modules/checkout/routes';
import type { ClubParamList } from '@/modules/club/routes';
import type { DocumentsParamList } from '@/modules/documents/routes';
import type { IdentityParamList } from '@/modules/identity/routes';
import type { ProfileParamList } from '@/modules/profile/routes';
import type { RentalParamList } from '@/modules/rental/routes';
import type { SubscriptionParamList } from '@/modules/subscription/routes';
import type { TransferParamList } from '@/modules/transfer/routes';
import type { WalletParamList } from '@/modules/wallet/routes';

export type TabParamList = {
  Home: undefined;
  Bookings: undefined;
  Club: undefined;
  Chat: { bookingId: string; reference: string } | undefined;
  Profile: undefined;
};

type StackParams = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AuthParamList &
  BookAgainParamList &
  BookingsParamList &
  CheckoutParamList &
  ClubParamList &
  DocumentsParamList &
  IdentityParamList &
  ProfileParamList &
  RentalParamList &
  SubscriptionParamList &
  TransferParamList &
  WalletParamList;

/** Mapped, because React Navigation does not accept interfaces as param lists. */
export type RootParamList = { [Name in keyof StackParams]: StackParams[Name] };

export type RootScreenProps<Name extends keyof RootParamList> =
  NativeStackScreenProps<RootParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    RootScreenProps<'Tabs'>
  >;

// Types `useNavigation()` everywhere.
declare module '@react-navigation/core' {
  interface RootNavigator extends TypedNavigator<
    NativeStackTypeBag<RootParamList>
  > {}
}
