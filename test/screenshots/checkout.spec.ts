import { seedSavedCard } from '../../dev/seed/seedSavedCard';
import { createCheckoutSteps } from '../e2e/support/checkoutSteps';
import { expect, test } from './support';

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
  const customer = await createCustomer({ hasSavedCard: false });
  await seedSavedCard(database, customer.id, 'declined');
  await app.open(customer);

  await checkout.bookFromHome();
  await checkout.getConfirmButton().click();
  await expect(page.getByText(t('checkout:declined.title'))).toBeVisible();
  await captureScreen('declined');

  await checkout.choosePaymentMethod(t('checkout:payment.newCard'));
  await checkout.getConfirmButton().click();
  await expect(checkout.getPaymentPage().getByRole('button')).toBeVisible();
  await captureScreen('new-card');

  const { docs } = await database
    .getCollection('bookings')
    .where('userId', '==', customer.id)
    .get();
  await docs[0].ref.update({ paymentExpiresAt: new Date(0) });
  await expect(page.getByText(t('checkout:expired.title'))).toBeVisible();
  await captureScreen('expired');
});
