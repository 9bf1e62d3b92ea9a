import type { OperationResult } from '@corsia/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  ListGroup,
  ListRow,
  TextField,
} from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/hooks/useFormatters';
import { useOperation } from '@/hooks/useOperation';
import { useAvailableVouchers } from '@/modules/club/hooks/useAvailableVouchers';

export type AppliedCode = OperationResult<'validateDiscountCode'>;

interface DiscountCodeSheetProps {
  isVisible: boolean;
  onApply: (code: AppliedCode) => void;
  onClose: () => void;
}

export function DiscountCodeSheet({
  isVisible,
  onApply,
  onClose,
}: DiscountCodeSheetProps): ReactElement {
  const { t } = useTranslation('checkout');
  const { formatPrice } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const vouchers = useAvailableVouchers().data ?? [];
  const validation = useOperation('validateDiscountCode');
  const [code, setCode] = useState('');
  const isBlank = code.trim() === '';

  function applyCode(appliedCode: AppliedCode): void {
    onApply(appliedCode);
    onClose();
  }

  function submitCode(): void {
    if (!isBlank) {
      validation.mutate({ code }, { onSuccess: applyCode });
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('code.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('code.apply')}
          busy={validation.isPending}
          disabled={isBlank}
          onPress={submitCode}
        />
      }
    >
      {vouchers.length > 0 && (
        <ListGroup>
          {vouchers.map(({ id, valueCents }) => (
            <ListRow
              key={id}
              icon="gift-outline"
              iconVariant="tile"
              title={t('code.voucher', { price: formatPrice(valueCents) })}
              subtitle={id}
              onPress={() =>
                applyCode({ kind: 'voucher', code: id, valueCents })
              }
            />
          ))}
        </ListGroup>
      )}
      <TextField
        label={t('code.label')}
        value={code}
        error={validation.error ? getErrorMessage(validation.error) : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={text => {
          setCode(text);
          validation.reset();
        }}
        onSubmitEditing={submitCode}
      />
    </BottomSheet>
  );
}
