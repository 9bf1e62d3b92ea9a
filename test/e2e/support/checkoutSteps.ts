import { HOUR_MS } from '@corsia/domain';

import { createRentalSteps } from './rentalSteps';

/** Steps of checkout and of the booking screens, in the phone's language. */
export function createCheckoutSteps(page, t) {
  const rental = createRentalSteps(page, t);
  const getButtonStartingWith = text =>
    page.getByRole('button', { name: new RegExp(`^${text}`) });
  const getConfirmButton = () =>
    getButtonStartingWith(t('checkout:confirm', { price: '' }));
  const openBookingsTab = () =>
    page.getByRole('tab', { name: t('common:tabs.bookings') }).click();

  return {
    getButtonStartingWith,
    getConfirmButton,
    openBookingsTab,
    getPaymentPage: () => page.frameLocator('iframe'),
    getConfirmationHeading: () =>
      page.getByRole('heading', { name: t('checkout:confirmation.title') }),
    choosePaymentMethod: name => page.getByRole('radio', { name }).click(),

    /** Three taps from Home: Search, the car and Book. */
    bookFromHome: async (model = 'Volkswagen Golf') => {
      await rental.getSearchButton().click();
      await rental.getOffer(model).click();
      await page
        .getByRole('button', { name: t('rental:detail.book'), exact: true })
        .click();
    },

    openBooking: async ({ reference }) => {
      await openBookingsTab();
      await page.getByRole('button', { name: new RegExp(reference) }).click();
    },
  };
}

/** Inside the period in which cancelling has a fee, at a branch that never closes. */
export function getLateRentalOptions() {
  return { branchId: 'milano-malpensa', pickupAt: Date.now() + 10 * HOUR_MS };
}

/** Cancels a rental booked with `getLateRentalOptions`, for half of its total. */
export function cancelLateRental(customer, booking) {
  return customer.callApi('submitCancellation', {
    bookingId: booking.id,
    expectedFeeCents: booking.totalCents / 2,
  });
}

/** Returns the names of the operations that the app calls from now on, in order. */
export function recordOperations(page) {
  const operations = [];
  page.on('request', request => {
    if (request.method() === 'POST' && request.url().endsWith('Api')) {
      operations.push(request.postDataJSON().data.operation);
    }
  });
  return operations;
}
