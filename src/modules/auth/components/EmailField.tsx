import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';

import { FormikTextField } from '@/components';

interface EmailFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'returnKeyType' | 'onSubmitEditing' | 'submitBehavior'
> {
  label: string;
}

export function EmailField(props: EmailFieldProps): ReactElement {
  return (
    <FormikTextField
      name="email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
