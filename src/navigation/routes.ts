import { authRoutes } from '@/modules/auth/routes';
import { bookAgainRoutes } from '@/modules/bookAgain/routes';
import { bookingsRoutes } from '@/modules/bookings/routes';
import { chatRoutes } from '@/modules/chat/routes';
import { checkoutRoutes } from '@/modules/checkout/routes';
import { clubRoutes } from '@/modules/club/routes';
import { documentsRoutes } from '@/modules/documents/routes';
import { homeRoutes } from '@/modules/home/routes';
import { identityRoutes } from '@/modules/identity/routes';
import { profileRoutes } from '@/modules/profile/routes';
import { rentalRoutes } from '@/modules/rental/routes';
import { subscriptionRoutes } from '@/modules/subscription/routes';
import { transferRoutes } from '@/modules/transfer/routes';
import { walletRoutes } from '@/modules/wallet/routes';

import type { StackRoute } from './moduleRoutes';
import type { RootParamList } from './types';

/** The modules that have a tab come first, in the order of the bottom bar. */
const moduleRoutes = [
  homeRoutes,
  bookingsRoutes,
  clubRoutes,
  chatRoutes,
  profileRoutes,
  authRoutes,
  bookAgainRoutes,
  checkoutRoutes,
  documentsRoutes,
  identityRoutes,
  rentalRoutes,
  subscriptionRoutes,
  transferRoutes,
  walletRoutes,
];

export const tabRoutes = moduleRoutes.flatMap(({ tab }) => tab ?? []);
export const stackRoutes = moduleRoutes.flatMap<
  StackRoute<keyof RootParamList>
>(({ screens }) => screens);
