import { parseRomeTime } from '../time';
import { isWithinOpenHours } from './openHours';

test.each([
  ['08:00-20:00', '07:30', false],
  ['08:00-20:00', '08:00', true],
  ['08:00-20:00', '20:00', true],
  ['08:00-20:00', '20:30', false],
  ['00:00-24:00', '23:30', true],
  ['06:00-01:00', '00:30', true],
  ['06:00-01:00', '03:00', false],
])('reports whether %s includes %s', (openHours, timeOfDay, isExpected) => {
  expect(
    isWithinOpenHours(openHours, parseRomeTime(`2027-07-05 ${timeOfDay}`)),
  ).toBe(isExpected);
});
