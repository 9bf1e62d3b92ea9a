import { ApiError, parseRomeTime } from '@corsia/domain';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { rentalSearchActions } from '@/store/rentalSearch.slice';

import { renderWithProviders } from '../../../../test/app/renderApp';
import { RENTAL_CATALOGUE } from '../../../../test/app/rentalFixtures';
import { RentalSearchForm } from './RentalSearchForm';

function renderForm(draft = {}) {
  return renderWithProviders(<RentalSearchForm />, {
    ...RENTAL_CATALOGUE,
    actions: [rentalSearchActions.updateDraft(draft)],
  });
}

test.each([
  ['2027-01-14 10:00', '2027-01-14 09:00', 'Return must be later than pickup.'],
  [
    '2027-01-11 10:30',
    '2027-01-14 10:00',
    'Pickup must be at least 2 hours from now.',
  ],
  ['2027-01-14 10:00', '2027-02-13 10:30', 'A rental can last up to 30 days.'],
  [
    '2027-01-14 23:00',
    '2027-01-17 10:00',
    'Milano Centrale is open 07:00–22:00.',
  ],
])(
  'blocks the search from %s until %s with "%s"',
  async (pickupTime, returnTime, expectedMessage) => {
    await renderForm({
      period: {
        pickupAt: parseRomeTime(pickupTime),
        returnAt: parseRomeTime(returnTime),
      },
    });

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByRole('button', { name: 'Search cars' })).toBeDisabled();
  },
);

test('blocks the search while offline', async () => {
  const { device } = await renderForm();

  act(() => device.network.setOnline(false));

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Search cars' })).toBeDisabled();
});

test('names the one-way fee beside a different return branch', async () => {
  await renderForm({ returnBranchId: 'roma-fiumicino' });

  expect(
    screen.getByLabelText('Return, Roma Fiumicino, One-way fee €50'),
  ).toBeOnTheScreen();
});

test('applies the day and time chosen in the sheet on Done', async () => {
  await renderForm();

  fireEvent.press(screen.getByText('Until'));
  fireEvent.press(screen.getByLabelText('Wednesday 20 January 2027'));
  fireEvent.press(
    within(screen.getByLabelText('Return · Wed 20 Jan')).getByText('18:30'),
  );
  fireEvent.press(screen.getByText('Done'));

  expect(
    await screen.findByLabelText('Until, Wed 20 Jan, 18:30'),
  ).toBeOnTheScreen();
});

test('keeps the dates when the sheet is closed without Done', async () => {
  await renderForm();

  fireEvent.press(screen.getByText('Until'));
  fireEvent.press(screen.getByLabelText('Wednesday 20 January 2027'));
  fireEvent.press(screen.getByLabelText('Close'));

  expect(
    await screen.findByLabelText('Until, Sun 17 Jan, 10:00'),
  ).toBeOnTheScreen();
});

test('offers Retry when the branches fail to load', async () => {
  const { services } = await renderWithProviders(<RentalSearchForm />);

  act(() =>
    services.failSubscription(
      'subscribeToBranches',
      new ApiError('server_unreachable', 'timeout'),
    ),
  );

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
