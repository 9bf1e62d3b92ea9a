import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../BottomSheet/BottomSheet';
import { Button } from '../Button/Button';
import { RequestError } from '../RequestError/RequestError';
import { Text } from '../Text/Text';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  onShow?: () => void;
  onHidden?: () => void;
  /** Styles the confirm button as destructive and makes cancelling the primary action. */
  destructive?: boolean;
  busy?: boolean;
  error?: Error | null;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive = false,
  busy = false,
  error = null,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation('common');

  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            busy={busy}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('actions.cancel')}
            variant={destructive ? 'primary' : 'plain'}
            disabled={busy}
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
      {children}
      <RequestError error={error} />
    </BottomSheet>
  );
}
