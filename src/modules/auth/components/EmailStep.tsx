import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Panel, Screen, Text, useBottomInset } from '@/components';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { spacing } from '@/theme';

import { type SentCode, useSignInCodeRequest } from '../hooks/useCodeRequest';
import { EmailCodeRequestForm } from './EmailCodeRequestForm';
import { LegalConsent } from './LegalConsent';
import { SignInHero } from './SignInHero';

interface EmailStepProps {
  onCodeSent: (sentCode: SentCode) => void;
  onUsePassword: (typedEmail: string) => void;
}

export function EmailStep({
  onCodeSent,
  onUsePassword,
}: EmailStepProps): ReactElement {
  const { t } = useTranslation('auth');
  const codeRequest = useSignInCodeRequest();
  const isKeyboardVisible = useIsKeyboardVisible();
  const bottomInset = useBottomInset();

  return (
    <Screen padded={false} hero={<SignInHero isCompact={isKeyboardVisible} />}>
      <Panel style={{ paddingBottom: bottomInset }}>
        <View style={styles.heading}>
          <Text role="heading" variant="title">
            {t('email.title')}
          </Text>
          <Text color="textSecondary">{t('email.message')}</Text>
        </View>
        <EmailCodeRequestForm
          label={t('email.label')}
          codeRequest={codeRequest}
          onCodeSent={onCodeSent}
          renderSecondaryAction={typedEmail => (
            <Button
              variant="plain"
              label={t('email.usePassword')}
              onPress={() => onUsePassword(typedEmail)}
            />
          )}
        />
        <LegalConsent />
      </Panel>
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs } });
