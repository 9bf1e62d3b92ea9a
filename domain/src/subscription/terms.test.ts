import { parseRomeTime } from '../time';
import { getEarliestStartMonth, listStartMonths } from './terms';

test('offers the six months after the current one', () => {
  expect(listStartMonths(parseRomeTime('2027-08-31 12:00'))).toEqual([
    '2027-09',
    '2027-10',
    '2027-11',
    '2027-12',
    '2028-01',
    '2028-02',
  ]);
});

test('changes month at midnight in Italy, not in UTC', () => {
  expect(getEarliestStartMonth(parseRomeTime('2027-02-01 00:30'))).toBe(
    '2027-03',
  );
});
