import { isNameLocked, type User } from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DiscardGuard,
  ListGroup,
  ListRow,
  Screen,
  Section,
  showToast,
} from '@/components';
import { PersonalDetailsFields } from '@/modules/auth/components/PersonalDetailsFields';
import { UserGate } from '@/modules/auth/components/UserGate';
import { usePersonalDetailsForm } from '@/modules/auth/hooks/usePersonalDetailsForm';

function AccountForm({ user }: { user: User }): ReactElement {
  const { t } = useTranslation(['profile', 'auth', 'common']);
  const navigation = useNavigation();
  const form = usePersonalDetailsForm(user);
  const { formik, isSaved, isSaving } = form;

  // Runs after the render that disables the guard, which would otherwise block the navigation.
  useEffect(() => {
    if (isSaved) {
      showToast(t('account.saved'), 'success');
      navigation.goBack();
    }
  }, [isSaved, navigation, t]);

  return (
    <Screen
      title={t('account.title')}
      footer={
        <Button
          label={t('common:actions.save')}
          disabled={!formik.dirty}
          busy={isSaving}
          onPress={formik.handleSubmit}
        />
      }
    >
      <PersonalDetailsFields form={form} isNameLocked={isNameLocked(user)} />
      <Section title={t('account.signIn')}>
        <ListGroup>
          <ListRow
            icon="mail-outline"
            title={t('auth:email.label')}
            subtitle={user.email}
            onPress={() => navigation.navigate('EmailChange')}
          />
          <ListRow
            icon="key-outline"
            title={t('auth:password.label')}
            subtitle={t('account.passwordHint')}
            onPress={() => navigation.navigate('Password')}
          />
        </ListGroup>
      </Section>
      <DiscardGuard
        isEnabled={formik.dirty && !isSaved}
        title={t('account.discardTitle')}
        message={t('account.discardMessage')}
      />
    </Screen>
  );
}

export function AccountScreen(): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <UserGate title={t('account.title')}>
      {user => <AccountForm user={user} />}
    </UserGate>
  );
}
