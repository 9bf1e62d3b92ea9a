import { buildTransferSearch, COMO } from '../../../../test/factories/transfer';
import { resolveSearch } from './resolveSearch';

const POINTS = {
  Rome: [41.901, 12.501],
  Cagliari: [39.223, 9.122],
  Olbia: [40.92, 9.5],
  Messina: [38.19, 15.55],
  'Villa San Giovanni': [38.22, 15.64],
  Palermo: [38.116, 13.361],
  Sorrento: [40.626, 14.376],
  Capri: [40.551, 14.243],
  'Venice airport': [45.505, 12.34],
  'Piazzale Roma': [45.438, 12.319],
  'San Marco': [45.434, 12.339],
  Murano: [45.458, 12.353],
  Milan: [45.464, 9.19],
  Lugano: [46.004, 8.951],
  'San Marino': [43.936, 12.447],
  Vatican: [41.902, 12.454],
  Trieste: [45.65, 13.777],
  'open sea': [40, 12],
};

function buildAddress(name, overrides = {}) {
  return {
    label: name,
    lat: POINTS[name][0],
    lng: POINTS[name][1],
    airportCode: null,
    ...overrides,
  };
}

async function resolvePickup(pickup) {
  return (await resolveSearch(buildTransferSearch({ pickup }))).search.pickup;
}

test.each([
  ['Rome', 'Cagliari', 'sea_crossing'],
  ['Villa San Giovanni', 'Messina', 'sea_crossing'],
  ['Sorrento', 'Capri', 'sea_crossing'],
  ['Venice airport', 'San Marco', 'car_free_venice'],
  ['Murano', 'Venice airport', 'car_free_venice'],
  ['Milan', 'Lugano', 'abroad'],
  ['Rome', 'San Marino', 'abroad'],
  ['Rome', 'open sea', 'abroad'],
  ['Venice airport', 'Piazzale Roma', null],
  ['Olbia', 'Cagliari', null],
  ['Messina', 'Palermo', null],
  ['Vatican', 'Trieste', null],
])(
  'gives %s to %s the group reason %s',
  async (origin, destination, expected) => {
    const search = buildTransferSearch({
      pickup: buildAddress(origin),
      dropOff: buildAddress(destination),
    });

    expect((await resolveSearch(search)).groupReason).toBe(expected);
  },
);

test.each([
  [19, null],
  [20, 'large_group'],
])('gives %i passengers the group reason %s', async (passengers, expected) => {
  expect(
    (await resolveSearch(buildTransferSearch({ passengers }))).groupReason,
  ).toBe(expected);
});

test('replaces a town that the coordinates contradict, and keeps the street', async () => {
  expect(
    (await resolvePickup({ ...COMO, label: 'Via Roma 12, Milano' })).label,
  ).toBe('Via Roma 12, Como');
});

test('names a point in a district after its city', async () => {
  expect(
    (
      await resolvePickup(
        buildAddress('Rome', { label: 'Via Marsala 1, Torino' }),
      )
    ).label,
  ).toBe('Via Marsala 1, Roma');
});

test('drops an airport code that the coordinates contradict', async () => {
  expect(
    await resolvePickup({
      ...COMO,
      label: 'Milano Malpensa (MXP)',
      airportCode: 'MXP',
    }),
  ).toEqual(COMO);
});
