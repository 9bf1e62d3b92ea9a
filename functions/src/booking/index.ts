import type { bookingOperations } from '@corsia/domain';

import type { Feature } from '../core/feature';
import { retryPayment } from './checkout/retryPayment';
import { submitCheckout } from './checkout/submitCheckout';
import { addLaterCharge } from './lifecycle/addLaterCharge';
import { advanceRide } from './lifecycle/advanceRide';
import { cancelAsAgent } from './lifecycle/cancelAsAgent';
import { confirmPayInPerson } from './lifecycle/confirmPayInPerson';
import { handOverRental } from './lifecycle/handOverRental';
import { recordManualRefund } from './lifecycle/recordManualRefund';
import { recordNoShow } from './lifecycle/recordNoShow';
import { refundCharge } from './lifecycle/refundCharge';
import { retryPaymentStep } from './lifecycle/retryPaymentStep';
import { returnRental } from './lifecycle/returnRental';
import { settleOwedAmount } from './lifecycle/settleOwedAmount';
import { submitCancellation } from './lifecycle/submitCancellation';
import { reconcileDuePayments } from './reconcileDuePayments';

export const bookingFeature: Feature<typeof bookingOperations> = {
  handlers: {
    addLaterCharge,
    advanceRide,
    cancelAsAgent,
    confirmPayInPerson,
    handOverRental,
    recordManualRefund,
    recordNoShow,
    refundCharge,
    retryPayment,
    retryPaymentStep,
    returnRental,
    settleOwedAmount,
    submitCancellation,
    submitCheckout,
  },
  jobs: {
    reconcileDuePayments: {
      schedule: 'every 1 minutes',
      run: reconcileDuePayments,
    },
  },
};
