import { ApiError } from '@corsia/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { subscriptionFormActions } from '@/store/subscriptionForm.slice';

import { renderWithProviders } from '../../../../test/app/renderApp';
import { buildSubscriptionRequest } from '../../../../test/factories/subscription';
import { buildUser } from '../../../../test/factories/user';
import { SubscriptionForm } from './SubscriptionForm';

const SUBMIT = { name: 'Request quote' };

function renderForm(options = {}) {
  return renderWithProviders(<SubscriptionForm />, {
    user: buildUser(),
    operations: { submitSubscriptionRequest: () => buildSubscriptionRequest() },
    ...options,
  });
}

test('lowers the fee as the slider moves to 24 months', async () => {
  await renderForm();

  fireEvent(screen.getByLabelText('Duration'), 'valueChange', 24);

  expect(screen.getByText('€536')).toBeOnTheScreen();
});

test('raises the fee with the mileage', async () => {
  await renderForm();

  fireEvent.press(screen.getByRole('tab', { name: '30,000' }));

  expect(screen.getByText('€748')).toBeOnTheScreen();
});

test('replaces a remembered start month that has passed', async () => {
  await renderForm({
    actions: [subscriptionFormActions.updateDraft({ startMonth: '2026-11' })],
  });

  expect(screen.getByText('February 2027')).toBeOnTheScreen();
});

test('promises a reply in chat after a request', async () => {
  await renderForm();

  fireEvent.press(screen.getByRole('button', SUBMIT));

  expect(await screen.findByText("We'll reply in chat")).toBeOnTheScreen();
});

test('offers a new request once the terms change', async () => {
  await renderForm();
  fireEvent.press(screen.getByRole('button', SUBMIT));
  await screen.findByText("We'll reply in chat");

  fireEvent.press(screen.getByRole('radio', { name: 'SUV' }));

  expect(await screen.findByRole('button', SUBMIT)).toBeEnabled();
});

test('shows the reason for a refusal', async () => {
  const refusal = new ApiError(
    'subscription_request_limit_reached',
    'limit reached',
    { limit: 10, retryMinutes: 12 },
  );
  await renderForm({
    operations: { submitSubscriptionRequest: () => Promise.reject(refusal) },
  });

  fireEvent.press(screen.getByRole('button', SUBMIT));

  expect(
    await screen.findByText(
      'You can send 10 requests an hour. Try again in 12 min.',
    ),
  ).toBeOnTheScreen();
});

test('disables Request quote offline', async () => {
  const { device } = await renderForm();

  await act(async () => device.network.setOnline(false));

  expect(screen.getByRole('button', SUBMIT)).toBeDisabled();
});
