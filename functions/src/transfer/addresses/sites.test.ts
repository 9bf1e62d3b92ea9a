import { AIRPORTS, calculateGreatCircleKm } from '@corsia/domain';

import { loadGeography } from './geography';
import { SITES } from './sites';
import { findTerritory } from './territory';

test('every airport and site in Italy is within 15 km of the town that it names', async () => {
  const geography = await loadGeography();

  const misplacedTitles = [...AIRPORTS, ...SITES]
    .filter(({ address }) => findTerritory(geography, address) !== 'abroad')
    .filter(
      ({ address, subtitle }) =>
        !geography.towns.some(
          town =>
            town.name === subtitle &&
            calculateGreatCircleKm(address, town) <= 15,
        ),
    )
    .map(({ title }) => title);

  expect(misplacedTitles).toEqual([]);
});
