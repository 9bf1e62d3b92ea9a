import {
  fulfillOperation,
  fulfillUnavailable,
  interceptOperation,
  stallListeners,
} from '../e2e/support/interception';
import { createRentalSteps } from '../e2e/support/rentalSteps';
import { bookRental, expect, test } from './support';

test('home', async ({ page, app, t, captureScreen }) => {
  const rental = createRentalSteps(page, t);
  await app.open();
  await expect(page.getByText(t('home:fleet.title'))).toBeVisible();
  await captureScreen('home-guest');

  await rental.getField('returnAt').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('dates');

  await rental.selectReturnBeforePickup();
  await captureScreen('dates-error');

  await rental.confirmSheet();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen('home-error');
});

test('home on a first launch', async ({ page, app, t, captureScreen }) => {
  await stallListeners(page);
  await app.open();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('home-loading');

  await expect(page.getByText(t('common:loadFailed'))).toBeVisible({
    timeout: 20_000,
  });
  await captureScreen('home-load-failed');
});

test('home of a customer', async ({
  page,
  app,
  customer,
  t,
  captureScreen,
}) => {
  await bookRental(customer);
  await app.open(customer);
  await expect(page.getByText('Volkswagen Golf')).toBeVisible();
  await captureScreen('home-customer');

  await app.goOffline();
  await expect(page.getByText(t('common:offline.title'))).toBeVisible();
  await captureScreen('home-offline');
});

test('branches', async ({ page, app, t, captureScreen }) => {
  const rental = createRentalSteps(page, t);
  await app.open();
  await rental.getField('pickup').click();
  await expect(page.getByText(/\d km/).first()).toBeVisible();
  await captureScreen('branches');

  await page
    .getByRole('tab', { name: t('rental:branches.viewMode.map') })
    .click();
  await page.getByRole('button', { name: 'Bari Palese' }).click();
  await captureScreen('branches-map');

  await page.getByRole('button', { name: /^Milano ·/ }).click();
  await page.getByRole('button', { name: 'Milano Malpensa' }).click();
  await captureScreen('branches-map-city');

  await page.getByRole('textbox').fill('Aosta');
  await captureScreen('branches-no-match');

  await page.getByRole('button', { name: t('common:actions.back') }).click();
  await app.denyLocation();
  await rental.getField('return').click();
  await expect(
    page.getByText(t('rental:branches.locationDenied')),
  ).toBeVisible();
  await captureScreen('branches-return-location-denied');
});

test('results, compare and detail', async ({ page, app, t, captureScreen }) => {
  const rental = createRentalSteps(page, t);
  await app.open();
  await rental.getSearchButton().click();
  await expect(rental.getOffer('Fiat Panda')).toBeVisible();
  await captureScreen('results');

  await page.getByRole('button', { name: t('rental:filters.title') }).click();
  await captureScreen('filters');
  await page.getByRole('button', { name: t('common:actions.close') }).click();

  await page.getByRole('button', { name: t('rental:extras.title') }).click();
  await page.getByRole('switch').first().click();
  await captureScreen('extras');
  await rental.confirmSheet();

  for (const model of [
    'Volkswagen Golf',
    'Jeep Avenger',
    'Alfa Romeo Stelvio',
    'Toyota Yaris Cross',
  ]) {
    await rental.tickCompare(model);
  }
  await captureScreen('results-compare-limit');
  await expect(page.getByRole('status')).not.toBeInViewport({
    timeout: 10_000,
  });

  await page
    .getByRole('button', {
      name: t('rental:results.compareButton', { count: 3 }),
    })
    .click();
  await captureScreen('compare');

  await page
    .getByRole('button', {
      name: t('rental:compare.chooseVehicle', { model: 'Volkswagen Golf' }),
    })
    .click();
  await captureScreen('detail');

  await app.goOffline();
  await page
    .getByText(t('rental:detail.requirements'))
    .scrollIntoViewIfNeeded();
  await captureScreen('detail-offline');
});

test('results without cars', async ({ page, app, t, captureScreen }) => {
  const rental = createRentalSteps(page, t);
  const searchRoutes = [];
  await interceptOperation(page, 'searchRentals', route =>
    searchRoutes.push(route),
  );
  await app.open();
  await rental.getSearchButton().click();
  await expect.poll(() => searchRoutes.length).toBe(1);
  await captureScreen('results-loading');

  await fulfillUnavailable(searchRoutes[0]);
  await expect(page.getByText(t('common:loadFailed'))).toBeVisible();
  await captureScreen('results-error');

  await page.getByRole('button', { name: t('common:actions.retry') }).click();
  await expect.poll(() => searchRoutes.length).toBe(2);
  await fulfillOperation(searchRoutes[1], { vehicles: [], extras: [] });
  await expect(page.getByText(t('rental:results.soldOutTitle'))).toBeVisible();
  await captureScreen('results-sold-out');
});

test('results that need another choice', async ({
  page,
  app,
  t,
  captureScreen,
}) => {
  const rental = createRentalSteps(page, t);
  const chooseFilter = key =>
    page
      .getByRole('dialog')
      .getByRole('radio', { name: t(key) })
      .click();
  await app.open();
  await rental.getSearchButton().click();

  await page.getByRole('button', { name: t('rental:filters.title') }).click();
  await chooseFilter('common:vehicle.category.premium');
  await chooseFilter('common:vehicle.transmission.manual');
  await page.getByRole('button', { name: t('common:actions.close') }).click();
  await expect(
    page.getByText(t('rental:results.noMatchMessage')),
  ).toBeVisible();
  await captureScreen('results-no-match');

  await page
    .getByRole('button', { name: t('rental:results.changeDates') })
    .click();
  await page.getByRole('checkbox', { checked: true }).first().click();
  await rental.selectReturnBeforePickup();
  await rental.confirmSheet();
  await expect(
    page.getByText(t('rental:results.invalidDatesTitle')),
  ).toBeVisible();
  await captureScreen('results-invalid-dates');
});
