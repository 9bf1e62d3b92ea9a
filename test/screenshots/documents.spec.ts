import { getButton, getField } from '../e2e/support/accountSteps';
import {
  createBillingSteps,
  TYPED_INVOICE_DETAILS,
} from '../e2e/support/billingSteps';
import { bookRental, expect, test } from './support';

test('contract', async ({
  page,
  app,
  customer,
  database,
  t,
  captureScreen,
}) => {
  const billing = createBillingSteps(page, t);
  const booking = await bookRental(customer, { extraIds: ['child-seat'] });
  await app.open(customer);
  await billing.openBooking(booking);
  await billing.openRow(t('documents:contract.title'));
  await expect(billing.getContract().locator('canvas').first()).toBeVisible();
  await captureScreen('contract');

  await billing.scrollContractToEnd();
  await expect(billing.getAcceptButton()).toBeEnabled();
  await captureScreen('contract-end');

  await app.goOffline();
  await captureScreen('contract-offline');

  await app.goOnline();
  await billing.getAcceptButton().click();
  await expect(billing.getAcceptButton()).toBeHidden();
  await captureScreen('contract-signed');

  await database.getReference('contracts', booking.id).delete();
  await expect(
    page.getByText(t('documents:contract.preparingTitle')),
  ).toBeVisible();
  await captureScreen('contract-preparing');
});

test('receipt and invoice', async ({
  page,
  app,
  customer,
  t,
  captureScreen,
}) => {
  const billing = createBillingSteps(page, t);
  await app.open(customer);
  await billing.openInvoicedBooking(customer);
  await page
    .getByText(t('documents:invoice.detailsNeeded'))
    .scrollIntoViewIfNeeded();
  await captureScreen('rows');

  await billing.openRow(t('documents:invoice.titles.receipt'));
  await expect(billing.getInvoice('receipt').locator('canvas')).toBeVisible();
  await captureScreen('receipt');

  await getButton(page, t('documents:invoice.addDetails')).click();
  await billing.fillInvoiceDetails(TYPED_INVOICE_DETAILS);
  await captureScreen('details');

  await getButton(page, t('common:actions.save')).click();
  await expect(billing.getInvoice('invoice').locator('canvas')).toBeVisible();
  await captureScreen('invoice');
});

test('business details', async ({ page, app, customer, t, captureScreen }) => {
  const billing = createBillingSteps(page, t);
  await app.open(customer);
  await billing.openInvoiceDetails();
  await page
    .getByText(t('documents:details.buyerTypes.business'), { exact: true })
    .click();
  await billing.fillInvoiceDetails({
    companyName: 'Rossi & Figli S.r.l.',
    vatNumber: '0123456',
  });
  await getButton(page, t('common:actions.save')).click();
  await expect(
    page.getByText(t('documents:errors.vat_number_invalid')),
  ).toBeVisible();
  await captureScreen('details-errors');

  await billing.openRow(t('documents:details.country'));
  await captureScreen('countries');

  await getField(page, t('documents:details.searchCountry')).fill('zzz');
  await captureScreen('countries-empty');
});

test('a document that does not load', async ({
  page,
  app,
  customer,
  t,
  captureScreen,
}) => {
  const billing = createBillingSteps(page, t);
  const booking = await bookRental(customer);
  const heldDownloads = [];
  await page.route('**/downloadFile?*', route => heldDownloads.push(route));
  await app.open(customer);
  await billing.openBooking(booking);
  await billing.openRow(t('documents:contract.title'));
  await expect.poll(() => heldDownloads.length).toBe(1);
  await captureScreen('loading');

  await heldDownloads[0].fulfill({
    body: 'truncated',
    headers: { 'Access-Control-Allow-Origin': '*' },
  });
  await expect(
    page.getByText(t('documents:viewer.unreadableTitle')),
  ).toBeVisible();
  await captureScreen('unreadable');

  await app.goOffline();
  await getButton(page, t('common:actions.retry')).click();
  await expect(
    page.getByRole('heading', { name: t('common:offline.title') }),
  ).toBeVisible();
  await captureScreen('not-stored');
});
