import { type Language, languageSchema } from '@corsia/domain';
import { createInstance, type i18n as I18n } from 'i18next';

import { resources } from './resources';

const LANGUAGE_STORAGE_KEY = 'corsia.console.language';

function readInitialLanguage(): Language {
  const preference =
    localStorage.getItem(LANGUAGE_STORAGE_KEY) ??
    navigator.language.slice(0, 2);
  return languageSchema.catch('en').parse(preference);
}

export function createI18n(): I18n {
  const i18n = createInstance();
  i18n.on('languageChanged', language => {
    document.documentElement.lang = language;
    localStorage.setItem(LANGUAGE_STORAGE_KEY, language);
  });
  void i18n.init({
    resources,
    lng: readInitialLanguage(),
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
