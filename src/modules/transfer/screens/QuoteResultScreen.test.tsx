import { ApiError, HOUR_MS, MINUTE_MS, SECOND_MS } from '@corsia/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/app/renderApp';
import { NOW_MS } from '../../../../test/factories/time';
import {
  buildQuote,
  buildTransferSearch,
} from '../../../../test/factories/transfer';
import * as classOfferCard from '../components/quote/ClassOfferCard';

async function renderQuote(quote, operations = {}) {
  const rendered = await renderApp({
    route: { name: 'QuoteResult', params: { quoteId: quote.id } },
    operations: { getQuote: () => quote, ...operations },
  });
  await screen.findByText('Milano Malpensa → Piazza del Duomo');
  return rendered;
}

function advanceTime(clock, durationMs) {
  clock.advanceBy(durationMs);
  return act(() => jest.advanceTimersByTimeAsync(SECOND_MS));
}

jest.useFakeTimers();

test("counts down from 15:00 by the server's clock, whatever the phone's", async () => {
  jest.setSystemTime(NOW_MS + 20 * MINUTE_MS);

  await renderQuote(buildQuote());

  expect(screen.getByText('15:00')).toBeOnTheScreen();
});

test('re-renders no offer while it counts down', async () => {
  const renderOffer = jest.spyOn(classOfferCard, 'ClassOfferCard');
  const { clock } = await renderQuote(buildQuote());
  expect(renderOffer).toHaveBeenCalled();
  renderOffer.mockClear();

  await advanceTime(clock, SECOND_MS);

  expect(screen.getByText('14:59')).toBeOnTheScreen();
  expect(renderOffer).not.toHaveBeenCalled();
});

test('re-quotes the same search after expiry', async () => {
  const createQuote = jest.fn(() => ({
    kind: 'quote',
    quote: buildQuote({ id: 'quote-2', expiresAt: NOW_MS + 30 * MINUTE_MS }),
  }));
  const { clock } = await renderQuote(buildQuote(), { createQuote });
  await advanceTime(clock, 15 * MINUTE_MS);

  fireEvent.press(screen.getByRole('button', { name: 'Re-quote' }));

  expect(
    await screen.findByText('Continue with Sedan · €116.70'),
  ).toBeOnTheScreen();
  expect(createQuote).toHaveBeenCalledWith(buildTransferSearch());
});

test('leads back to the form when the time has come too near to re-quote', async () => {
  const createQuote = () =>
    Promise.reject(new ApiError('pickup_too_soon', '', { minHours: 2 }));
  await renderQuote(buildQuote({ expiresAt: NOW_MS }), { createQuote });

  fireEvent.press(screen.getByRole('button', { name: 'Re-quote' }));
  fireEvent.press(
    await screen.findByRole('button', { name: 'Choose another time' }),
  );

  expect(
    await screen.findByRole('button', { name: 'Get quote' }),
  ).toBeOnTheScreen();
});

test('notes too much luggage on a class, and preselects one that fits it', async () => {
  await renderQuote(
    buildQuote({ search: buildTransferSearch({ luggage: 5 }) }),
  );

  expect(
    screen.getByRole('radio', { name: /^Sedan.*Fits 3 bags/ }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Van/ })).toBeChecked();
});

test("shows an agent's quote for the whole group, with the hours left", async () => {
  const search = buildTransferSearch({ passengers: 30 });
  await renderQuote(
    buildQuote({
      search,
      groupRequestId: 'request-1',
      prices: { minibus: 90_000 },
      expiresAt: NOW_MS + 48 * HOUR_MS,
    }),
  );

  expect(
    screen.getByRole('radio', { name: /^Minibus, €900, Up to 30 passengers/ }),
  ).toBeChecked();
  expect(screen.getByText('48 h')).toBeOnTheScreen();
});

test('offers a new quote when this one no longer exists', async () => {
  const getQuote = () => Promise.reject(new ApiError('not_found', ''));
  await renderApp({
    route: { name: 'QuoteResult', params: { quoteId: 'gone' } },
    operations: { getQuote },
  });

  expect(
    await screen.findByRole('button', { name: 'Get a new quote' }),
  ).toBeOnTheScreen();
});
