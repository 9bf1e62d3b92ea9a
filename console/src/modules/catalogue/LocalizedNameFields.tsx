import { LANGUAGES } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldGrid, TextField } from '../../forms/fields';

/** `name` is the path of a `LocalizedText` in the form. */
export function LocalizedNameFields({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldGrid>
      {LANGUAGES.map(language => (
        <TextField
          key={language}
          name={`${name}.${language}`}
          label={t(`catalogue.localizedNames.${language}`)}
        />
      ))}
    </FieldGrid>
  );
}
