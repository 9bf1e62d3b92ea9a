import {
  type AddressSuggestion,
  calculateGreatCircleKm,
  composeAddressLabel,
  convertToSuggestion,
  type Place,
  type PlaceSearch,
} from '@corsia/domain';

import { splitStreetQuery } from './splitStreetQuery';

export interface TownSearches {
  searchExactTowns: PlaceSearch;
  searchSimilarTowns: PlaceSearch;
}

interface StreetMatch {
  street: string;
  towns: Place[];
}

/** The furthest that a town lies from the capital of its province, roughly. */
const PROVINCE_RADIUS_KM = 70;
const LAST_COMMA_PART = /(^|,)[^,]*$/;

function findStreetMatch(
  query: string,
  searchTowns: PlaceSearch,
): StreetMatch | undefined {
  return splitStreetQuery(query)
    .map(({ street, townQuery }) => ({ street, towns: searchTowns(townQuery) }))
    .find(({ towns }) => towns.length > 0);
}

/** In `Via Roma 12, Bellagio, Como`, Como is only the province, and the town ends the street part. */
function findTownInProvince(
  searchExactTowns: PlaceSearch,
  { street, towns: capitals }: StreetMatch,
): StreetMatch {
  const townQuery = street.slice(street.lastIndexOf(',') + 1);
  return {
    street: street.replace(LAST_COMMA_PART, ''),
    towns: searchExactTowns(townQuery).filter(town =>
      capitals.some(
        capital =>
          calculateGreatCircleKm(town.address, capital.address) <=
          PROVINCE_RADIUS_KM,
      ),
    ),
  };
}

function convertToSuggestions({
  street,
  towns,
}: StreetMatch): AddressSuggestion[] {
  if (street === '') {
    return towns.map(convertToSuggestion);
  }
  return towns.map(town => ({
    kind: 'street',
    title: street,
    subtitle: `${town.title}, ${town.subtitle}`,
    address: {
      ...town.address,
      label: composeAddressLabel(street, town.title),
    },
  }));
}

/** The index has no streets, so a street is kept as typed and placed at the centre of its town. */
export function suggestStreets(
  { searchExactTowns, searchSimilarTowns }: TownSearches,
  query: string,
): AddressSuggestion[] {
  const queryWithoutRegion = query.replace(LAST_COMMA_PART, '');
  // Without a number or a comma, the query is more likely an unknown place than a misspelt town.
  const canBeMisspelt = /[\d,]/.test(query);

  const match =
    findStreetMatch(query, searchExactTowns) ??
    (queryWithoutRegion.includes(',')
      ? findStreetMatch(queryWithoutRegion, searchExactTowns)
      : undefined) ??
    (canBeMisspelt ? findStreetMatch(query, searchSimilarTowns) : undefined);

  return match
    ? [findTownInProvince(searchExactTowns, match), match].flatMap(
        convertToSuggestions,
      )
    : [];
}
