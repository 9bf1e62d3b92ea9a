import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, RequestError, Screen, ScreenHeader } from '@/components';
import { useServices } from '@/hooks/useServices';
import { NewPasswordStep } from '@/modules/auth/components/NewPasswordStep';
import { SignInCodeStep } from '@/modules/auth/components/SignInCodeStep';
import { StepHeading } from '@/modules/auth/components/StepHeading';
import { UserGate } from '@/modules/auth/components/UserGate';
import {
  type SentCode,
  useSignInCodeRequest,
} from '@/modules/auth/hooks/useCodeRequest';
import type { RootScreenProps } from '@/navigation/types';

import { PasswordChangeForm } from '../components/PasswordChangeForm';

/** A new password needs proof of ownership: the current password, or else an emailed code. */
export function PasswordScreen({
  navigation,
}: RootScreenProps<'Password'>): ReactElement {
  const { t } = useTranslation(['profile', 'auth']);
  const hasPassword = useServices().auth.hasPassword();
  const codeRequest = useSignInCodeRequest();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [isCodeVerified, setIsCodeVerified] = useState(false);

  if (isCodeVerified) {
    return <NewPasswordStep onSaved={navigation.goBack} />;
  }
  if (sentCode) {
    return (
      <SignInCodeStep
        sentCode={sentCode}
        onVerified={() => setIsCodeVerified(true)}
      />
    );
  }
  return (
    <UserGate>
      {({ email }) => (
        <Screen header={<ScreenHeader />}>
          <StepHeading
            title={t(
              hasPassword ? 'password.changeTitle' : 'password.setTitle',
            )}
          >
            {hasPassword
              ? t('password.changeMessage')
              : t('password.setMessage', { email })}
          </StepHeading>
          {hasPassword && <PasswordChangeForm onSaved={navigation.goBack} />}
          <RequestError error={codeRequest.error} />
          <Button
            variant={hasPassword ? 'plain' : 'primary'}
            label={t(
              hasPassword ? 'auth:password.forgot' : 'auth:email.sendCode',
            )}
            busy={codeRequest.isPending}
            onPress={() =>
              codeRequest.mutate(email, { onSuccess: setSentCode })
            }
          />
        </Screen>
      )}
    </UserGate>
  );
}
