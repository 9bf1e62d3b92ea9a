import { expect, expectAccessible, test } from './support';
import { recordOperations } from './support/checkoutSteps';
import { createRentalSteps } from './support/rentalSteps';

test('acceptance 3: a return before the pickup shows a field error and disables Search', async ({
  page,
  app,
  t,
}) => {
  const rental = createRentalSteps(page, t);
  await app.open();

  await rental.getField('returnAt').click();
  await rental.selectReturnBeforePickup();
  await expectAccessible(page);
  await rental.confirmSheet();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('alert')).toHaveText(
    'Return must be later than pickup.',
  );
  await expect(rental.getSearchButton()).toBeDisabled();
});

test('a guest compares cars and adds an extra with one server call', async ({
  page,
  app,
  t,
}) => {
  const rental = createRentalSteps(page, t);
  const operations = recordOperations(page);
  await app.open();

  await rental.getSearchButton().click();
  await rental.tickCompare('Volkswagen Golf');
  await rental.tickCompare('Jeep Avenger');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Compare 2 cars' }).click();
  await page.getByRole('button', { name: 'Choose Volkswagen Golf' }).click();
  await page.getByRole('switch', { name: 'Child seat' }).click();

  await expect(page.getByText('€174.00')).toBeVisible();
  expect(operations.filter(name => name === 'searchRentals')).toHaveLength(1);
});

test('a one-way search survives a restart and has the fee in its totals', async ({
  page,
  app,
  t,
}) => {
  const rental = createRentalSteps(page, t);
  await app.open();
  await rental.getField('return').click();
  await page.getByRole('textbox', { name: 'Search branches' }).fill('florence');
  await expectAccessible(page);
  await page
    .getByRole('button', { name: 'Firenze Santa Maria Novella' })
    .click();
  await expect(rental.getField('return')).toContainText('Firenze');

  await app.restart();
  await rental.getSearchButton().click();

  await expect(rental.getOffer('Volkswagen Golf')).toContainText('€194');
});
