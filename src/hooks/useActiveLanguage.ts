import type { Language } from '@corsia/domain';
import { useTranslation } from 'react-i18next';

export function useActiveLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
