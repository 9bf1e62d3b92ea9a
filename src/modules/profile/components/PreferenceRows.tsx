import { LANGUAGES, type LocalizedText } from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type IconName, ListGroup, ListRow, OptionSheet } from '@/components';
import { useActiveLanguage } from '@/hooks/useActiveLanguage';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  preferencesActions,
  selectAppearance,
} from '@/store/preferences.slice';
import type { Appearance } from '@/theme';

/** Each in its own language, so that it can be found from the other. */
const LANGUAGE_NAMES: LocalizedText = { it: 'Italiano', en: 'English' };

const APPEARANCES: { value: Appearance; icon: IconName }[] = [
  { value: 'system', icon: 'phone-portrait-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
];

export function PreferenceRows(): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const language = useActiveLanguage();
  const appearance = useAppSelector(selectAppearance);
  const [openSheet, setOpenSheet] = useState<'language' | 'appearance' | null>(
    null,
  );

  return (
    <>
      <ListGroup>
        <ListRow
          icon="language-outline"
          title={t('language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="contrast"
          title={t('appearance.title')}
          value={t(`appearance.${appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
        <ListRow
          icon="document-text-outline"
          title={t('legal.title')}
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
      </ListGroup>
      <OptionSheet
        isVisible={openSheet === 'language'}
        title={t('language')}
        options={LANGUAGES.map(value => ({
          value,
          label: LANGUAGE_NAMES[value],
        }))}
        value={language}
        onChange={value => dispatch(preferencesActions.setLanguage(value))}
        onClose={() => setOpenSheet(null)}
      />
      <OptionSheet
        isVisible={openSheet === 'appearance'}
        title={t('appearance.title')}
        options={APPEARANCES.map(option => ({
          ...option,
          label: t(`appearance.${option.value}`),
        }))}
        value={appearance}
        onChange={value => dispatch(preferencesActions.setAppearance(value))}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
