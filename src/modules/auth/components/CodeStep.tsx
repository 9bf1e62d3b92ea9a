import { EMAIL_CODE_LENGTH, EMAIL_CODE_VALIDITY_MINUTES } from '@corsia/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FieldError,
  RequestError,
  Screen,
  ScreenHeader,
  showToast,
  Text,
} from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import type { CodeVerification } from '../hooks/useCodeVerification';
import type { CodeRequest, SentCode } from '../hooks/useCodeRequest';
import { isConnectionError } from '../isConnectionError';
import { CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';
import { StepHeading } from './StepHeading';

interface CodeStepProps {
  sentCode: SentCode;
  verification: CodeVerification;
  codeRequest: CodeRequest;
  onBack?: () => void;
}

/** Submits the code as soon as it is complete. */
export function CodeStep({
  sentCode,
  verification,
  codeRequest,
  onBack,
}: CodeStepProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const getErrorMessage = useErrorMessage();
  const [code, setCode] = useState('');
  const [resendAt, setResendAt] = useState(sentCode.resendAt);
  const isChecking = verification.isPending || verification.isSuccess;
  const canRetry = isConnectionError(verification.error);

  function changeCode(newCode: string): void {
    if (isChecking || newCode === code) {
      return;
    }
    setCode(newCode);
    verification.reset();
    if (newCode.length === EMAIL_CODE_LENGTH) {
      verification.mutate({ email: sentCode.email, code: newCode });
    }
  }

  function resendCode(): void {
    codeRequest.mutate(sentCode.email, {
      onSuccess: resentCode => {
        setResendAt(resentCode.resendAt);
        changeCode('');
        showToast(t('code.resent'), 'success');
      },
    });
  }

  return (
    <Screen header={<ScreenHeader onBack={onBack} />}>
      <StepHeading title={t('code.title')}>
        {t('code.sentTo')} <Text variant="bodyStrong">{sentCode.email}</Text>.{' '}
        {t('code.validity', { minutes: EMAIL_CODE_VALIDITY_MINUTES })}
      </StepHeading>
      <CodeInput
        code={code}
        isInvalid={verification.isError && !canRetry}
        onChange={changeCode}
      />
      <FieldError
        message={
          verification.error ? getErrorMessage(verification.error) : undefined
        }
      />
      {(isChecking || canRetry) && (
        <Button
          label={isChecking ? t('code.checking') : t('common:actions.retry')}
          busy={isChecking}
          onPress={() => verification.mutate({ email: sentCode.email, code })}
        />
      )}
      <RequestError error={codeRequest.error} />
      {!isChecking && (
        <ResendCodeButton
          resendAt={resendAt}
          busy={codeRequest.isPending}
          onPress={resendCode}
        />
      )}
      <Text variant="caption" color="textSecondary" align="center">
        {t('code.spamHint')}
      </Text>
    </Screen>
  );
}
