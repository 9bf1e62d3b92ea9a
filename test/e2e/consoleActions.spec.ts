import { getTimeInDays } from '../../dev/seed/getTimeInDays';
import { bookRental, expect, test } from './support';
import { bookAirportPickup, bookTransfer } from './support/bookTransfer';
import {
  cancelLateRental,
  getLateRentalOptions,
} from './support/checkoutSteps';
import { createConsoleSteps } from './support/consoleSteps';
import { fulfillUnavailable, interceptOperation } from './support/interception';

test('a no-show is charged in full', async ({
  consolePage,
  customer,
  database,
}) => {
  const booking = await bookTransfer(customer);
  await database
    .getReference('bookings', booking.id)
    .update({ pickupAt: new Date(0) });
  const steps = createConsoleSteps(consolePage);
  await steps.signIn();
  await steps.openBooking(booking);

  await steps.runAction('Record no-show');

  await expect(steps.getPanel('Payment').getByRole('listitem')).toHaveText(
    /No-show fee.*Charged€116\.70/,
  );
});

test('a flight’s arrival is typed in Italy time on the 24-hour clock', async ({
  consolePage,
  customer,
}) => {
  const booking = await bookAirportPickup(customer, getTimeInDays(3, '18:00'));
  const steps = createConsoleSteps(consolePage);
  await steps.signIn();
  await steps.openBooking(booking);

  await steps.runAction('Update flight', { 'Arrival, Italy time': '18.40' });

  await expect(steps.getPanel('Chauffeur')).toContainText(
    '18:55 · Milano Malpensa',
  );
});

test('a refund whose reply is lost cannot be repeated from its form', async ({
  consolePage,
  customer,
}) => {
  const booking = await bookRental(customer, getLateRentalOptions());
  await cancelLateRental(customer, booking);
  await interceptOperation(consolePage, 'refundCharge', async route => {
    await route.fetch();
    await fulfillUnavailable(route);
  });
  const steps = createConsoleSteps(consolePage);
  await steps.signIn();
  await steps.openBooking(booking);

  await steps.getButton('Refund').click();
  await steps.fillDialog({ Amount: '10' });
  await consolePage.keyboard.press('Enter');

  await expect(steps.dialog.getByRole('alert')).toContainText(
    'your action may have gone through',
  );
  await expect(
    steps.dialog.getByRole('button', { disabled: false }),
  ).toHaveText(['Close']);
});
