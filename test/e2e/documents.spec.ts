import { bookRental, expect, test } from './support';
import { getButton } from './support/accountSteps';
import {
  createBillingSteps,
  TYPED_INVOICE_DETAILS,
} from './support/billingSteps';
import { readStoredText } from './support/storedFiles';

test('a contract is signed after scrolling to its end', async ({
  page,
  app,
  customer,
  t,
}) => {
  const billing = createBillingSteps(page, t);
  const booking = await bookRental(customer);
  await app.open(customer);
  await billing.openBooking(booking);
  await billing.openRow('Contract');
  await expect(billing.getAcceptButton()).toBeDisabled();

  await billing.scrollContractToEnd();
  await billing.getAcceptButton().click();
  await expect(page.getByText(/^Signed on/)).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Contract, Signed')).toBeVisible();
});

test('the unopened contract of an upcoming booking opens offline', async ({
  page,
  app,
  customer,
  t,
}) => {
  const billing = createBillingSteps(page, t);
  const booking = await bookRental(customer);
  const download = page.waitForResponse(
    response =>
      response.url().includes('contract-') &&
      response.request().method() === 'GET',
  );
  await app.open(customer);
  await download;
  await billing.openBooking(booking);
  await expect(getButton(page, 'Contract, To sign')).toBeVisible();

  await app.goOffline();
  await billing.openRow('Contract');

  await expect(billing.getContract().locator('canvas').first()).toBeVisible();
});

test('a receipt becomes an invoice to share once the details are saved', async ({
  page,
  app,
  customer,
  t,
}) => {
  const billing = createBillingSteps(page, t);
  await app.open(customer);
  await billing.openInvoicedBooking(customer);
  await billing.openRow('Receipt');

  await getButton(page, 'Add invoice details').click();
  await billing.fillInvoiceDetails(TYPED_INVOICE_DETAILS);
  await getButton(page, 'Save').click();
  await expect(billing.getInvoice('invoice')).toBeVisible();
  await getButton(page, 'Share').click();

  await expect(page.getByRole('dialog', { name: 'Share' })).toContainText(
    /Corsia-\d{4}-\d{6}\.pdf/,
  );
});

test('after a restart offline, a receipt that was opened is readable', async ({
  page,
  app,
  customer,
  t,
}) => {
  const billing = createBillingSteps(page, t);
  const receiptPage = billing.getInvoice('receipt').locator('canvas');
  await app.open(customer);
  const booking = await billing.openInvoicedBooking(customer);
  await billing.openRow('Receipt');
  await expect(receiptPage).toBeVisible();
  // The query key ['invoice', invoiceId], as escaped JSON.
  await expect
    .poll(() => readStoredText(page))
    .toContain(`"invoice\\",\\"${booking.id}`);

  await app.goOffline();
  await app.restart();
  await page.getByRole('tab', { name: 'Bookings' }).click();
  await page.getByText('Past', { exact: true }).click();
  await page.getByRole('button').filter({ hasText: booking.reference }).click();
  await billing.openRow('Receipt');

  await expect(receiptPage).toBeVisible();
});
