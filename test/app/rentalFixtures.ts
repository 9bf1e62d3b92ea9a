import { buildBranch, buildExtra, buildVehicle } from '../factories/catalogue';

export const MILAN = buildBranch();
export const FLORENCE = buildBranch({
  id: 'firenze',
  name: 'Firenze Santa Maria Novella',
  city: 'Firenze',
  lat: 43.7764,
  lng: 11.2479,
  openHours: '11:00-20:00',
});
export const FIUMICINO = buildBranch({
  id: 'roma-fiumicino',
  name: 'Roma Fiumicino',
  city: 'Roma',
  lat: 41.7947,
  lng: 12.2513,
  isAirport: true,
  openHours: '00:00-24:00',
});

export const GOLF = buildVehicle();
export const PANDA = buildVehicle({
  id: 'panda',
  model: 'Fiat Panda',
  category: 'economy',
  transmission: 'manual',
  dailyRateCents: 3_500,
  depositCents: 30_000,
});
export const AVENGER = buildVehicle({
  id: 'avenger',
  model: 'Jeep Avenger',
  category: 'suv',
  transmission: 'manual',
  dailyRateCents: 6_200,
});
export const STELVIO = buildVehicle({
  id: 'stelvio',
  model: 'Alfa Romeo Stelvio',
  category: 'suv',
  dailyRateCents: 8_400,
});

export const AVAILABILITY = {
  vehicles: [GOLF, PANDA, STELVIO, AVENGER],
  extras: [buildExtra()],
};

/** Options of `renderApp` for three branches and four available cars. */
export const RENTAL_CATALOGUE = {
  snapshots: {
    subscribeToBranches: [MILAN, FLORENCE, FIUMICINO],
    subscribeToVehicles: AVAILABILITY.vehicles,
  },
  operations: { searchRentals: () => AVAILABILITY },
};
