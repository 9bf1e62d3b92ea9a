import type { ModuleRoutes } from '@/navigation/moduleRoutes';

import { ContractScreen } from './screens/ContractScreen';
import { InvoiceDetailsScreen } from './screens/InvoiceDetailsScreen';
import { InvoiceScreen } from './screens/InvoiceScreen';

export interface DocumentsParamList {
  Contract: { bookingId: string };
  Invoice: { invoiceId: string };
  InvoiceDetails: undefined;
}

export const documentsRoutes: ModuleRoutes<DocumentsParamList> = {
  screens: [
    { name: 'Contract', getComponent: () => ContractScreen },
    { name: 'Invoice', getComponent: () => InvoiceScreen },
    { name: 'InvoiceDetails', getComponent: () => InvoiceDetailsScreen },
  ],
};
