import { parseDate, parseTimeOfDay } from './dateText';

test.each(['05/03/2040', '5/3/2040', ' 05.03.2040 ', '5-3-2040', '5 3 2040'])(
  'reads the day first in "%s"',
  text => {
    expect(parseDate(text)).toBe('2040-03-05');
  },
);

test.each(['', '05/03', '05/03/40', 'tomorrow'])(
  'reads no date in "%s"',
  text => {
    expect(parseDate(text)).toBe('');
  },
);

test.each([
  ['18:40', '18:40'],
  [' 6.40 ', '06:40'],
  ['0640', '06:40'],
  ['140', '01:40'],
])('reads the time "%s"', (text, expectedTime) => {
  expect(parseTimeOfDay(text)).toBe(expectedTime);
});

test.each(['', '6', '24:00', '18:60', '6:40 pm'])(
  'reads no time in "%s"',
  text => {
    expect(parseTimeOfDay(text)).toBeNull();
  },
);
