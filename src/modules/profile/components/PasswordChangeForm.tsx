import {
  currentPasswordSchema,
  hasErrorCode,
  newPasswordSchema,
} from '@corsia/domain';
import { useMutation } from '@tanstack/react-query';
import { FormikProvider, useFormik } from 'formik';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { z } from 'zod';

import { Button, RequestError, showToast } from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormValidator } from '@/hooks/useFormValidator';
import { useServices } from '@/hooks/useServices';
import { PasswordField } from '@/modules/auth/components/PasswordField';

const formSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function PasswordChangeForm({
  onSaved,
}: {
  onSaved: () => void;
}): ReactElement {
  const { t } = useTranslation(['profile', 'auth']);
  const { auth } = useServices();
  const getErrorMessage = useErrorMessage();
  const newPasswordRef = useRef<TextInput>(null);
  const change = useMutation({
    mutationFn: ({
      currentPassword,
      newPassword,
    }: z.output<typeof formSchema>) =>
      auth.changePassword(currentPassword, newPassword),
    onSuccess: () => {
      showToast(t('auth:newPassword.saved'), 'success');
      onSaved();
    },
  });
  const formik = useFormik({
    initialValues: { currentPassword: '', newPassword: '' },
    validate: useFormValidator(formSchema),
    onSubmit: values => change.mutate(values),
  });
  const isRefused = hasErrorCode(change.error, 'password_incorrect');
  const isRefusedPasswordTyped =
    isRefused &&
    change.variables?.currentPassword === formik.values.currentPassword;

  return (
    <FormikProvider value={formik}>
      <PasswordField
        name="currentPassword"
        label={t('password.current')}
        error={
          isRefusedPasswordTyped ? getErrorMessage(change.error) : undefined
        }
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => newPasswordRef.current?.focus()}
      />
      <PasswordField
        ref={newPasswordRef}
        name="newPassword"
        label={t('auth:newPassword.label')}
        returnKeyType="done"
        onSubmitEditing={() => formik.handleSubmit()}
      />
      <RequestError error={isRefused ? null : change.error} />
      <Button
        label={t('auth:newPassword.save')}
        busy={change.isPending}
        onPress={formik.handleSubmit}
      />
    </FormikProvider>
  );
}
