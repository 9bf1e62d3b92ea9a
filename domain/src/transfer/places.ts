import MiniSearch, { type SearchOptions } from 'minisearch';

import { normalizeSearchText } from '../text';
import type { Address } from './models';

export type PlaceKind =
  'airport' | 'branch' | 'station' | 'port' | 'landmark' | 'town' | 'street';

export interface AddressSuggestion {
  kind: PlaceKind;
  title: string;
  /** The town or the region that tells homonyms apart. */
  subtitle: string;
  address: Address;
}

export interface Place extends AddressSuggestion {
  /** Other names: English, German, colloquial, or a code. */
  aliases: string[];
  /** Multiplies the text score, so that a city outranks a hamlet of a similar name. */
  rank: number;
}

export type PlaceSearch = (query: string) => Place[];

const KIND_KEYWORDS: Partial<Record<PlaceKind, string>> = {
  airport: 'aeroporto airport di terminal t1 t2 t3 1 2 3',
  station: 'stazione station train treno di',
  port: 'porto port cruise terminal crociere ferry traghetti di',
};

const MIN_FUZZY_TERM_LENGTH = 4;
const FUZZY_EDIT_RATIO = 0.25;
const TYPO_OPTIONS: SearchOptions = {
  fuzzy: term => term.length >= MIN_FUZZY_TERM_LENGTH && FUZZY_EDIT_RATIO,
  maxFuzzy: 2,
};

/** Finds the places whose title or alias is the query, ignoring case, accents and separators. The highest rank comes first. */
export function createExactPlaceSearch(places: readonly Place[]): PlaceSearch {
  const placesByName = new Map<string, Place[]>();
  for (const place of [...places].sort(
    (first, second) => second.rank - first.rank,
  )) {
    const names = [place.title, ...place.aliases].map(normalizeSearchText);
    for (const name of new Set(names)) {
      placesByName.set(name, [...(placesByName.get(name) ?? []), place]);
    }
  }
  return query => placesByName.get(normalizeSearchText(query)) ?? [];
}

/**
 * Indexes `places` for search as you type. Every word of a query must match by prefix; typos are
 * tried only when nothing does. Exact names come first.
 */
export function createPlaceSearch(
  places: readonly Place[],
  searchExactPlaces = createExactPlaceSearch(places),
): PlaceSearch {
  const index = new MiniSearch({
    fields: ['names', 'context'],
    tokenize: text => normalizeSearchText(text).split(' '),
    searchOptions: {
      boost: { names: 4 },
      boostDocument: (placeIndex: number) => places[placeIndex]?.rank ?? 1,
      combineWith: 'AND',
      prefix: true,
      // A long list of aliases must not lower a place's score.
      bm25: { k: 0.5, b: 0.3, d: 0.5 },
    },
  });
  index.addAll(
    places.map(({ kind, title, subtitle, aliases }, placeIndex) => ({
      id: placeIndex,
      names: [title, title.replace(/'/g, ''), ...aliases].join(' '),
      context: `${subtitle} ${KIND_KEYWORDS[kind] ?? ''}`,
    })),
  );

  return query => {
    const prefixResults = index.search(query);
    const results =
      prefixResults.length > 0
        ? prefixResults
        : index.search(query, TYPO_OPTIONS);
    const matches = results.flatMap(result => places[Number(result.id)] ?? []);
    return [...new Set([...searchExactPlaces(query), ...matches])];
  };
}

export function convertToSuggestion({
  kind,
  title,
  subtitle,
  address,
}: Place): AddressSuggestion {
  return { kind, title, subtitle, address };
}
