import { seedSavedCard } from '../../dev/seed/seedSavedCard';
import { PAYMENT_PAGE_COPY } from '../../functions/src/wallet/paymentPage/copy';
import { getButton } from '../e2e/support/accountSteps';
import { createBillingSteps } from '../e2e/support/billingSteps';
import { createCheckoutSteps } from '../e2e/support/checkoutSteps';
import { readStoredText } from '../e2e/support/storedFiles';
import { bookRental, expect, test } from './support';

test('adding a card', async ({
  page,
  app,
  createCustomer,
  t,
  language,
  captureScreen,
}) => {
  const billing = createBillingSteps(page, t, language);
  await app.open(await createCustomer({ hasSavedCard: false }));
  await billing.openSavedCards();
  await expect(page.getByText(t('wallet:emptyTitle'))).toBeVisible();
  await captureScreen('empty');

  await getButton(page, t('wallet:addCard')).click();
  await expect(billing.getPaymentPage().getByRole('button')).toBeVisible();
  await captureScreen('card-form');

  await billing.submitTestCard('challenged');
  await expect(billing.getApproveButton()).toBeVisible();
  await captureScreen('challenge');

  await billing.getPaymentPage().getByRole('button').last().click();
  await expect(
    billing
      .getPaymentPage()
      .getByText(PAYMENT_PAGE_COPY[language].outcomes.declined.heading),
  ).toBeVisible();
  await captureScreen('declined');
});

test('managing cards', async ({
  page,
  app,
  customer,
  database,
  t,
  captureScreen,
}) => {
  const billing = createBillingSteps(page, t);
  await seedSavedCard(database, customer.id, 'expired');
  await bookRental(customer);
  await app.open(customer);
  await billing.openSavedCards();

  await billing.openRow('Visa');
  await getButton(page, t('wallet:deleteCard')).click();
  await expect(page.getByText(t('wallet:deleteTitle'))).toBeVisible();
  await getButton(page, t('wallet:deleteCard')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('deletion-refused');
  await getButton(page, t('wallet:keepCard')).click();

  await seedSavedCard(database, customer.id, 'challenged');
  await expect(page.getByText('Mastercard •••• 3220')).toBeVisible();
  await captureScreen('list');

  await billing.openRow('Mastercard •••• 3220');
  await captureScreen('actions');
  await getButton(page, t('common:actions.close')).click();

  await app.goOffline();
  await captureScreen('offline');
});

test('a rental paid with Revolut Pay', async ({
  page,
  app,
  createCustomer,
  t,
  language,
  captureScreen,
}) => {
  const billing = createBillingSteps(page, t, language);
  const checkout = createCheckoutSteps(page, t);
  await app.open(await createCustomer({ hasSavedCard: false }));
  await checkout.bookFromHome();
  await checkout.choosePaymentMethod('Revolut Pay');
  await checkout.getConfirmButton().click();
  await expect(billing.getApproveButton()).toBeVisible();
  await captureScreen('revolut-pay');

  await billing.getApproveButton().click();
  await page.getByText(t('wallet:deposit.title')).scrollIntoViewIfNeeded();
  await captureScreen('deposit-notice');
});

test('a payment page that does not load', async ({
  page,
  app,
  customer,
  t,
  captureScreen,
}) => {
  const heldRequests = [];
  await page.route('**/paymentPage?*', route => heldRequests.push(route));
  await app.open(customer);
  await createBillingSteps(page, t).openSavedCards();
  await getButton(page, t('wallet:addCard')).click();
  await expect.poll(() => heldRequests.length).toBe(1);
  await captureScreen('page-loading');

  await app.goOffline();
  await expect(
    page.getByText(t('wallet:paymentPage.failedTitle')),
  ).toBeVisible();
  await captureScreen('page-failed');
});

test('saved cards that do not load', async ({
  page,
  app,
  customer,
  t,
  captureScreen,
}) => {
  await app.open(customer);
  await expect.poll(() => readStoredText(page)).toContain(customer.email);
  await app.goOffline();
  await createBillingSteps(page, t).openSavedCards();

  await expect(
    page.getByRole('heading', { name: t('common:offline.title') }),
  ).toBeVisible();
  await captureScreen('not-stored');
});
