import { DAY_MS, MINUTE_MS, planTrip } from '@corsia/domain';

import { NOW_MS } from './time';

export const MALPENSA = {
  label: 'Milano Malpensa (MXP)',
  lat: 45.63,
  lng: 8.723,
  airportCode: 'MXP',
};
export const MILAN_DUOMO = {
  label: 'Piazza del Duomo, Milano',
  lat: 45.4641,
  lng: 9.1899,
  airportCode: null,
};
export const COMO = {
  label: 'Como',
  lat: 45.8082,
  lng: 9.0832,
  airportCode: null,
};

const OPERATOR_PHONE = '+390212345678';

/** From Malpensa to the Duomo, 51 km, in 3 days, with no flight. */
export function buildTransferSearch(overrides = {}) {
  return {
    mode: 'chauffeur',
    pickup: MALPENSA,
    dropOff: MILAN_DUOMO,
    scheduledAt: NOW_MS + 3 * DAY_MS,
    passengers: 2,
    luggage: 2,
    preferredClass: null,
    isAirportTransfer: false,
    flightNumber: null,
    eventName: null,
    ...overrides,
  };
}

export function buildTransferTrip(overrides = {}) {
  return {
    ...planTrip(buildTransferSearch(), OPERATOR_PHONE).trip,
    ...overrides,
  };
}

export function buildQuote({
  search = buildTransferSearch(),
  ...overrides
} = {}) {
  return {
    id: 'quote-1',
    userId: null,
    search,
    ...planTrip(search, OPERATOR_PHONE),
    prices: { sedan: 11_670, van: 14_710, luxury: 20_790, minibus: 28_360 },
    expiresAt: NOW_MS + 15 * MINUTE_MS,
    bookingId: null,
    groupRequestId: null,
    ...overrides,
  };
}

/** AZ611, due on 11 January 2027 at 10:05 Italy time. */
export function buildFlightStatus(overrides = {}) {
  return {
    flightNumber: 'AZ611',
    date: '2027-01-11',
    scheduledArr: Date.parse('2027-01-11T09:05Z'),
    estimatedArr: null,
    status: 'scheduled',
    terminal: '1',
    ...overrides,
  };
}
