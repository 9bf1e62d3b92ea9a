import { parseRomeTime } from '@corsia/domain';
import { logger } from 'firebase-functions';

import { assignInvoiceNumber } from '../../../functions/src/documents/invoices/assignInvoiceNumber';
import { invoiceSettlements } from '../../../functions/src/documents/invoices/invoiceSettlements';
import {
  buildRentalBooking,
  buildSettlement,
  buildTransferBooking,
} from '../../factories/booking';
import {
  buildBusinessDetails,
  buildInvoiceDetails,
  buildReceipt,
} from '../../factories/documents';
import { setUpTestBackend } from '../support/testBackend';

const backend = setUpTestBackend();
const INVOICE_ID = 'booking-1_payment-1';
const CREDIT_NOTE_ID = 'booking-1_refund-1';
const charge = buildSettlement();
const refund = buildSettlement({
  id: 'refund-1',
  kind: 'refund',
  amountCents: 7_200,
  refundedSettlementId: charge.id,
});

const readInvoice = (id = INVOICE_ID) => backend.readDocument('invoices', id);
const saveDetails = details =>
  backend.callAsCustomer('customer-1', 'saveInvoiceDetails', details);

async function deliverSettlements(settlements, booking = buildRentalBooking()) {
  const current = await backend.saveDocument('bookings', {
    ...booking,
    settlements,
  });
  await invoiceSettlements(backend.context, { previous: null, current });
}

async function listNumbers() {
  return (await backend.listAll('invoices')).map(invoice => invoice.number);
}

async function listCardKinds() {
  return (await backend.listAll('messages'))
    .map(message => message.card.kind)
    .sort();
}

describe('with invoice details', () => {
  beforeEach(() =>
    backend.saveCustomer({ invoiceDetails: buildInvoiceDetails() }),
  );

  test('issues a rental invoice at 22%', async () => {
    await deliverSettlements([charge]);

    expect(await readInvoice()).toMatchObject({
      status: 'issued',
      number: '2027/000001',
      totalCents: 14_400,
      vatRatePercent: 22,
    });
  });

  test("issues a transfer's fee at 10%", async () => {
    const fee = buildSettlement({
      amountCents: 6_000,
      items: [{ reason: 'cancellation_fee', amountCents: 6_000 }],
    });

    await deliverSettlements([fee], buildTransferBooking());

    expect((await readInvoice()).vatRatePercent).toBe(10);
  });

  test('stores the XML for the owner', async () => {
    await deliverSettlements([charge]);

    const file = await backend.readDocument(
      'files',
      (await readInvoice()).xmlFileId,
    );
    expect([file.userId, file.bytes.toString()]).toEqual([
      'customer-1',
      expect.stringContaining('<Numero>2027/000001</Numero>'),
    ]);
  });

  test('issues and announces once when a change is delivered three times', async () => {
    for (let count = 0; count < 3; count += 1) {
      await deliverSettlements([charge]);
    }

    expect([await listNumbers(), await listCardKinds()]).toEqual([
      ['2027/000001'],
      ['invoice_issued'],
    ]);
  });

  test('numbers a credit note after its invoice', async () => {
    await deliverSettlements([charge, refund]);

    expect(await readInvoice(CREDIT_NOTE_ID)).toMatchObject({
      kind: 'credit_note',
      number: '2027/000002',
      creditedInvoiceId: INVOICE_ID,
    });
  });

  test("makes a credit note out to its invoice's buyer after the details have changed", async () => {
    await deliverSettlements([charge]);
    await saveDetails(buildBusinessDetails());

    await deliverSettlements([charge, refund]);

    expect((await readInvoice(CREDIT_NOTE_ID)).buyer.buyerType).toBe('private');
  });

  test('finishes an interrupted invoice in the job, with the same number', async () => {
    jest.spyOn(logger, 'error').mockReturnValueOnce();
    jest
      .spyOn(backend.context.clock, 'getNowMs')
      .mockReturnValueOnce(charge.settledAt)
      .mockImplementationOnce(() => {
        throw new Error('interrupted after numbering');
      });
    await deliverSettlements([charge]);
    expect(await readInvoice()).toMatchObject({
      status: 'queued',
      number: '2027/000001',
    });

    await backend.runJob('issueQueuedInvoices');

    expect(await readInvoice()).toMatchObject({
      status: 'issued',
      number: '2027/000001',
    });
  });
});

describe('without invoice details', () => {
  beforeEach(() => backend.saveCustomer({ invoiceDetails: null }));

  const completeInvoice = () =>
    backend.callAsAgent('completeInvoice', {
      invoiceId: INVOICE_ID,
      details: buildBusinessDetails(),
    });

  test('gives an unnumbered receipt', async () => {
    await deliverSettlements([charge]);

    expect(await readInvoice()).toMatchObject({
      status: 'awaiting_details',
      number: null,
      pdfFileId: `invoice-${INVOICE_ID}-receipt`,
    });
  });

  test('asks for the details once for a booking', async () => {
    await deliverSettlements([charge, refund]);

    expect(await listCardKinds()).toEqual(['invoice_details_needed']);
  });

  test('issues the waiting documents in order when the customer saves the details', async () => {
    await deliverSettlements([charge, refund]);

    await saveDetails(buildInvoiceDetails());

    expect(await listNumbers()).toEqual(['2027/000001', '2027/000002']);
  });

  test('refuses a wrong tax code, and names the field', async () => {
    await expect(
      saveDetails(buildInvoiceDetails({ invoiceTaxCode: 'ABC' })),
    ).rejects.toMatchObject({
      code: 'tax_code_invalid',
      details: { field: 'invoiceTaxCode' },
    });
  });

  test('lets an agent complete the invoice of a deleted customer', async () => {
    await backend.context.database.getReference('users', 'customer-1').delete();
    await deliverSettlements([charge]);

    expect(await completeInvoice()).toMatchObject({
      status: 'issued',
      buyer: { companyName: 'Rossi & Figli S.r.l.' },
    });
  });

  test('tells a second agent that the invoice is already completed', async () => {
    await deliverSettlements([charge]);
    await completeInvoice();

    await expect(completeInvoice()).rejects.toMatchObject({
      code: 'invoice_already_completed',
    });
  });
});

describe('numbering', () => {
  async function numberNewInvoice(id) {
    await backend.saveDocument('invoices', buildReceipt({ id }));
    return (
      await assignInvoiceNumber(backend.context, id, buildInvoiceDetails())
    ).number;
  }

  test('gives parallel invoices consecutive numbers', async () => {
    const numbers = await Promise.all(['a', 'b', 'c'].map(numberNewInvoice));

    expect(numbers.sort()).toEqual([
      '2027/000001',
      '2027/000002',
      '2027/000003',
    ]);
  });

  test('starts again at midnight of the new year in Italy', async () => {
    await numberNewInvoice('a');
    backend.context.clock.setNowMs(parseRomeTime('2028-01-01 00:00'));

    expect(await numberNewInvoice('b')).toBe('2028/000001');
  });
});
