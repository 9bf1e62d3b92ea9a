import { expect } from '@playwright/test';

import { FAKE_FORM_COPY } from '../../fakes/payments/renderFakeForm';
import { getButton, getField, openProfile } from './accountSteps';
import { bookRental } from './bookRental';
import {
  cancelLateRental,
  createCheckoutSteps,
  getLateRentalOptions,
} from './checkoutSteps';

/** Steps of the saved card and document screens, in the phone's language. */
export function createBillingSteps(page, t, language = 'en') {
  const { getButtonStartingWith, getPaymentPage, openBooking } =
    createCheckoutSteps(page, t);
  const formCopy = FAKE_FORM_COPY[language];
  const getDocument = name => page.getByRole('region', { name });
  const getContract = () => getDocument(t('documents:contract.documentLabel'));

  async function openProfileRow(title) {
    await openProfile(page, t);
    await getButtonStartingWith(title).click();
  }

  return {
    getPaymentPage,
    getContract,
    openBooking,
    openRow: title => getButtonStartingWith(title).click(),
    getAcceptButton: () => getButton(page, t('documents:contract.accept')),
    getInvoice: kind =>
      getDocument(
        t('documents:invoice.documentLabel', {
          title: t(`documents:invoice.titles.${kind}`),
        }),
      ),
    openSavedCards: () => openProfileRow(t('profile:savedCards')),
    openInvoiceDetails: () => openProfileRow(t('profile:invoiceDetails.title')),

    /** A late cancellation is the shortest way to a settlement, and so to an invoice. */
    async openInvoicedBooking(customer) {
      const booking = await bookRental(customer, getLateRentalOptions());
      await openBooking(booking);
      await cancelLateRental(customer, booking);
      return booking;
    },

    async submitTestCard(cardName) {
      await getPaymentPage().getByText(formCopy.cards[cardName]).click();
      await getPaymentPage().getByRole('button').click();
    },
    getApproveButton: () =>
      getPaymentPage().getByRole('button', { name: formCopy.approve }),

    async scrollContractToEnd() {
      await expect(getContract().locator('canvas').first()).toBeVisible();
      await getContract().evaluate(region =>
        region.scrollTo(0, region.scrollHeight),
      );
    },

    async fillInvoiceDetails(values) {
      for (const [field, value] of Object.entries(values)) {
        await getField(page, t(`documents:details.fields.${field}`)).fill(
          value,
        );
      }
    },
  };
}

export const TYPED_INVOICE_DETAILS = {
  invoiceTaxCode: 'rssgli90a41f205b',
  street: 'Via Roma 12',
  postalCode: '20121',
  city: 'Milano',
  province: 'mi',
};
