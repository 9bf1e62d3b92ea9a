import {
  buildInventory,
  buildRentalSearch,
  buildVehicle,
} from '../../factories/catalogue';
import { NOW_MS } from '../../factories/time';
import { setUpTestBackend } from '../support/testBackend';

const backend = setUpTestBackend();

beforeEach(() => backend.saveCatalogue());

async function searchVehicleIds(search = buildRentalSearch()) {
  const { vehicles } = await backend.callAsGuest('searchRentals', search);
  return vehicles.map(vehicle => vehicle.id);
}

test('offers a guest only the vehicles that the pickup branch holds', async () => {
  await backend.saveDocument('vehicles', buildVehicle({ id: 'fiat-500' }));

  expect(await searchVehicleIds()).toEqual(['volkswagen-golf']);
});

test('omits a vehicle that is sold out for the period', async () => {
  const { pickupAt, returnAt } = buildRentalSearch();
  const reservations = [
    { bookingId: 'booking-1', pickupAt, returnAt, isHandedOver: false },
  ];
  await backend.saveDocument(
    'inventory',
    buildInventory({ unitCount: 1, reservations }),
  );

  expect(await searchVehicleIds()).toEqual([]);
});

test('refuses a pickup that is too soon on the server clock', async () => {
  await expect(
    searchVehicleIds(buildRentalSearch({ pickupAt: NOW_MS })),
  ).rejects.toMatchObject({ code: 'pickup_too_soon' });
});

test('refuses an unknown return branch', async () => {
  await expect(
    searchVehicleIds(buildRentalSearch({ returnBranchId: 'unknown' })),
  ).rejects.toMatchObject({ code: 'not_found' });
});
