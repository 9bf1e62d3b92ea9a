import englishNames from 'i18n-iso-countries/langs/en.json';
import italianNames from 'i18n-iso-countries/langs/it.json';

import type { Language } from '../text';

export const ITALY = 'IT';

const NAMES_BY_LANGUAGE: Record<Language, Record<string, string | string[]>> = {
  en: englishNames.countries,
  it: italianNames.countries,
};

/** ISO 3166-1 alpha-2. */
export const COUNTRY_CODES = Object.keys(englishNames.countries);

/** The official name first, then any other that people use. */
export function listCountryNames(code: string, language: Language): string[] {
  return [NAMES_BY_LANGUAGE[language][code] ?? code].flat();
}

export function getCountryName(code: string, language: Language): string {
  return listCountryNames(code, language)[0] ?? code;
}
