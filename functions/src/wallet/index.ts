import type { walletOperations } from '@corsia/domain';

import type { Feature } from '../core/feature';
import { deleteSavedCard } from './deleteSavedCard';
import { servePaymentPage } from './paymentPage/servePaymentPage';
import { receivePaymentWebhook } from './receivePaymentWebhook';
import { setDefaultCard } from './setDefaultCard';
import { startCardSetup } from './startCardSetup';

export const walletFeature: Feature<typeof walletOperations> = {
  handlers: { deleteSavedCard, setDefaultCard, startCardSetup },
  endpoints: {
    paymentPage: servePaymentPage,
    paymentWebhook: receivePaymentWebhook,
  },
};
