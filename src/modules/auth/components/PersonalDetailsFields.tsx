import { FormikProvider } from 'formik';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { FormikTextField, RequestError } from '@/components';

import type { PersonalDetailsForm } from '../hooks/usePersonalDetailsForm';

interface PersonalDetailsFieldsProps {
  form: PersonalDetailsForm;
  isNameLocked: boolean;
}

export function PersonalDetailsFields({
  form,
  isNameLocked,
}: PersonalDetailsFieldsProps): ReactElement {
  const { t } = useTranslation('auth');
  const lastNameRef = useRef<TextInput>(null);
  const phoneRef = useRef<TextInput>(null);
  const nameProps = {
    readOnly: isNameLocked,
    autoCapitalize: 'words',
    autoCorrect: false,
    returnKeyType: 'next',
    submitBehavior: 'submit',
  } as const;

  return (
    <FormikProvider value={form.formik}>
      <FormikTextField
        name="firstName"
        label={t('details.firstName')}
        autoComplete="given-name"
        onSubmitEditing={() => lastNameRef.current?.focus()}
        {...nameProps}
      />
      <FormikTextField
        ref={lastNameRef}
        name="lastName"
        label={t('details.lastName')}
        hint={t(isNameLocked ? 'details.nameLockedHint' : 'details.nameHint')}
        autoComplete="family-name"
        onSubmitEditing={() => phoneRef.current?.focus()}
        {...nameProps}
      />
      <FormikTextField
        ref={phoneRef}
        name="phone"
        label={t('details.phone')}
        hint={t('details.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="done"
        onSubmitEditing={() => form.formik.handleSubmit()}
      />
      <RequestError error={form.saveError} />
    </FormikProvider>
  );
}
