import { ApiError, HOUR_MS, parseRomeTime } from '@corsia/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { homeActions } from '@/store/home.slice';
import {
  selectTransferDraft,
  transferFormActions,
} from '@/store/transferForm.slice';

import { renderApp } from '../../../../test/app/renderApp';
import { NOW_MS } from '../../../../test/factories/time';
import {
  buildFlightStatus,
  buildQuote,
  COMO,
  MALPENSA,
  MILAN_DUOMO,
} from '../../../../test/factories/transfer';

function renderForm({ mode = 'chauffeur', draft = {}, operations = {} } = {}) {
  return renderApp({
    actions: [
      homeActions.setSegment(mode),
      transferFormActions.updateDraft({
        pickup: MALPENSA,
        dropOff: MILAN_DUOMO,
        ...draft,
      }),
    ],
    operations,
  });
}

const pressButton = name =>
  fireEvent.press(screen.getByRole('button', { name }));

function enterFlightNumber(flightNumber) {
  pressButton(/^Flight,/);
  fireEvent.changeText(screen.getByLabelText('Flight number'), flightNumber);
  pressButton('Done');
}

jest.useFakeTimers();

test('shows the quote after one server call', async () => {
  const { services } = await renderForm({
    operations: { createQuote: () => ({ kind: 'quote', quote: buildQuote() }) },
  });

  pressButton('Get quote');

  expect(
    await screen.findByText('Continue with Sedan · €116.70'),
  ).toBeOnTheScreen();
  expect(
    services.api.callOperation.mock.calls
      .map(([name]) => name)
      .filter(name => name !== 'checkHealth'),
  ).toEqual(['createQuote']);
});

test.each([
  ['a missing drop-off', { dropOff: null }, 'Choose an address.'],
  ['the same pickup and drop-off', { dropOff: MALPENSA }, /same as the pickup/],
  ['a past time', { scheduledAt: NOW_MS - HOUR_MS }, /2 hours/],
  [
    'an airport transfer with no airport',
    { pickup: COMO, isAirportTransfer: true },
    'Choose the airport.',
  ],
])(
  'shows a field error for %s and asks for no quote',
  async (_description, draft, message) => {
    const createQuote = jest.fn();
    await renderForm({ draft, operations: { createQuote } });

    pressButton('Get quote');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(createQuote).not.toHaveBeenCalled();
  },
);

test('keeps a malformed flight number beside its error', async () => {
  await renderForm({ draft: { isAirportTransfer: true } });

  enterFlightNumber('611');

  expect(await screen.findByText(/Enter the airline code/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('611')).toBeOnTheScreen();
});

test('fills in the landing time of a flight that the provider knows', async () => {
  const flight = buildFlightStatus({
    date: '2027-01-12',
    scheduledArr: parseRomeTime('2027-01-12 18:20'),
  });
  await renderForm({
    draft: { isAirportTransfer: true },
    operations: { lookUpFlight: () => flight },
  });

  enterFlightNumber('az 0611');

  expect(
    await screen.findByText('Pickup at 18:35, 15 min after landing'),
  ).toBeOnTheScreen();
});

test('stores the picked hour and minutes as Italy time', async () => {
  const { store } = await renderForm();

  pressButton(/^Pickup time/);
  fireEvent.press(screen.getByRole('radio', { name: '17' }));
  fireEvent.press(screen.getByRole('radio', { name: '17:45' }));
  pressButton('Done');

  expect(selectTransferDraft(store.getState()).scheduledAt).toBe(
    Date.parse('2027-01-12T16:45Z'),
  );
});

test('reverses the trip when the airport becomes a departure', async () => {
  const { store } = await renderForm({
    draft: { pickup: MALPENSA, dropOff: COMO, isAirportTransfer: true },
  });

  pressButton(/^Airport, MXP/);
  fireEvent.press(screen.getByText('I’m flying out'));
  fireEvent.press(screen.getByRole('radio', { name: 'Milano Linate (LIN)' }));

  expect(selectTransferDraft(store.getState())).toMatchObject({
    pickup: COMO,
    dropOff: { airportCode: 'LIN' },
  });
});

test('names the quote limit and keeps the form', async () => {
  const createQuote = () =>
    Promise.reject(
      new ApiError('quote_limit_reached', '', { limit: 300, retryMinutes: 12 }),
    );
  await renderForm({ operations: { createQuote } });

  pressButton('Get quote');

  expect(
    await screen.findByText(
      'You can get 300 quotes an hour. Try again in 12 min.',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByText('Piazza del Duomo, Milano')).toBeOnTheScreen();
});

test('disables Get quote offline', async () => {
  const { device } = await renderForm();

  await act(async () => device.network.setOnline(false));

  expect(screen.getByRole('button', { name: 'Get quote' })).toBeDisabled();
});

test('opens the group request for 30 passengers, with the chosen occasion', async () => {
  const createQuote = jest.fn(() => ({
    kind: 'group_request',
    reason: 'large_group',
  }));
  await renderForm({ mode: 'minibus', operations: { createQuote } });

  fireEvent.press(screen.getByRole('radio', { name: '30' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Wedding' }));
  pressButton('Request a quote');

  expect(
    await screen.findByText('A trip for the whole group'),
  ).toBeOnTheScreen();
  expect(createQuote).toHaveBeenCalledWith(
    expect.objectContaining({
      mode: 'minibus',
      passengers: 30,
      eventName: 'Wedding',
    }),
  );
});
