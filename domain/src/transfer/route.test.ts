import { estimateRoute } from './route';

const POINTS = {
  Malpensa: [45.63, 8.723],
  Linate: [45.461, 9.278],
  Milan: [45.464, 9.19],
  Turin: [45.07, 7.687],
  Fiumicino: [41.795, 12.252],
  Rome: [41.901, 12.501],
  'Naples airport': [40.878, 14.283],
  Sorrento: [40.626, 14.376],
  'Venice airport': [45.505, 12.34],
  'Piazzale Roma': [45.438, 12.319],
  Florence: [43.779, 11.246],
  Siena: [43.318, 11.331],
  Positano: [40.628, 14.485],
  Bellagio: [45.976, 9.253],
  Cortina: [46.537, 12.139],
  Bari: [41.121, 16.87],
  Lecce: [40.355, 18.172],
  'Catania airport': [37.47, 15.066],
  Taormina: [37.853, 15.288],
  Trieste: [45.65, 13.777],
  Ancona: [43.616, 13.519],
  Crotone: [39.081, 17.127],
  Sanremo: [43.817, 7.777],
  Pisa: [43.716, 10.402],
  'Reggio Calabria': [38.111, 15.647],
  'Palermo airport': [38.187, 13.105],
  'San Vito Lo Capo': [38.174, 12.736],
  Salò: [45.606, 10.521],
  Garda: [45.576, 10.708],
};

function estimateRouteByNames(originName, destinationName) {
  const getPoint = name => ({ lat: POINTS[name][0], lng: POINTS[name][1] });
  return estimateRoute(getPoint(originName), getPoint(destinationName));
}

// Approximate road figures, not surveyed.
describe.each([
  ['Malpensa', 'Milan', 50, 50],
  ['Linate', 'Milan', 8, 25],
  ['Milan', 'Turin', 140, 105],
  ['Fiumicino', 'Rome', 33, 45],
  ['Naples airport', 'Sorrento', 52, 70],
  ['Venice airport', 'Piazzale Roma', 13, 20],
  ['Rome', 'Florence', 275, 185],
  ['Rome', 'Sorrento', 265, 205],
  ['Florence', 'Siena', 75, 70],
  ['Naples airport', 'Positano', 62, 90],
  ['Malpensa', 'Bellagio', 82, 90],
  ['Venice airport', 'Cortina', 148, 125],
  ['Bari', 'Lecce', 152, 105],
  ['Catania airport', 'Taormina', 66, 55],
  ['Trieste', 'Ancona', 500, 300],
  ['Trieste', 'Bari', 960, 550],
  ['Lecce', 'Crotone', 345, 270],
  ['Sanremo', 'Pisa', 305, 200],
  ['Naples airport', 'Reggio Calabria', 490, 300],
  ['Palermo airport', 'San Vito Lo Capo', 80, 70],
  ['Salò', 'Garda', 52, 60],
])('%s to %s', (originName, destinationName, roadKm, roadMinutes) => {
  const { distanceKm, durationMin } = estimateRouteByNames(
    originName,
    destinationName,
  );

  test(`is within 25% of ${roadKm} km`, () => {
    expect(Math.abs(distanceKm / roadKm - 1)).toBeLessThanOrEqual(0.25);
  });

  test(`is within 25% of ${roadMinutes} minutes`, () => {
    expect(Math.abs(durationMin / roadMinutes - 1)).toBeLessThanOrEqual(0.25);
  });
});

test('gives the same estimate in both directions', () => {
  expect(estimateRouteByNames('Sorrento', 'Rome')).toEqual(
    estimateRouteByNames('Rome', 'Sorrento'),
  );
});

test('gives at least 1 km and 1 minute', () => {
  expect(estimateRouteByNames('Milan', 'Milan')).toEqual({
    distanceKm: 1,
    durationMin: 1,
  });
});
