import {
  FIUMICINO,
  FLORENCE,
  MILAN,
} from '../../../../test/app/rentalFixtures';
import { searchBranches } from './searchBranches';

function listBranchIds(searchText, position = null) {
  return searchBranches([MILAN, FIUMICINO, FLORENCE], searchText, position).map(
    ({ branch }) => branch.id,
  );
}

test.each([
  ['  MILAN ', 'milano-centrale'],
  ['centrale, milàno', 'milano-centrale'],
  ['florence', 'firenze'],
  ['rome airport', 'roma-fiumicino'],
  ['aeroporto', 'roma-fiumicino'],
])('"%s" finds only %s', (searchText, expectedId) => {
  expect(listBranchIds(searchText)).toEqual([expectedId]);
});

test('sorts by name without a position', () => {
  expect(listBranchIds('')).toEqual([
    'firenze',
    'milano-centrale',
    'roma-fiumicino',
  ]);
});

test('sorts by distance from the position', () => {
  expect(listBranchIds('', { lat: 41.9, lng: 12.5 })).toEqual([
    'roma-fiumicino',
    'firenze',
    'milano-centrale',
  ]);
});
