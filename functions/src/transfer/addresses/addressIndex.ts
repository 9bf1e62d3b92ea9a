import {
  type AddressSuggestion,
  AIRPORTS,
  convertToSuggestion,
  createPlaceSearch,
  type Place,
  type PlaceSearch,
} from '@corsia/domain';

import { loadGeography, type Town } from './geography';
import { SITES } from './sites';
import { suggestStreets } from './suggestStreets';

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

export async function suggestAddresses(
  query: string,
): Promise<AddressSuggestion[]> {
  const searchPlaces = await (placeSearch ??= buildPlaceSearch());
  // The province stays for a place, because it tells homonyms apart: `Castro LE`.
  const placeQuery = query.replace(COUNTRY_SUFFIX, '').replace(POSTAL_CODE, '');
  const places = STREET_PREFIX.test(query)
    ? []
    : searchPlaces(placeQuery.replace(FILLER_WORDS, ''));
  const suggestions =
    places.length > 0
      ? places.map(convertToSuggestion)
      : suggestStreets(searchPlaces, placeQuery.replace(PROVINCE_SUFFIX, ''));
  return suggestions.slice(0, MAX_SUGGESTION_COUNT);
}
