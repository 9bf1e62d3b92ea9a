import { TEST_LOGINS } from '../../dev/seed/logins';
import { expect, test } from './support';

test.use({ viewport: { width: 1440, height: 900 } });

test('the control panel signs the app in to a test login', async ({ page }) => {
  await page.goto('/');

  await page
    .getByRole('button', {
      name: `Sign in as ${TEST_LOGINS.verifiedCustomer.firstName}`,
    })
    .click();

  await expect(page.getByText('Signed in', { exact: true })).toBeVisible();
});

test('a switch of the control panel reaches the phone', async ({ page }) => {
  await page.goto('/');
  const phone = page.frameLocator('iframe[title="Corsia app"]');

  await page.getByRole('switch', { name: 'Deny location' }).check();
  await phone.getByRole('button', { name: /^Pickup,/ }).click();

  await expect(phone.getByText(/Location is off/)).toBeVisible();
});
