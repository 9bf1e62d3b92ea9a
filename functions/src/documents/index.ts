import type { documentsOperations } from '@corsia/domain';

import type { Feature } from '../core/feature';
import { issueContract } from './contracts/issueContract';
import { signContract } from './contracts/signContract';
import { completeInvoice } from './invoices/completeInvoice';
import { invoiceSettlements } from './invoices/invoiceSettlements';
import { issueQueuedInvoices } from './invoices/issueInvoices';
import { saveInvoiceDetails } from './invoices/saveInvoiceDetails';

export const documentsFeature: Feature<typeof documentsOperations> = {
  handlers: { completeInvoice, saveInvoiceDetails, signContract },
  jobs: {
    issueQueuedInvoices: {
      schedule: 'every 5 minutes',
      run: issueQueuedInvoices,
    },
  },
  bookingListeners: [issueContract, invoiceSettlements],
};
