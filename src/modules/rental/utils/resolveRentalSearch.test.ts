import { parseRomeTime } from '@corsia/domain';

import {
  FIUMICINO,
  FLORENCE,
  MILAN,
} from '../../../../test/app/rentalFixtures';
import { NOW_MS } from '../../../../test/factories/time';
import { resolveRentalSearch } from './resolveRentalSearch';

const BRANCHES = [FLORENCE, MILAN, FIUMICINO];
const EMPTY_DRAFT = {
  pickupBranchId: null,
  returnBranchId: null,
  period: null,
};

function buildDraft(pickupTime, returnTime) {
  return {
    ...EMPTY_DRAFT,
    period: {
      pickupAt: parseRomeTime(pickupTime),
      returnAt: parseRomeTime(returnTime),
    },
  };
}

test('defaults to three days at Milano Centrale, starting in three days', () => {
  expect(resolveRentalSearch(EMPTY_DRAFT, BRANCHES, NOW_MS).search).toEqual({
    pickupBranchId: 'milano-centrale',
    returnBranchId: 'milano-centrale',
    pickupAt: parseRomeTime('2027-01-14 10:00'),
    returnAt: parseRomeTime('2027-01-17 10:00'),
  });
});

test('replaces a remembered period whose pickup date has passed', () => {
  const draft = buildDraft('2027-01-10 10:00', '2027-01-20 10:00');

  expect(resolveRentalSearch(draft, BRANCHES, NOW_MS).search.pickupAt).toBe(
    parseRomeTime('2027-01-14 10:00'),
  );
});

test('keeps a pickup earlier today and refuses it', () => {
  const draft = buildDraft('2027-01-11 08:00', '2027-01-12 08:00');

  expect(resolveRentalSearch(draft, BRANCHES, NOW_MS).refusal.code).toBe(
    'pickup_too_soon',
  );
});

test('returns to the pickup branch when the remembered return branch no longer exists', () => {
  const draft = {
    ...EMPTY_DRAFT,
    pickupBranchId: 'roma-fiumicino',
    returnBranchId: 'removed',
  };

  expect(
    resolveRentalSearch(draft, BRANCHES, NOW_MS).search.returnBranchId,
  ).toBe('roma-fiumicino');
});

test('returns null when there is no branch', () => {
  expect(resolveRentalSearch(EMPTY_DRAFT, [], NOW_MS)).toBeNull();
});
