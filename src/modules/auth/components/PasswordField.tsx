import { MIN_PASSWORD_LENGTH } from '@corsia/domain';
import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput, TextInputProps } from 'react-native';

import { FormikTextField, IconButton } from '@/components';

interface PasswordFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'returnKeyType' | 'onSubmitEditing' | 'submitBehavior'
> {
  name: 'currentPassword' | 'newPassword';
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function PasswordField(props: PasswordFieldProps): ReactElement {
  const { t } = useTranslation('auth');
  const [isVisible, setIsVisible] = useState(false);
  const isNew = props.name === 'newPassword';

  return (
    <FormikTextField
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      hint={
        isNew
          ? t('newPassword.hint', { minLength: MIN_PASSWORD_LENGTH })
          : undefined
      }
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'password.hide' : 'password.show')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
