import { expect, test } from './support';
import { enterEmailedCode, requestCode } from './support/accountSteps';
import { createCheckoutSteps, recordOperations } from './support/checkoutSteps';
import { fulfillUnavailable, interceptOperation } from './support/interception';
import { createRentalSteps } from './support/rentalSteps';

test('acceptance 2: a rental with a child seat is confirmed at the total of the results', async ({
  page,
  app,
  customer,
  t,
}) => {
  const rental = createRentalSteps(page, t);
  const checkout = createCheckoutSteps(page, t);
  await app.open(customer);

  await rental.getSearchButton().click();
  await page.getByRole('button', { name: 'Extras' }).click();
  await page.getByRole('switch', { name: /^Child seat/ }).click();
  await rental.confirmSheet();
  await expect(rental.getOffer('Volkswagen Golf')).toHaveAccessibleName(
    /Compact.*€174 in total/,
  );
  await rental.getOffer('Volkswagen Golf').click();
  await page.getByRole('button', { name: 'Book', exact: true }).click();
  await checkout.getConfirmButton().click();
  await page.getByRole('button', { name: 'Close' }).click();
  await checkout.openBookingsTab();

  await expect(
    page.getByRole('button', {
      name: /^Confirmed.*Milano Centrale · 3 days.*€174\.00$/,
    }),
  ).toBeVisible();
});

test('a returning customer books in 4 taps and 2 server calls', async ({
  page,
  app,
  customer,
  t,
}) => {
  const checkout = createCheckoutSteps(page, t);
  await app.open(customer);
  await expect(page.getByText('Where to, Giulia?')).toBeVisible();
  const operations = recordOperations(page);

  await checkout.bookFromHome();
  await checkout.getConfirmButton().click();

  await expect(checkout.getConfirmationHeading()).toBeVisible();
  expect(operations).toEqual(['searchRentals', 'submitCheckout']);
});

test('a booking whose reply is lost is confirmed without a second tap', async ({
  page,
  app,
  customer,
  t,
}) => {
  const checkout = createCheckoutSteps(page, t);
  await interceptOperation(page, 'submitCheckout', async route => {
    await route.fetch();
    await fulfillUnavailable(route);
  });
  await app.open(customer);

  await checkout.bookFromHome();
  await checkout.getConfirmButton().click();

  await expect(checkout.getConfirmationHeading()).toBeVisible();
});

test('a guest signs in at Book and continues with the same car', async ({
  page,
  app,
  customer,
  t,
}) => {
  const checkout = createCheckoutSteps(page, t);
  await app.open();

  await checkout.bookFromHome();
  await requestCode(page, t, customer.email);
  await enterEmailedCode(page, t, customer.email);

  await expect(checkout.getConfirmButton()).toHaveAccessibleName(
    'Confirm · €144',
  );
});

test('a declined card says why, and a new card then pays', async ({
  page,
  app,
  createCustomer,
  t,
}) => {
  const checkout = createCheckoutSteps(page, t);
  await app.open(await createCustomer({ cardName: 'declined' }));

  await checkout.bookFromHome();
  await checkout.getConfirmButton().click();
  await expect(page.getByText(/isn't enough money/)).toBeVisible();
  await checkout.choosePaymentMethod('New card');
  await checkout.getConfirmButton().click();
  await checkout.getPaymentPage().getByRole('button', { name: /^Pay/ }).click();

  await expect(checkout.getConfirmationHeading()).toBeVisible();
});

test('3-D Secure is completed in a sheet', async ({
  page,
  app,
  createCustomer,
  t,
}) => {
  const checkout = createCheckoutSteps(page, t);
  await app.open(await createCustomer({ cardName: 'challenged' }));

  await checkout.bookFromHome();
  await checkout.getConfirmButton().click();
  await checkout
    .getPaymentPage()
    .getByRole('button', { name: 'Approve' })
    .click();

  await expect(checkout.getConfirmationHeading()).toBeVisible();
});

test('an unfinished Revolut Pay payment is resumed from the booking', async ({
  page,
  app,
  customer,
  t,
}) => {
  const checkout = createCheckoutSteps(page, t);
  const approveButton = checkout
    .getPaymentPage()
    .getByRole('button', { name: 'Approve' });
  await app.open(customer);
  await checkout.bookFromHome();
  await checkout.choosePaymentMethod('Revolut Pay');
  await checkout.getConfirmButton().click();
  await expect(approveButton).toBeVisible();

  await app.restart();
  await page.getByText('View trip').click();
  await page.getByRole('button', { name: 'Pay €144' }).click();
  await approveButton.click();

  await expect(checkout.getConfirmationHeading()).toBeVisible();
});

test('acceptance 10: the customer’s own referral code is refused with a message', async ({
  page,
  app,
  customer,
  t,
}) => {
  const checkout = createCheckoutSteps(page, t);
  await app.open(customer);

  await checkout.bookFromHome();
  await checkout.getButtonStartingWith('Add a referral or reward code').click();
  await page
    .getByRole('textbox', { name: 'Referral or reward code' })
    .fill(` ${customer.referralCode.toLowerCase()} `);
  await page.getByRole('button', { name: 'Apply' }).click();

  await expect(page.getByText(/That's your own code/)).toBeVisible();
});
