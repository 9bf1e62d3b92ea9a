import {
  createCheckoutSteps,
  getLateRentalOptions,
} from '../e2e/support/checkoutSteps';
import { stallListeners } from '../e2e/support/interception';
import { bookRental, expect, test } from './support';

test('no bookings', async ({ page, app, customer, t, captureScreen }) => {
  const { openBookingsTab } = createCheckoutSteps(page, t);

  await app.open();
  await openBookingsTab();
  await captureScreen('guest');

  await app.open(customer);
  await openBookingsTab();
  await expect(
    page.getByText(t('bookings:list.empty.any.message')),
  ).toBeVisible();
  await captureScreen('empty');
});

test('an unreachable server', async ({
  page,
  app,
  customer,
  t,
  captureScreen,
}) => {
  await stallListeners(page);
  await app.open(customer);
  await createCheckoutSteps(page, t).openBookingsTab();
  await captureScreen('loading');

  await expect(
    page.getByRole('button', { name: t('common:actions.retry') }),
  ).toBeVisible({ timeout: 20_000 });
  await captureScreen('error');
});

test('upcoming rentals', async ({ page, app, customer, t, captureScreen }) => {
  const checkout = createCheckoutSteps(page, t);
  const lateBooking = await bookRental(customer, getLateRentalOptions());
  await bookRental(customer, {
    vehicleId: 'jeep-avenger',
    extraIds: ['child-seat'],
  });
  await app.open(customer);

  await expect(page.getByText(t('bookings:nextTrip.view'))).toBeVisible();
  await captureScreen('next-trip');

  await checkout.openBookingsTab();
  await expect(page.getByText('Jeep Avenger')).toBeVisible();
  await captureScreen('upcoming');

  await checkout.openBooking(lateBooking);
  await captureScreen('rental');

  await checkout.getButtonStartingWith(t('bookings:cancellation.open')).click();
  await captureScreen('cancellation');

  await checkout
    .getButtonStartingWith(
      t('bookings:cancellation.confirmWithFee', { amount: '' }),
    )
    .click();
  await expect(
    page.getByText(t('bookings:paymentStatus.partially_refunded')),
  ).toBeVisible();
  await page.getByText(t('bookings:timeline.title')).scrollIntoViewIfNeeded();
  await captureScreen('cancelled');

  await page.getByRole('button', { name: t('common:actions.back') }).click();
  await page.getByRole('tab', { name: t('bookings:list.past') }).click();
  await expect(page.getByText(lateBooking.reference)).toBeVisible();
  await captureScreen('past');
});
