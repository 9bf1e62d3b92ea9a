import type { ModuleRoutes } from '@/navigation/moduleRoutes';

import { BookingConfirmationScreen } from './screens/BookingConfirmationScreen';
import { BookingPaymentScreen } from './screens/BookingPaymentScreen';
import { CheckoutScreen } from './screens/CheckoutScreen';

export interface CheckoutParamList {
  Checkout: undefined;
  BookingPayment: { bookingId: string };
  BookingConfirmation: { bookingId: string };
}

export const checkoutRoutes: ModuleRoutes<CheckoutParamList> = {
  screens: [
    { name: 'Checkout', getComponent: () => CheckoutScreen },
    {
      name: 'BookingPayment',
      getComponent: () => BookingPaymentScreen,
      options: { animation: 'none' },
    },
    {
      name: 'BookingConfirmation',
      getComponent: () => BookingConfirmationScreen,
      options: { animation: 'fade' },
    },
  ],
};
