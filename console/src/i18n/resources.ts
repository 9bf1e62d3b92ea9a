import { en } from './locales/en';
import { it } from './locales/it';

/** A key that the Italian lacks fails the type check. */
export const resources = {
  en: { translation: en },
  it: { translation: it satisfies typeof en },
};
