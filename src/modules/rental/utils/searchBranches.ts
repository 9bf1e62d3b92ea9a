import {
  calculateGreatCircleKm,
  normalizeSearchText,
  type Branch,
  type Coordinates,
} from '@corsia/domain';

/** English names that are not a prefix of the Italian name. */
const ENGLISH_CITY_NAMES: Partial<Record<string, string>> = {
  Firenze: 'Florence',
  Genova: 'Genoa',
  Napoli: 'Naples',
  Roma: 'Rome',
  Torino: 'Turin',
  Venezia: 'Venice',
};
const AIRPORT_KEYWORDS = 'airport aeroporto';

export interface BranchMatch {
  branch: Branch;
  /** `null` when the customer's position is unknown. */
  distanceKm: number | null;
}

function listKeywords({ name, city, isAirport }: Branch): string[] {
  return normalizeSearchText(
    [
      name,
      city,
      ENGLISH_CITY_NAMES[city],
      isAirport ? AIRPORT_KEYWORDS : '',
    ].join(' '),
  ).split(' ');
}

/** Returns the branches that match every word of `searchText`, nearest to `position` first, then by name. */
export function searchBranches(
  branches: readonly Branch[],
  searchText: string,
  position: Coordinates | null,
): BranchMatch[] {
  const prefixes = normalizeSearchText(searchText).split(' ');

  return branches
    .filter(branch => {
      const keywords = listKeywords(branch);
      return prefixes.every(prefix =>
        keywords.some(keyword => keyword.startsWith(prefix)),
      );
    })
    .map(branch => ({
      branch,
      distanceKm: position && calculateGreatCircleKm(position, branch),
    }))
    .sort(
      (first, second) =>
        (first.distanceKm ?? 0) - (second.distanceKm ?? 0) ||
        first.branch.name.localeCompare(second.branch.name),
    );
}

export interface CityGroup {
  city: string;
  matches: [BranchMatch, ...BranchMatch[]];
}

export function groupByCity(matches: readonly BranchMatch[]): CityGroup[] {
  const groups: CityGroup[] = [];
  for (const match of matches) {
    const { city } = match.branch;
    const cityGroup = groups.find(group => group.city === city);
    if (cityGroup) {
      cityGroup.matches.push(match);
    } else {
      groups.push({ city, matches: [match] });
    }
  }
  return groups;
}
