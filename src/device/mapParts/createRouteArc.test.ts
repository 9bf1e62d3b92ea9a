import { createRouteArc } from './createRouteArc';

const WEST = { lat: 45, lng: 9 };
const EAST = { lat: 45, lng: 10 };

test('starts and ends at the route points', () => {
  const arc = createRouteArc([WEST, EAST]);

  expect([arc.at(0), arc.at(-1)]).toEqual([WEST, EAST]);
});

test.each([
  ['eastward', [WEST, EAST]],
  ['westward', [EAST, WEST]],
])('bends an %s leg to the north', (_direction, route) => {
  expect(createRouteArc(route)[16]).toEqual({ lat: 45.12, lng: 9.5 });
});

test('is empty for a route of one point', () => {
  expect(createRouteArc([WEST])).toEqual([]);
});
