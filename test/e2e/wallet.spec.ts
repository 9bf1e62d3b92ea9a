import { expect, test } from './support';
import { getButton } from './support/accountSteps';
import { createBillingSteps } from './support/billingSteps';

test('a card that passes 3-D Secure is saved as the default', async ({
  page,
  app,
  createCustomer,
  t,
}) => {
  const billing = createBillingSteps(page, t);
  await app.open(await createCustomer({ hasSavedCard: false }));
  await billing.openSavedCards();

  await getButton(page, 'Add a card').click();
  await billing.submitTestCard('challenged');
  await billing.getApproveButton().click();

  await expect(
    getButton(page, 'Mastercard •••• 3220, Valid until 08/39, Default'),
  ).toBeVisible();
  await expect(
    page.getByRole('heading', { name: 'Secure payment' }),
  ).toBeHidden();
});

test('a deleted card leaves the list', async ({ page, app, customer, t }) => {
  const billing = createBillingSteps(page, t);
  await app.open(customer);
  await billing.openSavedCards();

  await billing.openRow('Visa');
  await getButton(page, 'Delete card').click();
  await expect(page.getByText('Delete this card?')).toBeVisible();
  await getButton(page, 'Delete card').click();

  await expect(page.getByText('No saved cards yet')).toBeVisible();
});
