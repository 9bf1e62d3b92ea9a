import { getButton } from '../e2e/support/accountSteps';
import { createChatDriver } from '../e2e/support/chat';
import { createCheckoutSteps } from '../e2e/support/checkoutSteps';
import {
  createClubSteps,
  quoteSubscription,
  requestSubscription,
} from '../e2e/support/clubSteps';
import { stallListeners } from '../e2e/support/interception';
import { expect, test } from './support';

test('form', async ({ page, app, createCustomer, t, captureScreen }) => {
  const club = createClubSteps(page, t);
  await app.open(await createCustomer({ pointsBalance: 1_240 }));
  await club.openSubscriptionForm();
  await expect(page.getByText(/1.240/)).toBeVisible();
  await captureScreen('form');

  await createCheckoutSteps(page, t)
    .getButtonStartingWith(t('subscription:form.start'))
    .click();
  await captureScreen('start-month');
  await page.getByRole('dialog').getByRole('radio').nth(1).click();

  await app.goOffline();
  await getButton(page, t('subscription:form.submit')).scrollIntoViewIfNeeded();
  await captureScreen('offline');

  await app.goOnline();
  await club.requestQuote();
  await expect(page.getByText(t('subscription:submitted.title'))).toBeVisible();
  await page
    .getByText(t('subscription:included.note'))
    .scrollIntoViewIfNeeded();
  await captureScreen('submitted');
});

test('requests', async ({ page, app, agent, customer, t, captureScreen }) => {
  await requestSubscription(customer, { category: 'premium', months: 24 });
  await quoteSubscription(agent, await requestSubscription(customer), 59_900);
  await app.open(customer);
  await createClubSteps(page, t).openSubscriptionForm();
  await createCheckoutSteps(page, t)
    .getButtonStartingWith(t('subscription:requests.title'))
    .click();
  await captureScreen('quoted');

  await getButton(page, t('subscription:decision.accepted.action')).click();
  await captureScreen('accept');
  await getButton(page, t('subscription:decision.cancel')).click();

  await getButton(page, t('subscription:decision.declined.action')).click();
  await captureScreen('decline');
  await getButton(page, t('subscription:decision.cancel')).click();

  await getButton(page, t('subscription:decision.accepted.action')).click();
  await getButton(page, t('subscription:decision.accepted.confirm')).click();
  await expect(
    page.getByText(t('subscription:nextStep.accepted')),
  ).toBeVisible();
  await captureScreen('accepted');
});

test('requests: loading, unreachable, then empty', async ({
  page,
  app,
  agent,
  customer,
  database,
  t,
  captureScreen,
}) => {
  const request = await requestSubscription(customer);
  await quoteSubscription(agent, request, 59_900);
  await database.getReference('subscriptionRequests', request.id).delete();
  await app.open(customer);
  await createChatDriver(page, t).open();
  const viewButton = getButton(page, t('chat:cardActions.viewQuote'));
  await expect(viewButton).toBeVisible();

  await stallListeners(page);
  await viewButton.click();
  await captureScreen('requests-loading');

  await expect(
    page.getByRole('heading', { name: t('common:loadFailed') }),
  ).toBeVisible();
  await captureScreen('requests-error');

  await page.unrouteAll();
  await app.restart();
  await createChatDriver(page, t).open();
  await viewButton.click();
  await expect(
    page.getByText(t('subscription:requests.empty.title')),
  ).toBeVisible();
  await captureScreen('requests-empty');
});
