import { createRentalSteps } from '../e2e/support/rentalSteps';
import { bookRental, expect, test } from './support';

/** Answers each `searchRentals` call with `handleRoute` instead of the server. */
function interceptSearch(page, handleRoute) {
  return page.route('**/publicApi', route =>
    route.request().postData()?.includes('searchRentals')
      ? handleRoute(route)
      : route.fallback(),
  );
}

function fulfillCallable(route, json) {
  return route.fulfill({
    json,
    headers: { 'access-control-allow-origin': '*' },
  });
}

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
  await interceptSearch(page, route => searchRoutes.push(route));
  await app.open();
  await rental.getSearchButton().click();
  await expect.poll(() => searchRoutes.length).toBe(1);
  await captureScreen('results-loading');

  await fulfillCallable(searchRoutes[0], { error: { status: 'UNAVAILABLE' } });
  await expect(page.getByText(t('common:loadFailed'))).toBeVisible();
  await captureScreen('results-error');

  await page.getByRole('button', { name: t('common:actions.retry') }).click();
  await expect.poll(() => searchRoutes.length).toBe(2);
  await fulfillCallable(searchRoutes[1], {
    result: { result: { vehicles: [], extras: [] }, serverTimeMs: Date.now() },
  });
  await expect(page.getByText(t('rental:results.soldOutTitle'))).toBeVisible();
  await captureScreen('results-sold-out');
});
