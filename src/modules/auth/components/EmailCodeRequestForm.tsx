import { emailSchema } from '@corsia/domain';
import { Formik } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, RequestError } from '@/components';
import { useFormValidator } from '@/hooks/useFormValidator';

import type { CodeRequest, SentCode } from '../hooks/useCodeRequest';
import { isConnectionError } from '../isConnectionError';
import { EmailField } from './EmailField';

const formSchema = z.object({ email: emailSchema });

interface EmailCodeRequestFormProps {
  label: string;
  codeRequest: CodeRequest;
  onCodeSent: (sentCode: SentCode) => void;
  initialEmail?: string;
  autoFocus?: boolean;
  renderSecondaryAction?: (typedEmail: string) => ReactNode;
}

export function EmailCodeRequestForm({
  label,
  codeRequest,
  onCodeSent,
  initialEmail = '',
  autoFocus,
  renderSecondaryAction,
}: EmailCodeRequestFormProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const validate = useFormValidator(formSchema);

  return (
    <Formik
      initialValues={{ email: initialEmail }}
      validate={validate}
      validateOnBlur={false}
      onSubmit={({ email }) =>
        codeRequest.mutate(email, { onSuccess: onCodeSent })
      }
    >
      {({ handleSubmit, values }) => (
        <>
          <EmailField
            label={label}
            autoFocus={autoFocus}
            returnKeyType="send"
            onSubmitEditing={() => handleSubmit()}
          />
          <RequestError error={codeRequest.error} />
          <Button
            label={
              isConnectionError(codeRequest.error)
                ? t('common:actions.retry')
                : t('email.sendCode')
            }
            busy={codeRequest.isPending}
            onPress={handleSubmit}
          />
          {renderSecondaryAction?.(values.email)}
        </>
      )}
    </Formik>
  );
}
