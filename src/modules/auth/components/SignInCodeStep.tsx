import type { ReactElement } from 'react';

import { useActiveLanguage } from '@/hooks/useActiveLanguage';
import { useOperation } from '@/hooks/useOperation';

import { useCodeVerification } from '../hooks/useCodeVerification';
import { type SentCode, useSignInCodeRequest } from '../hooks/useCodeRequest';
import { CodeStep } from './CodeStep';

interface SignInCodeStepProps {
  sentCode: SentCode;
  onVerified?: () => void;
}

export function SignInCodeStep({
  sentCode,
  onVerified,
}: SignInCodeStepProps): ReactElement {
  const language = useActiveLanguage();
  const verifySignInCode = useOperation('verifySignInCode');
  const verification = useCodeVerification(
    entry => verifySignInCode.mutateAsync({ ...entry, language }),
    onVerified,
  );
  const codeRequest = useSignInCodeRequest();

  return (
    <CodeStep
      sentCode={sentCode}
      verification={verification}
      codeRequest={codeRequest}
    />
  );
}
