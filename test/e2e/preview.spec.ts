import { TEST_LOGINS } from '../../dev/seed/logins';
import { expect, test } from './support';

test('the control panel signs the app in to a test login', async ({ page }) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  await page.goto('/');

  await page
    .getByRole('button', {
      name: `Sign in as ${TEST_LOGINS.verifiedCustomer.firstName}`,
    })
    .click();

  await expect(page.getByText('Signed in', { exact: true })).toBeVisible();
});
