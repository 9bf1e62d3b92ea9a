import type { ModuleRoutes } from '@/navigation/moduleRoutes';

export interface CheckoutParamList {
  Checkout: undefined;
  BookingConfirmation: { bookingId: string };
}

export const checkoutRoutes: ModuleRoutes<CheckoutParamList> = {
  screens: [],
};
