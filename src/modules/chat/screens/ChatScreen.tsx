import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components';
import { useUserSession } from '@/hooks/useUserSession';
import type { TabScreenProps } from '@/navigation/types';

import { ChatHeader } from '../components/ChatHeader';
import { Conversation } from '../components/Conversation';

export function ChatScreen({
  navigation,
  route,
}: TabScreenProps<'Chat'>): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const userSession = useUserSession();

  if (!userSession) {
    return (
      <Screen header={<ChatHeader />}>
        <EmptyState
          icon="chatbubbles-outline"
          title={t('guest.title')}
          message={t('guest.message')}
          action={{
            label: t('common:actions.signIn'),
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={<ChatHeader />} scrollable={false} padded={false}>
      <Conversation
        messageQueue={userSession.messageQueue}
        booking={route.params ?? null}
        onRemoveBooking={() => navigation.replaceParams(undefined)}
      />
    </Screen>
  );
}
