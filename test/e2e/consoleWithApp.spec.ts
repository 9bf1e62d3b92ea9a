import { invoiceDetailsSchema } from '@corsia/domain';

import { bookRental, expect, test } from './support';
import { getButton } from './support/accountSteps';
import { TYPED_INVOICE_DETAILS } from './support/billingSteps';
import { bookTransfer } from './support/bookTransfer';
import { createChatDriver } from './support/chat';
import { createCheckoutSteps } from './support/checkoutSteps';
import { requestSubscription } from './support/clubSteps';
import {
  createConsoleSteps,
  createLastName,
  requestGroupQuote,
  submitIdentityPhotos,
} from './support/consoleSteps';

const INVOICE_DETAILS = invoiceDetailsSchema.parse({
  buyerType: 'private',
  country: 'IT',
  ...TYPED_INVOICE_DETAILS,
});

test('a transfer goes from its assignment to points and an invoice', async ({
  page,
  app,
  consolePage,
  createCustomer,
  t,
}) => {
  const customer = await createCustomer({ invoiceDetails: INVOICE_DETAILS });
  const booking = await bookTransfer(customer);
  const agent = createConsoleSteps(consolePage);
  await app.open(customer);
  await createCheckoutSteps(page, t).openBooking(booking);
  await agent.signIn();
  await agent.openBooking(booking, booking.reference.toLowerCase());

  await agent.runAction('Assign driver', {
    'Driver’s first name': 'Marco',
    Plate: 'gh 482 kl',
  });
  await expect(
    page.getByText(/GH ?482 ?KL/).filter({ visible: true }),
  ).toBeVisible();

  await agent.runAction('Mark en route');
  await agent.runAction('Mark arrived');
  await agent.runAction('Start ride');
  await agent.getButton('Complete ride').click();
  await expect(agent.dialog).toContainText('To charge now€116.70');
  await agent.submitDialog();

  await expect(agent.getPanel('Agent activity')).toContainText(
    /Driver assigned.*agent@example\.com/,
  );
  await expect(
    page.getByText(/116 points/).filter({ visible: true }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Invoice \d{4}\/\d{6}/ }),
  ).toBeVisible();
  const download = consolePage.waitForEvent('download');
  await consolePage.getByRole('button', { name: /^Download XML/ }).click();
  expect((await download).suggestedFilename()).toMatch(/^IT\d{11}_\w{5}\.xml$/);
});

test('a rental goes from its handover to a charge for extra km', async ({
  page,
  app,
  consolePage,
  customer,
  t,
}) => {
  const booking = await bookRental(customer);
  const agent = createConsoleSteps(consolePage);
  await app.open(customer);
  await createCheckoutSteps(page, t).openBooking(booking);
  await agent.signIn();
  await agent.openBooking(booking, customer.email.toUpperCase());

  await agent.getButton('Hand over').click();
  await agent.fillDialog({ 'Odometer at handover': '12.000' });
  await agent.dialog.getByLabel('The contract is signed on paper').check();
  await expect(agent.dialog).toContainText('To hold on the card€500.00');
  await agent.submitDialog();

  await agent.getButton('Record return').click();
  await agent.fillDialog({
    'Odometer at return': String(12_000 + booking.includedKm + 120),
  });
  await expect(agent.dialog).toContainText('Extra km€30.00');
  await agent.submitDialog();

  await expect(agent.getPanel('Payment')).toContainText(
    /Extra km.*Charged€30\.00/,
  );
  await expect(
    page
      .getByText(/Extra (km|kilometres)/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  await expect(
    page.getByText('€30.00').filter({ visible: true }).first(),
  ).toBeVisible();
});

test('an agent reads a chat message and replies with text and a photo', async ({
  page,
  app,
  consolePage,
  createCustomer,
  t,
}) => {
  const customer = await createCustomer({ lastName: createLastName() });
  const chat = createChatDriver(page, t);
  const agent = createConsoleSteps(consolePage);
  await agent.signIn();
  await agent.followLinks('Chat');
  await app.open(customer);
  await chat.open();

  await chat.sendText('Where is the desk?');
  await agent.followLinks(`Giulia ${customer.lastName}`);
  await expect(chat.thread.getByText('Read')).toBeVisible();

  await consolePage
    .locator('input[type=file]')
    .setInputFiles('src/assets/vehicles/hatchback-blue.webp');
  await expect(
    consolePage.getByRole('img', { name: 'Attached photo' }),
  ).toBeVisible();
  await consolePage
    .getByRole('textbox', { name: 'Reply' })
    .fill('Next to platform 21 <b>');
  await consolePage.keyboard.press('Enter');

  await expect(chat.thread.getByText('Next to platform 21 <b>')).toBeVisible();
  await expect(
    chat.thread.getByRole('button', { name: 'Open photo' }),
  ).toBeVisible();
  await expect(consolePage.getByRole('log')).toContainText(
    /platform 21 <b>.*Read/,
  );
});

test('a rejected identity check reaches the customer with its reason', async ({
  page,
  app,
  consolePage,
  createCustomer,
  t,
}) => {
  const customer = await createCustomer({
    isVerified: false,
    lastName: createLastName(),
  });
  const agent = createConsoleSteps(consolePage);
  await submitIdentityPhotos(customer);
  await app.open(customer);
  await createChatDriver(page, t).open();
  await agent.signIn();
  await agent.followLinks('Identity', `Giulia ${customer.lastName}`);
  await expect(consolePage.getByRole('img', { name: 'Selfie' })).toBeVisible();

  await agent.runAction('Reject', {
    Reason: 'The back of the document is missing.',
  });

  await getButton(page, t('chat:cardActions.retryIdentity')).click();
  await expect(page.getByRole('heading', { name: 'Identity' })).toBeVisible();
  await expect(
    page
      .getByText('The back of the document is missing.')
      .filter({ visible: true }),
  ).toBeVisible();
});

test('a customer accepts the subscription quote of an agent', async ({
  page,
  app,
  consolePage,
  createCustomer,
  t,
}) => {
  const customer = await createCustomer({ lastName: createLastName() });
  const agent = createConsoleSteps(consolePage);
  await requestSubscription(customer);
  await app.open(customer);
  await createChatDriver(page, t).open();
  await agent.signIn();
  await agent.followLinks(
    'Requests',
    'Subscriptions',
    `Giulia ${customer.lastName}`,
  );

  await agent.runAction('Send quote', { 'Monthly fee': '599' });
  await expect(page.getByText('€599 a month for 12 months')).toBeVisible();
  await getButton(page, t('chat:cardActions.viewQuote')).click();
  await getButton(page, t('subscription:decision.accepted.action')).click();
  await getButton(page, t('subscription:decision.accepted.confirm')).click();

  await expect(agent.getPanel('Request')).toContainText('Accepted');
});

test('a customer books the group quote of an agent', async ({
  page,
  app,
  consolePage,
  createCustomer,
  t,
}) => {
  const customer = await createCustomer({ lastName: createLastName() });
  const checkout = createCheckoutSteps(page, t);
  const agent = createConsoleSteps(consolePage);
  await requestGroupQuote(customer);
  await app.open(customer);
  await createChatDriver(page, t).open();
  await agent.signIn();
  await agent.followLinks('Requests', `Giulia ${customer.lastName}`);

  await agent.runAction('Send quote', { 'Total price': '1.250' });
  await getButton(page, t('chat:cardActions.viewQuote')).click();
  await page.getByRole('button', { name: /^Continue.*€1,250/ }).click();
  await checkout.getConfirmButton().click();

  await expect(checkout.getConfirmationHeading()).toBeVisible();
  await expect(agent.getPanel('Request')).toContainText('Booked');
});
