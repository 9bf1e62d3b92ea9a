import { FAKE_DRIVER } from '../../dev/fakes/fakeDriver';
import { CONSOLE_ORIGIN } from '../../dev/stack/addresses';
import { bookRental, expect, expectAccessible, test } from './support';
import { TYPED_INVOICE_DETAILS } from './support/billingSteps';
import { bookTransfer } from './support/bookTransfer';
import {
  cancelLateRental,
  getLateRentalOptions,
} from './support/checkoutSteps';
import {
  createConsoleSteps,
  createLastName,
  submitIdentityPhotos,
} from './support/consoleSteps';

test('a customer who signs in sees no data', async ({
  consolePage,
  customer,
}) => {
  const booking = await bookRental(customer);
  await consolePage.goto(`${CONSOLE_ORIGIN}/bookings/${booking.id}`);

  await createConsoleSteps(consolePage).signIn(customer.email);

  await expect(consolePage.getByRole('heading')).toHaveText(
    'This account has no access',
  );
  await expect(consolePage.getByRole('link')).toHaveCount(0);
  await expect(consolePage.getByText(booking.reference)).toHaveCount(0);
});

test('an agent finds a booking and assigns a driver with the keyboard alone', async ({
  consolePage,
  customer,
}) => {
  const { reference } = await bookTransfer(customer);
  const { keyboard } = consolePage;
  const steps = createConsoleSteps(consolePage);
  async function activateByTabbing(target) {
    await target.waitFor();
    await expect(async () => {
      await keyboard.press('Tab');
      await expect(target).toBeFocused({ timeout: 50 });
    }).toPass({ intervals: [0] });
    await keyboard.press('Enter');
  }
  await steps.signIn();

  await keyboard.press('Control+k');
  await keyboard.type(`${reference}\n`);
  await consolePage
    .getByRole('heading', { name: `Results for “${reference}”` })
    .waitFor();
  await activateByTabbing(consolePage.getByRole('link', { name: reference }));
  await activateByTabbing(steps.getButton('Assign driver'));
  await keyboard.type('Marco');
  await keyboard.press('Tab');
  await keyboard.type('GH482KL\n');

  await expect(steps.getPanel('Chauffeur')).toContainText('Marco · GH482KL');
  await expect(steps.getButton('Change driver')).toBeFocused();
});

test('the second agent on a booking is told that it has changed, and keeps what they typed', async ({
  consolePage,
  agent,
  customer,
}) => {
  const booking = await bookTransfer(customer);
  const steps = createConsoleSteps(consolePage);
  await steps.signIn();
  await steps.openBooking(booking);
  await steps.getButton('Assign driver').click();
  await steps.fillDialog({ 'Driver’s first name': 'Luca', Plate: 'ZZ999ZZ' });

  await agent.callApi('assignDriver', {
    bookingId: booking.id,
    expectedRevision: booking.revision,
    ...FAKE_DRIVER,
  });

  await expect(steps.dialog.getByRole('alert')).toContainText(
    'This booking has changed',
  );
  await expect(
    steps.dialog.getByRole('button', { name: 'Assign driver' }),
  ).toBeDisabled();
  await expectAccessible(consolePage);
  await steps.getButton('Update form').click();
  await steps.submitDialog();
  await expect(steps.getPanel('Chauffeur')).toContainText('Luca · ZZ999ZZ');
});

test('an agent issues a waiting invoice and refunds part of it', async ({
  consolePage,
  customer,
}) => {
  const booking = await bookRental(customer, getLateRentalOptions());
  await cancelLateRental(customer, booking);
  const { invoiceTaxCode, street, postalCode, city, province } =
    TYPED_INVOICE_DETAILS;
  const steps = createConsoleSteps(consolePage);
  await steps.signIn();

  await steps.followLinks('Invoices', 'Waiting for details');
  await consolePage
    .getByRole('row', { name: booking.reference })
    .getByRole('button', { name: 'Add details' })
    .click();
  await steps.fillDialog({
    'Tax code': invoiceTaxCode,
    'Street and number': street,
    Postcode: postalCode,
    City: city,
    Province: province,
  });
  await steps.submitDialog();
  await steps.followLinks('Issued', booking.reference);
  await steps.runAction('Refund', { Amount: '10,5' });

  await expect(steps.getPanel('Documents')).toContainText(
    /Invoice \d{4}\/\d{6}.*Credit note \d{4}\/\d{6}€10\.50/,
  );
});

test('an approval records the licence', async ({
  consolePage,
  createCustomer,
}) => {
  const customer = await createCustomer({
    isVerified: false,
    lastName: createLastName(),
  });
  await submitIdentityPhotos(customer);
  const steps = createConsoleSteps(consolePage);
  await steps.signIn();
  await steps.followLinks('Identity', `Giulia ${customer.lastName}`);

  await steps.runAction('Approve', {
    'Licence number': 'mi7654321b',
    'Valid until': '20.5.2040',
  });

  await expect(steps.getPanel('Customer')).toContainText(
    'MI7654321B · until 20 May 2040',
  );
});

test('an agent adds a vehicle and removes it again', async ({
  consolePage,
}) => {
  const model = `Lancia ${createLastName()}`;
  const row = consolePage.getByRole('row', { name: model });
  const steps = createConsoleSteps(consolePage);
  await steps.signIn();
  await steps.followLinks('Catalogue', 'Vehicles');

  await steps.runAction('Add vehicle', {
    Model: model,
    'Price per day': '42,5',
    'Km per day': '200',
    Deposit: '1.000',
  });
  await expect(row).toContainText('€1,000.00€42.50');

  await steps.runAction(`Remove ${model}`);
  await expect(row).toBeHidden();
});

test('Escape asks before it discards what was typed', async ({
  consolePage,
}) => {
  const steps = createConsoleSteps(consolePage);
  await steps.signIn();
  await steps.followLinks('Catalogue');
  await steps.getButton('Add branch').click();
  await steps.fillDialog({ Name: 'Verona Porta Nuova' });

  await consolePage.keyboard.press('Escape');

  await expect(steps.dialog.getByRole('alert')).toContainText(
    'Discard what you typed?',
  );
  await expect(steps.dialog.getByLabel('Name')).toHaveValue(
    'Verona Porta Nuova',
  );
});

test('an agent changes the units of a branch', async ({ consolePage }) => {
  const steps = createConsoleSteps(consolePage);
  await steps.signIn();
  await steps.followLinks('Catalogue', 'Units', 'Catania Fontanarossa');
  await steps.getPanel('Catania Fontanarossa').waitFor();

  await steps.runAction('Fiat Panda', { Units: '7' });

  await expect(consolePage.getByText('Catalogue updated')).toBeVisible();
  await expect(
    consolePage
      .getByRole('row', { name: 'Fiat Panda' })
      .getByRole('cell')
      .last(),
  ).toHaveText('7');
});
