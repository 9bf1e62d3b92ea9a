import { parseRomeTime } from '@corsia/domain';

export function buildBranch(overrides = {}) {
  return {
    id: 'milano-centrale',
    name: 'Milano Centrale',
    city: 'Milano',
    address: "Piazza Duca d'Aosta 1, 20124 Milano",
    phone: '+390200000001',
    lat: 45.4859,
    lng: 9.2036,
    isAirport: false,
    openHours: '07:00-22:00',
    ...overrides,
  };
}

export function buildVehicle(overrides = {}) {
  return {
    id: 'volkswagen-golf',
    category: 'compact',
    model: 'Volkswagen Golf',
    seats: 5,
    transmission: 'auto',
    fuel: 'hybrid',
    illustrationKey: 'hatchback-blue',
    photoUrl: null,
    dailyRateCents: 4_800,
    includedKmPerDay: 200,
    depositCents: 50_000,
    ...overrides,
  };
}

export function buildExtra(overrides = {}) {
  return {
    id: 'child-seat',
    kind: 'child_seat',
    name: { en: 'Child seat', it: 'Seggiolino' },
    pricePerDayCents: 1_000,
    ...overrides,
  };
}

export function buildInventory(overrides = {}) {
  return {
    id: 'milano-centrale_volkswagen-golf',
    branchId: 'milano-centrale',
    vehicleId: 'volkswagen-golf',
    unitCount: 3,
    reservations: [],
    ...overrides,
  };
}

/** Three days at Milano Centrale, from Thursday 14 January 2027. */
export function buildRentalSearch(overrides = {}) {
  return {
    pickupBranchId: 'milano-centrale',
    returnBranchId: 'milano-centrale',
    pickupAt: parseRomeTime('2027-01-14 10:00'),
    returnAt: parseRomeTime('2027-01-17 10:00'),
    ...overrides,
  };
}
