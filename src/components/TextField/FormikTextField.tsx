import { useField } from 'formik';
import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from './TextField';

interface FormikTextFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur'
> {
  name: string;
}

/** Shows the field's validation message once it is touched; `error` takes precedence over it. */
export function FormikTextField({
  name,
  error,
  ...textFieldProps
}: FormikTextFieldProps): ReactElement {
  const [field, meta, helpers] = useField<string>(name);

  return (
    <TextField
      value={field.value}
      error={error ?? (meta.touched ? meta.error : undefined)}
      onChangeText={text => void helpers.setValue(text)}
      onBlur={() => void helpers.setTouched(true)}
      {...textFieldProps}
    />
  );
}
