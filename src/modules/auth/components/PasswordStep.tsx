import { currentPasswordSchema, emailSchema } from '@corsia/domain';
import { useMutation } from '@tanstack/react-query';
import { FormikProvider, useFormik } from 'formik';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { z } from 'zod';

import { Button, RequestError, Screen, ScreenHeader } from '@/components';
import { useFormValidator } from '@/hooks/useFormValidator';
import { useServices } from '@/hooks/useServices';

import { type SentCode, useSignInCodeRequest } from '../hooks/useCodeRequest';
import { isConnectionError } from '../isConnectionError';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { StepHeading } from './StepHeading';

const formSchema = z.object({
  email: emailSchema,
  currentPassword: currentPasswordSchema,
});

interface PasswordStepProps {
  initialEmail: string;
  onResetCodeSent: (sentCode: SentCode) => void;
}

export function PasswordStep({
  initialEmail,
  onResetCodeSent,
}: PasswordStepProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { auth } = useServices();
  const passwordRef = useRef<TextInput>(null);
  const codeRequest = useSignInCodeRequest();
  const signIn = useMutation({
    mutationFn: ({ email, currentPassword }: z.output<typeof formSchema>) =>
      auth.signInWithPassword(email, currentPassword),
    onMutate: codeRequest.reset,
  });
  const formik = useFormik({
    initialValues: { email: initialEmail, currentPassword: '' },
    validate: useFormValidator(formSchema),
    onSubmit: values => signIn.mutate(formSchema.parse(values)),
  });

  function requestResetCode(): void {
    signIn.reset();
    void formik.setTouched({ email: true });
    if (emailSchema.safeParse(formik.values.email).success) {
      codeRequest.mutate(formik.values.email, { onSuccess: onResetCodeSent });
    }
  }

  return (
    <Screen header={<ScreenHeader />}>
      <StepHeading title={t('password.title')}>
        {t('password.message')}
      </StepHeading>
      <FormikProvider value={formik}>
        <EmailField
          label={t('email.label')}
          autoFocus={initialEmail === ''}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        <PasswordField
          ref={passwordRef}
          name="currentPassword"
          label={t('password.label')}
          autoFocus={initialEmail !== ''}
          returnKeyType="go"
          onSubmitEditing={() => formik.handleSubmit()}
        />
      </FormikProvider>
      <RequestError error={signIn.error ?? codeRequest.error} />
      <Button
        label={t(
          isConnectionError(signIn.error)
            ? 'common:actions.retry'
            : 'common:actions.signIn',
        )}
        busy={signIn.isPending}
        onPress={formik.handleSubmit}
      />
      <Button
        variant="plain"
        label={t('password.forgot')}
        busy={codeRequest.isPending}
        onPress={requestResetCode}
      />
    </Screen>
  );
}
