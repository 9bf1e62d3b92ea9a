import { currentPasswordSchema, emailSchema } from '@corsia/domain';
import { useMutation } from '@tanstack/react-query';
import { Form, Formik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import { TextField } from '../../forms/fields';
import { useFieldErrors } from '../../forms/useFieldErrors';
import { useConnection } from '../../hooks/useConnection';
import { signInWithPassword } from '../../services/auth.service';
import { AuthLayout } from './AuthLayout';

const credentialsSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export function SignInPage(): ReactElement {
  const { t } = useTranslation();
  const connection = useConnection();
  const getFieldErrors = useFieldErrors();
  const signIn = useMutation({
    mutationFn: ({ email, password }: z.output<typeof credentialsSchema>) =>
      signInWithPassword(connection, email, password),
  });

  return (
    <AuthLayout title={t('auth.title')} description={t('auth.description')}>
      <Formik
        initialValues={{ email: '', password: '' }}
        validate={values => getFieldErrors(credentialsSchema, values)}
        onSubmit={values => signIn.mutate(credentialsSchema.parse(values))}
      >
        <Form className="auth-form" noValidate>
          <TextField
            name="email"
            label={t('auth.email')}
            type="email"
            autoComplete="username"
            autoFocus
          />
          <TextField
            name="password"
            label={t('auth.password')}
            type="password"
            autoComplete="current-password"
          />
          {signIn.error && <ErrorNotice error={signIn.error} />}
          <Button type="submit" variant="primary" isBusy={signIn.isPending}>
            {t('auth.signIn')}
          </Button>
        </Form>
      </Formik>
      <p className="caption">{t('auth.forgotPassword')}</p>
    </AuthLayout>
  );
}
