import { screen, waitFor } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test/app/renderApp';
import { buildRentalBooking } from '../../../../test/factories/booking';
import {
  buildContract,
  buildInvoiceDetails,
} from '../../../../test/factories/documents';
import { NOW_MS } from '../../../../test/factories/time';
import { buildUser } from '../../../../test/factories/user';
import { BookingNextSteps } from './BookingNextSteps';

test.each([
  [
    'both steps to a new customer',
    null,
    null,
    ['Sign your contract', 'Add invoice details'],
  ],
  [
    'only the signature to a customer with details',
    null,
    buildInvoiceDetails(),
    ['Sign your contract'],
  ],
  [
    'only the details after the signature',
    NOW_MS,
    null,
    ['Add invoice details'],
  ],
])('offers %s', async (_case, signedAt, invoiceDetails, expectedTitles) => {
  await renderWithProviders(
    <BookingNextSteps booking={buildRentalBooking()} />,
    {
      user: buildUser({ invoiceDetails }),
      snapshots: { subscribeToContract: buildContract({ signedAt }) },
    },
  );

  const listTitles = () =>
    screen
      .getAllByRole('button')
      .map(row => row.props.accessibilityLabel.split(', ')[0]);
  await waitFor(() => expect(listTitles()).toEqual(expectedTitles));
});
