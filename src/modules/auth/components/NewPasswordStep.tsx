import { newPasswordSchema } from '@corsia/domain';
import { useMutation } from '@tanstack/react-query';
import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  RequestError,
  Screen,
  ScreenHeader,
  showToast,
} from '@/components';
import { useFormValidator } from '@/hooks/useFormValidator';
import { useServices } from '@/hooks/useServices';

import { PasswordField } from './PasswordField';
import { StepHeading } from './StepHeading';

const formSchema = z.object({ newPassword: newPasswordSchema });

/** Follows a sign-in by code, which stands in for the current password. */
export function NewPasswordStep({
  onSaved,
}: {
  onSaved: () => void;
}): ReactElement {
  const { t } = useTranslation('auth');
  const { auth } = useServices();
  const save = useMutation({
    mutationFn: (newPassword: string) => auth.setPassword(newPassword),
    onSuccess: () => {
      showToast(t('newPassword.saved'), 'success');
      onSaved();
    },
  });
  const formik = useFormik({
    initialValues: { newPassword: '' },
    validate: useFormValidator(formSchema),
    onSubmit: ({ newPassword }) => save.mutate(newPassword),
  });

  return (
    <Screen header={<ScreenHeader />}>
      <StepHeading title={t('newPassword.title')}>
        {t('newPassword.message')}
      </StepHeading>
      <FormikProvider value={formik}>
        <PasswordField
          name="newPassword"
          label={t('newPassword.label')}
          autoFocus
          returnKeyType="done"
          onSubmitEditing={() => formik.handleSubmit()}
        />
      </FormikProvider>
      <RequestError error={save.error} />
      <Button
        label={t('newPassword.save')}
        busy={save.isPending}
        onPress={formik.handleSubmit}
      />
    </Screen>
  );
}
