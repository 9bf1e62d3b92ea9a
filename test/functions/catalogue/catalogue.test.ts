import { DAY_MS, parseRomeTime } from '@corsia/domain';

import { buildRentalBooking } from '../../factories/booking';
import {
  buildBranch,
  buildExtra,
  buildInventory,
  buildRentalSearch,
  buildVehicle,
} from '../../factories/catalogue';
import { setUpTestBackend } from '../support/testBackend';

const backend = setUpTestBackend();

const PICKUP_AT = parseRomeTime('2027-01-14 10:00');
const GOLF_AT_CENTRALE = {
  branchId: 'milano-centrale',
  vehicleId: 'volkswagen-golf',
};
const REWARD = {
  id: 'voucher-10',
  title: { it: 'Buono da 10 €', en: '€10 voucher' },
  costPoints: 900,
  valueCents: 1_000,
  minTier: 'base',
  active: true,
};

function saveRental(overrides) {
  return backend.saveDocument(
    'bookings',
    buildRentalBooking({
      reference: 'K7M2QX',
      pickupAt: PICKUP_AT,
      returnAt: parseRomeTime('2027-01-17 18:00'),
      ...overrides,
    }),
  );
}

/** Stores three units, and one two-day reservation from each of `dayOffsets`. */
function saveReservations(...dayOffsets) {
  const reservations = dayOffsets.map((dayOffset, index) => ({
    bookingId: `booking-${index}`,
    pickupAt: PICKUP_AT + dayOffset * DAY_MS,
    returnAt: PICKUP_AT + (dayOffset + 2) * DAY_MS,
    isHandedOver: false,
  }));
  return backend.saveDocument(
    'inventory',
    buildInventory({ unitCount: 3, reservations }),
  );
}

describe('an empty project', () => {
  test('offers a car once it has a branch, a vehicle and a unit', async () => {
    await backend.callAsAgent('saveBranch', buildBranch());
    await backend.callAsAgent('saveVehicle', buildVehicle());
    await backend.callAsAgent('setUnitCount', {
      ...GOLF_AT_CENTRALE,
      unitCount: 1,
      expectedUnitCount: 0,
    });

    const { vehicles } = await backend.callAsGuest(
      'searchRentals',
      buildRentalSearch(),
    );

    expect(vehicles).toEqual([buildVehicle()]);
  });

  test('refuses units of an unknown vehicle', async () => {
    await backend.callAsAgent('saveBranch', buildBranch());

    await expect(
      backend.callAsAgent('setUnitCount', {
        ...GOLF_AT_CENTRALE,
        unitCount: 1,
        expectedUnitCount: 0,
      }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test('records the agent who saved a document', async () => {
    await backend.callAsAgent('saveExtra', buildExtra());

    expect(await backend.listAll('agentActions')).toMatchObject([
      {
        agentId: 'agent-1',
        operation: 'saveExtra',
        targetIds: { id: 'child-seat' },
      },
    ]);
  });

  test('replaces a reward that is saved again', async () => {
    await backend.callAsAgent('saveReward', REWARD);
    await backend.callAsAgent('saveReward', { ...REWARD, active: false });

    expect(await backend.listAll('rewards')).toEqual([
      { ...REWARD, active: false },
    ]);
  });
});

describe('removal', () => {
  beforeEach(async () => {
    await backend.saveCatalogue();
    await backend.saveDocument('rewards', REWARD);
  });

  test.each([
    ['removeBranch', 'milano-centrale', 'branches'],
    ['removeBranch', 'milano-centrale', 'inventory'],
    ['removeVehicle', 'volkswagen-golf', 'vehicles'],
    ['removeVehicle', 'volkswagen-golf', 'inventory'],
    ['removeExtra', 'child-seat', 'extras'],
    ['removeReward', 'voucher-10', 'rewards'],
  ])(
    '%s of %s empties %s when its rentals are over',
    async (operation, id, collectionName) => {
      await saveRental({ status: 'completed', isActive: false });

      await backend.callAsAgent(operation, { id });

      expect(await backend.listAll(collectionName)).toEqual([]);
    },
  );

  test.each([
    ['removeBranch', 'milano-centrale', 'branch_in_use'],
    ['removeBranch', 'roma-termini', 'branch_in_use'],
    ['removeVehicle', 'volkswagen-golf', 'vehicle_in_use'],
  ])(
    '%s of %s is refused during an open one-way rental',
    async (operation, id, code) => {
      await saveRental({ returnBranch: buildBranch({ id: 'roma-termini' }) });

      await expect(
        backend.callAsAgent(operation, { id }),
      ).rejects.toMatchObject({ code, details: { reference: 'K7M2QX' } });
    },
  );
});

describe('opening hours', () => {
  test.each(['11:00-22:00', '07:00-17:00'])(
    '%s are refused for a pickup at 10:00 and a return at 18:00',
    async openHours => {
      await saveRental();

      await expect(
        backend.callAsAgent('saveBranch', buildBranch({ openHours })),
      ).rejects.toMatchObject({ code: 'open_hours_conflict' });
    },
  );

  test('may exclude a pickup that has taken place', async () => {
    await saveRental({
      status: 'in_progress',
      handover: {
        odometerKm: 100,
        depositMethod: 'desk',
        isContractSignedOnPaper: true,
      },
    });

    await backend.callAsAgent(
      'saveBranch',
      buildBranch({ openHours: '11:00-22:00' }),
    );

    expect(await backend.listAll('branches')).toMatchObject([
      { openHours: '11:00-22:00' },
    ]);
  });
});

describe('unit count', () => {
  beforeEach(() => backend.saveCatalogue());

  test('cannot fall below the overlapping reservations', async () => {
    await saveReservations(0, 1);

    await expect(
      backend.callAsAgent('setUnitCount', {
        ...GOLF_AT_CENTRALE,
        unitCount: 1,
        expectedUnitCount: 3,
      }),
    ).rejects.toMatchObject({
      code: 'units_reserved',
      details: { requiredCount: 2 },
    });
  });

  test('can fall to one unit for consecutive reservations, which it keeps', async () => {
    const { reservations } = await saveReservations(0, 3);

    await backend.callAsAgent('setUnitCount', {
      ...GOLF_AT_CENTRALE,
      unitCount: 1,
      expectedUnitCount: 3,
    });

    expect(await backend.listAll('inventory')).toMatchObject([
      { unitCount: 1, reservations },
    ]);
  });

  test('is refused when it changed after the agent saw it', async () => {
    await expect(
      backend.callAsAgent('setUnitCount', {
        ...GOLF_AT_CENTRALE,
        unitCount: 5,
        expectedUnitCount: 4,
      }),
    ).rejects.toMatchObject({
      code: 'unit_count_changed',
      details: { unitCount: 3 },
    });
  });
});
