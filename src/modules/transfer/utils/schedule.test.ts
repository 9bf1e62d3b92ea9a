import { parseRomeTime } from '@corsia/domain';

import { NOW_MS } from '../../../../test/factories/time';
import { listHours, resolveScheduledAt } from './schedule';

test('does not offer the hour that the spring clock change skips', () => {
  expect(
    listHours(parseRomeTime('2027-03-28 10:00'), false, NOW_MS).slice(0, 3),
  ).toEqual(['00', '01', '03']);
});

test("starts today's hours 2 hours ahead", () => {
  expect(listHours(NOW_MS, false, NOW_MS)[0]).toBe('11');
});

test('replaces a time remembered from yesterday with tomorrow at 10:00', () => {
  expect(resolveScheduledAt(parseRomeTime('2027-01-10 18:00'), NOW_MS)).toBe(
    parseRomeTime('2027-01-12 10:00'),
  );
});
