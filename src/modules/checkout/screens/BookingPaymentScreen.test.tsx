import { MINUTE_MS } from '@corsia/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import Modal from 'react-native-modal';

import { renderApp } from '../../../../test/app/renderApp';
import { buildRentalBooking } from '../../../../test/factories/booking';
import { NOW_MS } from '../../../../test/factories/time';
import { buildUser } from '../../../../test/factories/user';

// A test ends the dismissal itself, by calling `onDismiss`.
jest.mock('react-native-modal', () => 'SheetModal');

const PENDING_BOOKING = buildRentalBooking({
  status: 'pending_payment',
  paymentExpiresAt: NOW_MS + 15 * MINUTE_MS,
  paymentPageUrl: '/paymentPage?token=1',
});

function renderPayment(booking) {
  return renderApp({
    route: { name: 'BookingPayment', params: { bookingId: 'booking-1' } },
    user: buildUser(),
    snapshots: { subscribeToBooking: booking },
  });
}

function getSheet() {
  return screen.UNSAFE_getByType(Modal);
}

async function payInOpenSheet() {
  const { services } = await renderPayment(PENDING_BOOKING);
  await screen.findByText(/isn't finished yet/);
  act(() => getSheet().props.onModalWillShow());
  act(() => services.publish('subscribeToBooking', buildRentalBooking()));
  await waitFor(() => expect(getSheet().props.isVisible).toBe(false));
}

test('does not navigate while the payment sheet is closing', async () => {
  await payInOpenSheet();

  expect(screen.queryByText("You're booked")).toBeNull();
});

test('shows the confirmation once the payment sheet has closed', async () => {
  await payInOpenSheet();

  act(() => getSheet().props.onDismiss());

  expect(await screen.findByText("You're booked")).toBeOnTheScreen();
});

test('says that the booking has expired after its payment deadline', async () => {
  await renderPayment({ ...PENDING_BOOKING, paymentExpiresAt: NOW_MS });

  expect(await screen.findByText('This booking has expired')).toBeOnTheScreen();
});

test('opens the details of a booking that an agent has cancelled', async () => {
  await renderPayment(
    buildRentalBooking({ status: 'cancelled', cancellationReason: 'agent' }),
  );

  expect(await screen.findByText('Rental K7M2QX')).toBeOnTheScreen();
});
