export interface StreetQuery {
  street: string;
  townQuery: string;
}

/** Italian and English words that begin a street or a hotel's name, and name nothing alone. */
const STREET_TYPE =
  /^(via|viale|v\.le|vicolo|corso|c\.so|piazza|p\.z?za|piazzale|largo|strada|lungomare|hotel|albergo)$/i;
const TRAILING_CONNECTOR = /(,|\s+(di|a|in))$/;
const MAX_TOWN_WORD_COUNT = 5;

function listTownLastSplits(words: string[]): StreetQuery[] {
  return words
    .map((_, townIndex) => ({
      street: words.slice(0, townIndex).join(' '),
      townQuery: words.slice(townIndex).join(' '),
    }))
    .slice(1)
    .slice(-MAX_TOWN_WORD_COUNT);
}

/** The street starts after a comma, or at a word such as `Via`. */
function listTownFirstSplits(words: string[]): StreetQuery[] {
  const streetIndex = words.findIndex(
    (word, index) => STREET_TYPE.test(word) || words[index - 1]?.endsWith(','),
  );
  if (streetIndex < 1) {
    return [];
  }
  const townQuery = words.slice(0, streetIndex).join(' ').replace(/,$/, '');
  return [{ street: words.slice(streetIndex).join(' '), townQuery }];
}

/** Lists the ways to read `query` as a street and a town, longest town first. */
export function splitStreetQuery(query: string): StreetQuery[] {
  const words = query
    .replace(/\s*,\s*/g, ', ')
    .trim()
    .split(/\s+/);

  return [...listTownLastSplits(words), ...listTownFirstSplits(words)]
    .filter(
      ({ street, townQuery }) =>
        !STREET_TYPE.test(street) && !/[\d,]/.test(townQuery),
    )
    .map(({ street, townQuery }) => ({
      street: street.replace(TRAILING_CONNECTOR, ''),
      townQuery,
    }));
}
