import { type Language, LANGUAGES } from '@corsia/domain';
import { createInstance, type i18n as I18n } from 'i18next';
import { findBestLanguageTag } from 'react-native-localize';

import { resources } from './resources';

export function getDeviceLanguage(): Language {
  return findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';
}

export async function createI18n(language: Language): Promise<I18n> {
  const i18n = createInstance();
  await i18n.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    // React Native renders strings as text, so escaping would show the entities.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
