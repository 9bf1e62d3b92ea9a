export interface StreetQuery {
  street: string;
  townQuery: string;
}

const COUNTRY_SUFFIX = /[\s,]+(italia|italy)$/i;
const PROVINCE_SUFFIX = /\s+(\([A-Za-z]{2}\)|[A-Z]{2})$/;
const POSTAL_CODE = /\s*\b\d{5}\b/;
const MAX_TOWN_WORD_COUNT = 5;

function removePostalParts(query: string): string {
  return query
    .trim()
    .replace(COUNTRY_SUFFIX, '')
    .replace(PROVINCE_SUFFIX, '')
    .replace(POSTAL_CODE, '');
}

/** One word alone, such as the `Via` of `Via Roma`, is a street only when a comma ends it. */
function isPlausibleStreet(streetWords: string[]): boolean {
  return streetWords.length > 1 || streetWords.join('').endsWith(',');
}

/** Lists the ways to read `query` as a street and a town, longest town first. */
export function splitStreetQuery(query: string): StreetQuery[] {
  const text = removePostalParts(query)
    .replace(/\s*,\s*/g, ', ')
    .trim();
  const words = text.split(/\s+/);
  const readings: StreetQuery[] = [];

  for (
    let townIndex = Math.max(1, words.length - MAX_TOWN_WORD_COUNT);
    townIndex < words.length;
    townIndex += 1
  ) {
    const streetWords = words.slice(0, townIndex);
    const townQuery = words.slice(townIndex).join(' ');
    if (isPlausibleStreet(streetWords) && !/[\d,]/.test(townQuery)) {
      readings.push({
        street: streetWords.join(' ').replace(/,$/, ''),
        townQuery,
      });
    }
  }

  const [firstPart = '', ...otherParts] = text.split(', ');
  const townFirstReadings =
    otherParts.length > 0
      ? [{ street: otherParts.join(', '), townQuery: firstPart }]
      : [];
  return [...readings, ...townFirstReadings];
}
