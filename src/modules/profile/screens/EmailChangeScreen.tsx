import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader, showToast } from '@/components';
import { useOperation } from '@/hooks/useOperation';
import { CodeStep } from '@/modules/auth/components/CodeStep';
import { EmailCodeRequestForm } from '@/modules/auth/components/EmailCodeRequestForm';
import { StepHeading } from '@/modules/auth/components/StepHeading';
import { useCodeVerification } from '@/modules/auth/hooks/useCodeVerification';
import {
  type SentCode,
  useCodeRequest,
} from '@/modules/auth/hooks/useCodeRequest';
import type { RootScreenProps } from '@/navigation/types';

export function EmailChangeScreen({
  navigation,
}: RootScreenProps<'EmailChange'>): ReactElement {
  const { t } = useTranslation('profile');
  const requestEmailChange = useOperation('requestEmailChange');
  const confirmEmailChange = useOperation('confirmEmailChange');
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const codeRequest = useCodeRequest(email =>
    requestEmailChange.mutateAsync({ email }),
  );
  const verification = useCodeVerification(
    input => confirmEmailChange.mutateAsync(input),
    () => {
      showToast(t('emailChange.done'), 'success');
      navigation.goBack();
    },
  );

  function returnToAddress(): void {
    verification.reset();
    setSentCode(null);
  }

  if (sentCode) {
    return (
      <CodeStep
        sentCode={sentCode}
        verification={verification}
        codeRequest={codeRequest}
        onBack={returnToAddress}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader />}>
      <StepHeading title={t('emailChange.title')}>
        {t('emailChange.message')}
      </StepHeading>
      <EmailCodeRequestForm
        label={t('emailChange.label')}
        initialEmail={codeRequest.variables}
        autoFocus
        codeRequest={codeRequest}
        onCodeSent={setSentCode}
      />
    </Screen>
  );
}
