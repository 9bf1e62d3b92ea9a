import { VEHICLES } from '../../dev/seed/catalogue/vehicles';
import { createCheckoutSteps } from '../e2e/support/checkoutSteps';
import {
  fulfillOperation,
  fulfillRefusal,
  interceptOperation,
} from '../e2e/support/interception';
import { createTransferSteps } from '../e2e/support/transferSteps';
import { expect, listUserDocuments, test } from './support';

test('paying with points and a saved card', async ({
  page,
  app,
  createCustomer,
  t,
  captureScreen,
}) => {
  const checkout = createCheckoutSteps(page, t);
  await app.open(await createCustomer({ pointsBalance: 1_240 }));

  await checkout.bookFromHome();
  await page.getByRole('switch').last().click();
  await captureScreen('rental');

  await checkout.getButtonStartingWith(t('checkout:code.add')).click();
  await page.getByRole('textbox').fill('ESTATE27');
  await page.getByRole('button', { name: t('checkout:code.apply') }).click();
  await expect(
    page.getByText(t('checkout:errors.discount_code_unknown')),
  ).toBeVisible();
  await captureScreen('code-refused');
  await page.keyboard.press('Escape');

  await checkout.getConfirmButton().click();
  await expect(checkout.getConfirmationHeading()).toBeVisible();
  await captureScreen('confirmation');
});

test('an interrupted checkout', async ({
  page,
  app,
  customer,
  t,
  captureScreen,
}) => {
  const checkout = createCheckoutSteps(page, t);
  await app.open(customer);
  await checkout.bookFromHome();
  await checkout.choosePaymentMethod(t('checkout:payment.newCard'));

  await app.goOffline();
  await expect(checkout.getConfirmButton()).toBeDisabled();
  await captureScreen('offline');

  await app.goOnline();
  await app.restart();
  await page
    .getByRole('button', { name: t('checkout:resume.action') })
    .scrollIntoViewIfNeeded();
  await captureScreen('resume');
});

test('a declined card', async ({
  page,
  app,
  createCustomer,
  database,
  t,
  captureScreen,
}) => {
  const checkout = createCheckoutSteps(page, t);
  const customer = await createCustomer({ cardName: 'declined' });
  await app.open(customer);

  await checkout.bookFromHome();
  await checkout.getConfirmButton().click();
  await expect(page.getByText(t('checkout:declined.title'))).toBeVisible();
  await captureScreen('declined');

  await checkout.choosePaymentMethod(t('checkout:payment.newCard'));
  await checkout.getConfirmButton().click();
  await expect(checkout.getPaymentPage().getByRole('button')).toBeVisible();
  await captureScreen('new-card');

  const [booking] = await listUserDocuments(database, 'bookings', customer);
  await database
    .getReference('bookings', booking.id)
    .update({ paymentExpiresAt: new Date(0) });
  await expect(page.getByText(t('checkout:expired.title'))).toBeVisible();
  await captureScreen('expired');
});

test('a rental that changed during checkout', async ({
  page,
  app,
  customer,
  t,
  captureScreen,
}) => {
  const checkout = createCheckoutSteps(page, t);
  const golf = VEHICLES.find(({ id }) => id === 'volkswagen-golf');
  let vehicles = [golf];
  let refusal = { code: 'price_changed', details: { payableCents: 15_600 } };
  await interceptOperation(page, 'searchRentals', route =>
    fulfillOperation(route, { vehicles, extras: [] }),
  );
  await interceptOperation(page, 'submitCheckout', route =>
    fulfillRefusal(route, refusal),
  );
  await app.open(customer);
  await checkout.bookFromHome();

  vehicles = [{ ...golf, dailyRateCents: 5_200 }];
  await checkout.getConfirmButton().click();
  await expect(checkout.getConfirmButton()).toHaveAccessibleName(/156/);
  await captureScreen('price-changed');

  vehicles = [];
  refusal = { code: 'sold_out', details: {} };
  await checkout.getConfirmButton().click();
  await expect(page.getByText(t('checkout:errors.sold_out'))).toBeVisible();
  await captureScreen('sold-out');

  await page.getByRole('button', { name: t('common:actions.back') }).click();
  await expect(page.getByText(t('rental:unavailable.title'))).toBeVisible();
  await captureScreen('car-unavailable');
});

test('a transfer', async ({ page, app, customer, t, captureScreen }) => {
  const checkout = createCheckoutSteps(page, t);
  const transfer = createTransferSteps(page, t);
  await app.open(customer);
  await transfer.openForm('chauffeur');
  await transfer.chooseAirportRoute();
  await transfer.getButton('transfer:form.getQuote').click();
  await transfer.getContinueButton().click();
  await expect(checkout.getConfirmButton()).toBeVisible();
  await captureScreen('transfer');

  await checkout.choosePaymentMethod(t('bookings:paymentMethod.in_person'));
  await page
    .getByRole('textbox', { name: t('checkout:driver.note') })
    .scrollIntoViewIfNeeded();
  await captureScreen('transfer-in-person');

  await checkout.getConfirmButton().click();
  await expect(checkout.getConfirmationHeading()).toBeVisible();
  await captureScreen('transfer-confirmation');
});
