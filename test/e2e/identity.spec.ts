import { setIdentityOutcome } from '../../dev/fakes/identityService';
import { createEmailAddress, expect, listUserDocuments, test } from './support';
import {
  enterEmailedCode,
  enterPersonalDetails,
  getButton,
  requestCode,
  takeIdentityPhotos,
} from './support/accountSteps';
import { createCheckoutSteps } from './support/checkoutSteps';

async function sendPhotos(page, t) {
  await takeIdentityPhotos(page, t, ['document', 'selfie', 'licence']);
  await getButton(page, 'Send for review').click();
}

test('acceptance 4: Book opens Identity before Checkout for an unverified customer', async ({
  page,
  app,
  createCustomer,
  t,
}) => {
  const checkout = createCheckoutSteps(page, t);
  await app.open(await createCustomer({ isVerified: false }));

  await checkout.bookFromHome();

  await expect(page.getByRole('heading', { name: 'Identity' })).toBeVisible();
  await expect(
    page.getByText(/We'll keep your Volkswagen Golf selected/),
  ).toBeVisible();
  await expect(checkout.getConfirmButton()).toHaveCount(0);
});

test('a brand-new customer joins, is rejected, is verified and pays for a rental with a new card', async ({
  page,
  app,
  database,
  t,
}) => {
  const checkout = createCheckoutSteps(page, t);
  const email = createEmailAddress();
  await app.open();

  await checkout.bookFromHome();
  await requestCode(page, t, email);
  await enterEmailedCode(page, t, email);
  await enterPersonalDetails(page, t);

  const [{ id: userId }] = (
    await database.getCollection('users').where('email', '==', email).get()
  ).docs;
  await setIdentityOutcome(userId, 'reject');
  await sendPhotos(page, t);
  await expect(
    page.getByText('The photo of your document is blurred.'),
  ).toBeVisible();

  await setIdentityOutcome(userId, 'verify');
  await sendPhotos(page, t);
  await expect(checkout.getConfirmButton()).toHaveAccessibleName(
    'Confirm · €144',
  );

  await checkout.choosePaymentMethod('New card');
  await checkout.getConfirmButton().click();
  await checkout.getPaymentPage().getByRole('button', { name: /^Pay/ }).click();

  await expect(checkout.getConfirmationHeading()).toBeVisible();
});

test('a checkout is resumed from Home after a long review', async ({
  page,
  app,
  agent,
  createCustomer,
  database,
  t,
}) => {
  const checkout = createCheckoutSteps(page, t);
  const customer = await createCustomer({ isVerified: false });
  await setIdentityOutcome(customer.id, 'wait_for_agent');
  await app.open(customer);
  await checkout.bookFromHome();
  await sendPhotos(page, t);
  await getButton(page, 'Go to Home').click();

  const [{ id: checkId }] = await listUserDocuments(
    database,
    'identityChecks',
    customer,
  );
  await agent.callApi('decideIdentityCheck', {
    checkId,
    decision: {
      status: 'verified',
      licence: { number: 'MI7654321B', expiryDate: '2040-05-20' },
    },
  });
  await getButton(page, t('checkout:resume.action')).click();

  await expect(checkout.getConfirmButton()).toHaveAccessibleName(
    'Confirm · €144',
  );
});
