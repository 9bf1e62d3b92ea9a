import type { Invoice, InvoiceDetails } from '@corsia/domain';
import { logger } from 'firebase-functions/logger';

import type { ServerContext } from '../../core/context';
import { readPages, requireData } from '../../core/database';
import { redactError } from '../../core/redactError';
import { saveFile } from '../../files/saveFile';
import { notifyCustomer } from '../../notifications/notifyCustomer';
import { assignInvoiceNumber } from './assignInvoiceNumber';
import { isNumbered, type NumberedInvoice } from './numberedInvoice';
import { renderInvoicePdf } from './renderInvoicePdf';
import { renderInvoiceXml } from './renderInvoiceXml';

// Every step is idempotent and the status changes last, so an interrupted invoice stays queued for the job.

const FILE_TYPES = {
  receipt: 'application/pdf',
  pdf: 'application/pdf',
  xml: 'application/xml',
};

async function saveInvoiceFile(
  context: ServerContext,
  invoice: Invoice,
  fileType: keyof typeof FILE_TYPES,
  bytes: Uint8Array,
): Promise<string> {
  const id = `invoice-${invoice.id}-${fileType}`;
  await saveFile(context, {
    id,
    userId: invoice.userId,
    purpose: 'invoice',
    contentType: FILE_TYPES[fileType],
    bytes,
  });
  return id;
}

async function issueReceipt(
  context: ServerContext,
  invoice: Invoice,
): Promise<void> {
  const { database } = context;
  const { id, bookingId, bookingReference, userId } = invoice;
  const pdfFileId = await saveInvoiceFile(
    context,
    invoice,
    'receipt',
    await renderInvoicePdf(invoice, null),
  );
  // One request for each booking, however many of its documents wait.
  await notifyCustomer(context, {
    id: `${bookingId}-invoice-details`,
    userId,
    card: {
      kind: 'invoice_details_needed',
      bookingId,
      reference: bookingReference,
      invoiceId: id,
    },
  });

  const reference = database.getReference('invoices', id);
  await database.runTransaction(async transaction => {
    // The details may have arrived while the receipt was rendered.
    if (requireData(await transaction.get(reference)).buyer === null) {
      transaction.update(reference, { status: 'awaiting_details', pdfFileId });
    }
  });
}

async function readCreditedInvoice(
  { database }: ServerContext,
  { id, creditedInvoiceId }: Invoice,
): Promise<NumberedInvoice | null> {
  if (!creditedInvoiceId) {
    return null;
  }
  const creditedInvoice = requireData(
    await database.getReference('invoices', creditedInvoiceId).get(),
  );
  if (!isNumbered(creditedInvoice)) {
    throw new Error(
      `credit note ${id} must wait for the number of invoice ${creditedInvoiceId}`,
    );
  }
  return creditedInvoice;
}

async function issueInvoice(
  context: ServerContext,
  queuedInvoice: Invoice,
  buyer: InvoiceDetails,
): Promise<void> {
  const creditedInvoice = await readCreditedInvoice(context, queuedInvoice);
  const invoice = await assignInvoiceNumber(context, queuedInvoice.id, buyer);
  const { id, bookingId, bookingReference, kind, number, totalCents, userId } =
    invoice;

  const pdfFileId = await saveInvoiceFile(
    context,
    invoice,
    'pdf',
    await renderInvoicePdf(invoice, creditedInvoice),
  );
  const xmlFileId = await saveInvoiceFile(
    context,
    invoice,
    'xml',
    Buffer.from(renderInvoiceXml(invoice, creditedInvoice)),
  );
  await notifyCustomer(context, {
    id: `${id}-issued`,
    userId,
    card: {
      kind: `${kind}_issued`,
      bookingId,
      reference: bookingReference,
      invoiceId: id,
      number,
      amountCents: totalCents,
    },
  });
  await context.database
    .getReference('invoices', id)
    .update({ status: 'issued', pdfFileId, xmlFileId });
}

/** Works through the queued ones in turn, so that an invoice is numbered before its credit note. A failure is logged. */
export async function issueInvoices(
  context: ServerContext,
  invoices: readonly Invoice[],
): Promise<void> {
  const queuedInvoices = invoices
    .filter(({ status }) => status === 'queued')
    .sort(
      (first, second) =>
        first.settledAt - second.settledAt ||
        first.settlementIndex - second.settlementIndex,
    );

  for (const invoice of queuedInvoices) {
    try {
      await (invoice.buyer
        ? issueInvoice(context, invoice, invoice.buyer)
        : issueReceipt(context, invoice));
    } catch (error) {
      logger.error('invoice stays queued', {
        invoiceId: invoice.id,
        ...redactError(error),
      });
    }
  }
}

export async function issueQueuedInvoices(
  context: ServerContext,
): Promise<void> {
  const query = context.database
    .getCollection('invoices')
    .where('status', '==', 'queued')
    .orderBy('settledAt');
  for await (const invoices of readPages(query)) {
    await issueInvoices(context, invoices);
  }
}
