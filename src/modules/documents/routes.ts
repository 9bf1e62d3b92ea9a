import type { ModuleRoutes } from '@/navigation/moduleRoutes';

export interface DocumentsParamList {
  Contract: { bookingId: string };
  Invoice: { invoiceId: string };
  InvoiceDetails: undefined;
}

export const documentsRoutes: ModuleRoutes<DocumentsParamList> = {
  screens: [],
};
