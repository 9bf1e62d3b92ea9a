import { createInstance } from 'i18next';
import { resources } from '../../../src/i18n/resources';

export function createTranslator(language: string) {
  return createInstance().init({
    resources,
    lng: language,
    defaultNS: 'common',
    interpolation: { escapeValue: false },
    parseMissingKeyHandler: key => {
      throw new Error(`key ${key} has no ${language} translation`);
    },
  });
}
