import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test/app/renderApp';
import { buildRentalBooking } from '../../../../test/factories/booking';
import {
  buildContract,
  buildIssuedInvoice,
  buildReceipt,
} from '../../../../test/factories/documents';
import { NOW_MS } from '../../../../test/factories/time';
import { buildUser } from '../../../../test/factories/user';
import { BookingDocumentRows } from './BookingDocumentRows';

function renderRows({
  booking = buildRentalBooking(),
  contract = buildContract(),
  invoices = [],
} = {}) {
  return renderWithProviders(<BookingDocumentRows booking={booking} />, {
    user: buildUser(),
    snapshots: {
      subscribeToContract: contract,
      subscribeToBookingInvoices: invoices,
    },
  });
}

test('lists the contract, then the invoices in the order of their settlements', async () => {
  const creditNote = buildIssuedInvoice({
    id: 'credit-note',
    kind: 'credit_note',
    settlementIndex: 1,
    number: '2027/000002',
    totalCents: 7_200,
  });
  await renderRows({
    contract: buildContract({ signedAt: NOW_MS }),
    invoices: [creditNote, buildIssuedInvoice()],
  });

  await screen.findByText('Invoice 2027/000001');
  expect(
    screen.getAllByRole('button').map(row => row.props.accessibilityLabel),
  ).toEqual([
    'Contract, Signed',
    'Invoice 2027/000001, 11 Jan · €144.00',
    'Credit note 2027/000002, 11 Jan · €72.00',
  ]);
});

test('marks a receipt that waits for details', async () => {
  await renderRows({ invoices: [buildReceipt()] });

  expect(
    await screen.findByRole('button', {
      name: 'Receipt, 11 Jan · €144.00, Details needed',
    }),
  ).toBeOnTheScreen();
});

test('says when the invoice of an unpaid booking comes', async () => {
  await renderRows();

  expect(await screen.findByText('After payment')).toBeOnTheScreen();
});

test('shows nothing for a booking that was never confirmed', async () => {
  await renderRows({
    booking: buildRentalBooking({ status: 'pending_payment' }),
  });

  expect(screen.queryByText('Contract')).toBeNull();
});
