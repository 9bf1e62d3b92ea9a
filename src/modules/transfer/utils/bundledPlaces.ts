import {
  AIRPORTS,
  type Branch,
  composeAddressLabel,
  type Place,
} from '@corsia/domain';

type BranchLocation = Pick<Branch, 'id' | 'name' | 'city' | 'lat' | 'lng'>;

const BRANCH_RANK = 2;

/** The city branches, searchable before the catalogue has ever loaded. */
// prettier-ignore
const BUNDLED_BRANCHES: BranchLocation[] = [
  { id: 'milano-centrale', name: 'Milano Centrale', city: 'Milano', lat: 45.4859, lng: 9.2036 },
  { id: 'roma-termini', name: 'Roma Termini', city: 'Roma', lat: 41.8998, lng: 12.5019 },
  { id: 'firenze-santa-maria-novella', name: 'Firenze Santa Maria Novella', city: 'Firenze', lat: 43.7764, lng: 11.2479 },
  { id: 'bologna-centrale', name: 'Bologna Centrale', city: 'Bologna', lat: 44.5057, lng: 11.3431 },
  { id: 'torino-porta-nuova', name: 'Torino Porta Nuova', city: 'Torino', lat: 45.0622, lng: 7.6785 },
];

function convertBranchToPlace({ name, city, lat, lng }: BranchLocation): Place {
  return {
    kind: 'branch',
    title: name,
    subtitle: city,
    address: {
      label: composeAddressLabel(name, city),
      lat,
      lng,
      airportCode: null,
    },
    aliases: [],
    rank: BRANCH_RANK,
  };
}

/** The airports and branches. A live branch replaces the bundled one of its id; an airport stands for its branch. */
export function listBundledPlaces(liveBranches: readonly Branch[]): Place[] {
  const branches = [
    ...BUNDLED_BRANCHES,
    ...liveBranches.filter(branch => !branch.isAirport),
  ];
  const branchesById = new Map(branches.map(branch => [branch.id, branch]));
  return [...AIRPORTS, ...[...branchesById.values()].map(convertBranchToPlace)];
}
