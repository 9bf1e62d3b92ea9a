import { LANGUAGES } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../hooks/useFormatters';
import { FilterSelect } from './FilterSelect';

export function LanguageSelect(): ReactElement {
  const { t, i18n } = useTranslation();
  const { language } = useFormatters();
  return (
    <FilterSelect
      label={t('common.language')}
      value={language}
      values={LANGUAGES}
      getLabel={code => t(`common.languages.${code}`, { lng: code })}
      onChange={code => void i18n.changeLanguage(code)}
    />
  );
}
