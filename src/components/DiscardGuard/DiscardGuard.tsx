import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../ConfirmSheet/ConfirmSheet';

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
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isEnabled, ({ data }) => {
    setBlockedAction(data.action);
    setIsConfirming(true);
  });

  return (
    <ConfirmSheet
      isVisible={isConfirming}
      destructive
      title={title}
      message={message}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={() => setIsConfirming(false)}
      onClose={() => {
        setBlockedAction(null);
        setIsConfirming(false);
      }}
      onHidden={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
