import {
  type AddressSuggestion,
  AIRPORTS,
  composeAddressLabel,
  convertToSuggestion,
  createPlaceSearch,
  isExactPlaceName,
  type Place,
  type PlaceSearch,
} from '@corsia/domain';

import { loadGeography, type Town } from './geography';
import { SITES } from './sites';
import { splitStreetQuery } from './splitStreetQuery';

const MAX_SUGGESTION_COUNT = 8;

let placeSearch: Promise<PlaceSearch> | undefined;

function convertTownToPlace({
  name,
  province,
  region,
  lat,
  lng,
  aliases,
  rank,
}: Town): Place {
  return {
    kind: 'town',
    title: name,
    subtitle: `${region} (${province})`,
    address: { label: name, lat, lng, airportCode: null },
    aliases,
    rank,
  };
}

async function buildPlaceSearch(): Promise<PlaceSearch> {
  const { towns } = await loadGeography();
  return createPlaceSearch([
    ...AIRPORTS,
    ...SITES,
    ...towns.map(convertTownToPlace),
  ]);
}

/** The index has no streets, so a street is kept as typed and placed at the centre of its town. */
function suggestStreets(
  searchPlaces: PlaceSearch,
  query: string,
): AddressSuggestion[] {
  const readings = splitStreetQuery(query).map(reading => ({
    ...reading,
    towns: searchPlaces(reading.townQuery).filter(
      place => place.kind === 'town',
    ),
  }));
  const exactReadings = readings.map(reading => ({
    ...reading,
    towns: reading.towns.filter(town =>
      isExactPlaceName(town, reading.townQuery),
    ),
  }));
  // Without a number or a comma, the query is more likely an unknown place than a misspelt town.
  const candidates = /[\d,]/.test(query)
    ? [...exactReadings, ...readings]
    : exactReadings;
  const reading = candidates.find(({ towns }) => towns.length > 0);
  if (!reading) {
    return [];
  }
  return reading.towns.map(town => ({
    kind: 'street',
    title: reading.street,
    subtitle: `${town.title}, ${town.subtitle}`,
    address: {
      ...town.address,
      label: composeAddressLabel(reading.street, town.title),
    },
  }));
}

export async function suggestAddresses(
  query: string,
): Promise<AddressSuggestion[]> {
  const searchPlaces = await (placeSearch ??= buildPlaceSearch());
  const places = searchPlaces(query);
  const suggestions =
    places.length > 0
      ? places.map(convertToSuggestion)
      : suggestStreets(searchPlaces, query);
  return suggestions.slice(0, MAX_SUGGESTION_COUNT);
}
