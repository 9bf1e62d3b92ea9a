import { isIdentityVerified, type PaymentChoice } from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, OfflineBanner } from '@/components';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';

interface ConfirmPaymentButtonProps {
  choice: PaymentChoice;
  payableCents: number;
  busy: boolean;
  disabled?: boolean;
  onConfirm: () => void;
}

/** Becomes the way to Identity when the customer chooses to pay in person without a verified identity. */
export function ConfirmPaymentButton({
  choice,
  payableCents,
  busy,
  disabled = false,
  onConfirm,
}: ConfirmPaymentButtonProps): ReactElement {
  const { t } = useTranslation('checkout');
  const navigation = useNavigation();
  const { formatPrice } = useFormatters();
  const isOnline = useIsOnline();
  const user = useCurrentUser().data;
  const needsIdentity =
    choice.kind === 'in_person' && !(user && isIdentityVerified(user));

  return (
    <>
      <OfflineBanner />
      {needsIdentity ? (
        <Button
          icon="shield-checkmark-outline"
          label={t('payment.verifyIdentity')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('Identity')}
        />
      ) : (
        <Button
          icon="lock-closed"
          label={t('confirm', { price: formatPrice(payableCents) })}
          busy={busy}
          disabled={disabled || !isOnline}
          onPress={onConfirm}
        />
      )}
    </>
  );
}
