import { isChatOpen } from './chatHours';

test.each([
  ['07:59 in January', '2027-01-11T06:59Z', false],
  ['08:00 in January', '2027-01-11T07:00Z', true],
  ['19:59 in January', '2027-01-11T18:59Z', true],
  ['20:00 in January', '2027-01-11T19:00Z', false],
  ['07:59 in July', '2027-07-05T05:59Z', false],
  ['08:00 in July', '2027-07-05T06:00Z', true],
  ['19:59 in July', '2027-07-05T17:59Z', true],
  ['20:00 in July', '2027-07-05T18:00Z', false],
])('at %s Rome time (%s), isChatOpen is %s', (_label, instant, expected) => {
  expect(isChatOpen(Date.parse(instant))).toBe(expected);
});
