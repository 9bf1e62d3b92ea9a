import {
  type AddressSuggestion,
  AIRPORTS,
  convertToSuggestion,
  createExactPlaceSearch,
  createPlaceSearch,
  type Place,
  type PlaceSearch,
} from '@corsia/domain';

import { loadGeography, type Town } from './geography';
import { SITES } from './sites';
import { suggestStreets, type TownSearches } from './suggestStreets';

const MAX_SUGGESTION_COUNT = 8;

/** Leaves the `Italia` of `Corso Italia`. */
const COUNTRY_SUFFIX =
  /(?<!via|viale|corso|piazza|hotel)[\s,]+(italia|italy)$/i;
const PROVINCE_SUFFIX = /[\s,]+(\([A-Za-z]{2}\)|[A-Z]{2})$/;
const POSTAL_CODE = /\s*\b\d{5}\b/;
/** Skips the place search, in which `Via Roma` would match Viano in Emilia-Romagna by prefix. */
const STREET_PREFIX = /^(via|viale|vicolo|corso)\s/i;
const FILLER_WORDS =
  /\b(centro( storico)?|(city )?cent(re|er)|downtown|international|internazionale)\b/gi;

interface AddressIndex extends TownSearches {
  searchPlaces: PlaceSearch;
}

let addressIndex: Promise<AddressIndex> | undefined;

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

function restrictToTowns(searchPlaces: PlaceSearch): PlaceSearch {
  return query => searchPlaces(query).filter(place => place.kind === 'town');
}

async function buildAddressIndex(): Promise<AddressIndex> {
  const { towns } = await loadGeography();
  const places = [...AIRPORTS, ...SITES, ...towns.map(convertTownToPlace)];
  const searchExactPlaces = createExactPlaceSearch(places);
  const searchPlaces = createPlaceSearch(places, searchExactPlaces);
  return {
    searchPlaces,
    searchExactTowns: restrictToTowns(searchExactPlaces),
    searchSimilarTowns: restrictToTowns(searchPlaces),
  };
}

export async function suggestAddresses(
  query: string,
): Promise<AddressSuggestion[]> {
  const { searchPlaces, ...townSearches } = await (addressIndex ??=
    buildAddressIndex());
  // The province stays for a place, because it tells homonyms apart: `Castro LE`.
  const placeQuery = query.replace(COUNTRY_SUFFIX, '').replace(POSTAL_CODE, '');
  const places = STREET_PREFIX.test(query)
    ? []
    : searchPlaces(placeQuery.replace(FILLER_WORDS, ''));
  const suggestions =
    places.length > 0
      ? places.map(convertToSuggestion)
      : suggestStreets(townSearches, placeQuery.replace(PROVINCE_SUFFIX, ''));
  return suggestions.slice(0, MAX_SUGGESTION_COUNT);
}
