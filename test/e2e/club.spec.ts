import { bookRental, expect, listUserDocuments, test } from './support';
import { getButton, getField } from './support/accountSteps';
import { bookTransfer } from './support/bookTransfer';
import { createCheckoutSteps } from './support/checkoutSteps';
import {
  completeRental,
  completeRide,
  createClubSteps,
} from './support/clubSteps';

test('acceptance 9: completing a €120 booking adds 120 points and a trip entry', async ({
  page,
  app,
  agent,
  customer,
  t,
}) => {
  const booking = await bookRental(customer, {
    vehicleId: 'alfa-romeo-giulia',
    dayCount: 1,
  });
  await app.open(customer);
  await createClubSteps(page, t).openClub();
  await expect(page.getByText('No points yet')).toBeVisible();

  await completeRental(agent, booking);

  await expect(page.getByText('120points · worth €1.20')).toBeVisible();
  await expect(
    page.getByText(`TripToday · ${booking.reference}+120`),
  ).toBeVisible();
});

test('a redeemed reward is a voucher that pays for part of a booking', async ({
  page,
  app,
  createCustomer,
  t,
}) => {
  const club = createClubSteps(page, t);
  const checkout = createCheckoutSteps(page, t);
  await app.open(
    await createCustomer({ pointsBalance: 950, lifetimePoints: 950 }),
  );

  await club.openClub();
  await club.getRedeemButton().click();
  await club.confirmRedemption();
  await expect(page.getByText('50points · worth €0.50')).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await checkout.bookFromHome();
  await checkout.getButtonStartingWith('Add a referral or reward code').click();
  await checkout.getButtonStartingWith('€10 off').click();
  await getButton(page, 'Confirm · €134').click();

  await expect(checkout.getConfirmationHeading()).toBeVisible();
});

test("a shared code earns the inviter 1,000 points when the friend's trip completes", async ({
  page,
  app,
  agent,
  customer: inviter,
  createCustomer,
  database,
  t,
}) => {
  const club = createClubSteps(page, t);
  const checkout = createCheckoutSteps(page, t);
  const invitee = await createCustomer({ firstName: 'Luca' });
  await app.open(inviter);
  await club.openClub();
  await getButton(page, 'Share').click();
  const invitation = await page
    .getByRole('dialog', { name: 'Share' })
    .innerText();

  await app.open(invitee);
  await checkout.bookFromHome();
  await checkout.getButtonStartingWith('Add a referral or reward code').click();
  await getField(page, 'Referral or reward code').fill(
    invitation.match(/my code (\w+)/)[1],
  );
  await getButton(page, 'Apply').click();
  await getButton(page, 'Confirm · €134').click();
  await expect(checkout.getConfirmationHeading()).toBeVisible();
  const [booking] = await listUserDocuments(database, 'bookings', invitee);
  await completeRental(agent, booking);

  await app.open(inviter);
  await club.openClub();
  await expect(
    page.getByText("A friend's first tripToday+1,000"),
  ).toBeVisible();
});

test('Book again confirms a rental in 3 taps from Home', async ({
  page,
  app,
  agent,
  customer,
  t,
}) => {
  const checkout = createCheckoutSteps(page, t);
  await completeRental(
    agent,
    await bookRental(customer, { extraIds: ['child-seat'] }),
  );
  await app.open(customer);

  await checkout
    .getButtonStartingWith('Volkswagen Golf, Milano Centrale')
    .click();
  await getButton(page, 'Continue · €174').click();
  await checkout.getConfirmButton().click();

  await expect(checkout.getConfirmationHeading()).toBeVisible();
});

test('Book again confirms a transfer in 3 taps from Home', async ({
  page,
  app,
  agent,
  customer,
  t,
}) => {
  const checkout = createCheckoutSteps(page, t);
  await completeRide(agent, await bookTransfer(customer));
  await app.open(customer);

  await checkout.getButtonStartingWith('Milano Malpensa').click();
  await getButton(page, 'Continue · €116.70').click();
  await checkout.getConfirmButton().click();

  await expect(checkout.getConfirmationHeading()).toBeVisible();
});
