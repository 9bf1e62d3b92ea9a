import { bookRental, expect, test } from './support';
import {
  createCheckoutSteps,
  getLateRentalOptions,
} from './support/checkoutSteps';

test('acceptance 1: a new customer sees "No trips yet" with Start booking', async ({
  page,
  app,
  createCustomer,
  t,
}) => {
  await app.open(
    await createCustomer({ isVerified: false, hasSavedCard: false }),
  );

  await createCheckoutSteps(page, t).openBookingsTab();

  await expect(page.getByText('No trips yet')).toBeVisible();
  await page.getByRole('button', { name: 'Start booking' }).click();
  await expect(page.getByRole('button', { name: 'Search cars' })).toBeVisible();
});

test('acceptance 8: cancelling 10 hours before pickup shows the 50% fee and refunds the rest', async ({
  page,
  app,
  customer,
  database,
  t,
}) => {
  const checkout = createCheckoutSteps(page, t);
  const booking = await bookRental(customer, getLateRentalOptions());
  const readPaymentStatus = async () =>
    (await database.getReference('bookings', booking.id).get()).data()
      .paymentStatus;
  await app.open(customer);

  await checkout.openBooking(booking);
  await checkout.getButtonStartingWith('Cancel booking').click();
  await expect(page.getByText('Cancellation fee, 50%')).toBeVisible();
  await page.getByRole('button', { name: 'Cancel and pay €72.00' }).click();

  await expect(page.getByText(/Partly refunded/)).toBeVisible();
  await expect.poll(readPaymentStatus).toBe('partially_refunded');
});
