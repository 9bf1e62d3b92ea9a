import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ListGroup, ListRow, showToast } from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useServices } from '@/hooks/useServices';
import { useQueuedMessages } from '@/modules/chat/hooks/useQueuedMessages';

export function SessionRows(): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { auth } = useServices();
  const getErrorMessage = useErrorMessage();
  const queuedMessageCount = useQueuedMessages().length;
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useMutation({
    mutationFn: () => auth.signOut(),
    onMutate: () => setIsConfirming(false),
    onSuccess: () => showToast(t('signOut.done')),
    onError: error => showToast(getErrorMessage(error), 'error'),
  });

  return (
    <>
      <ListGroup>
        <ListRow
          icon="log-out-outline"
          iconColor="text"
          accessory="none"
          title={t('signOut.action')}
          busy={signOut.isPending}
          onPress={() =>
            queuedMessageCount > 0 ? setIsConfirming(true) : signOut.mutate()
          }
        />
        <ListRow
          icon="trash-outline"
          destructive
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      <ConfirmSheet
        isVisible={isConfirming}
        destructive
        title={t('signOut.question')}
        message={t('signOut.queuedMessages', { count: queuedMessageCount })}
        confirmLabel={t('signOut.confirm')}
        onConfirm={() => signOut.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
