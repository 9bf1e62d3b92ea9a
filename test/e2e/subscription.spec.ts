import { expect, listUserDocuments, test } from './support';
import {
  enterEmailedCode,
  getButton,
  requestCode,
} from './support/accountSteps';
import { createChatDriver } from './support/chat';
import {
  createClubSteps,
  quoteSubscription,
  requestSubscription,
} from './support/clubSteps';

test('acceptance 11: 24 months lowers the fee, and Request quote stores a request', async ({
  page,
  app,
  customer,
  database,
  t,
}) => {
  const club = createClubSteps(page, t);
  await app.open(customer);
  await club.openSubscriptionForm();
  await expect(page.getByText('€612')).toBeVisible();

  await club.dragSliderToEnd();
  await expect(page.getByText('€536')).toBeVisible();
  await club.requestQuote();

  await expect(page.getByText("We'll reply in chat")).toBeVisible();
  expect(
    await listUserDocuments(database, 'subscriptionRequests', customer),
  ).toMatchObject([
    { status: 'requested', months: 24, monthlyFeeCents: 53_600 },
  ]);
});

test('a guest signs in at Request quote and keeps the form', async ({
  page,
  app,
  customer,
  database,
  t,
}) => {
  const club = createClubSteps(page, t);
  await app.open();
  await club.openSubscriptionForm();
  await page.getByRole('radio', { name: 'SUV' }).click();

  await club.requestQuote();
  await requestCode(page, t, customer.email);
  await enterEmailedCode(page, t, customer.email);
  await expect(page.getByText('Where to, Giulia?')).toBeVisible();
  await club.requestQuote();

  await expect(page.getByText("We'll reply in chat")).toBeVisible();
  expect(
    await listUserDocuments(database, 'subscriptionRequests', customer),
  ).toMatchObject([{ category: 'suv' }]);
});

test("an agent's quote arrives in chat and is accepted", async ({
  page,
  app,
  agent,
  customer,
  t,
}) => {
  await quoteSubscription(agent, await requestSubscription(customer), 59_900);
  await app.open(customer);

  await createChatDriver(page, t).open();
  await page
    .getByRole('button', { name: t('chat:cardActions.viewQuote') })
    .click();
  await getButton(page, 'Accept').click();
  await getButton(page, 'Accept quote').click();

  await expect(page.getByText('Accepted', { exact: true })).toBeVisible();
});
