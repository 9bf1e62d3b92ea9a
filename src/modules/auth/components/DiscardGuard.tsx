import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components';

interface DiscardGuardProps {
  isEnabled: boolean;
  title: string;
  message: string;
}

/** Asks before a back button or gesture closes a screen with unsaved input. */
export function DiscardGuard({
  isEnabled,
  title,
  message,
}: DiscardGuardProps): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isEnabled, ({ data }) => {
    setBlockedAction(data.action);
    setIsAsking(true);
  });

  return (
    <ConfirmSheet
      isVisible={isAsking}
      destructive
      title={title}
      message={message}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={() => setIsAsking(false)}
      onClose={() => {
        setBlockedAction(null);
        setIsAsking(false);
      }}
      onHidden={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
