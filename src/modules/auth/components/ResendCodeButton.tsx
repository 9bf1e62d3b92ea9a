import { SECOND_MS } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

interface ResendCodeButtonProps {
  resendAt: number;
  busy: boolean;
  onPress: () => void;
}

export function ResendCodeButton({
  resendAt,
  busy,
  onPress,
}: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  const { formatCountdown } = useFormatters();
  const remainingMs = resendAt - useNow(SECOND_MS);
  const isWaiting = remainingMs > 0;

  return (
    <Button
      variant="tonal"
      label={
        isWaiting
          ? t('code.resendIn', { countdown: formatCountdown(remainingMs) })
          : t('code.resend')
      }
      disabled={isWaiting}
      busy={busy}
      onPress={onPress}
    />
  );
}
