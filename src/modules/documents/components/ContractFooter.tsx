import { type Booking, type Contract, getContractStatus } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, RequestError, Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOperation } from '@/hooks/useOperation';

interface ContractFooterProps {
  contract: Contract;
  booking: Booking;
  hasReachedEnd: boolean;
}

export function ContractFooter({
  contract,
  booking,
  hasReachedEnd,
}: ContractFooterProps): ReactElement {
  const { t } = useTranslation('documents');
  const { formatLongDate, formatTime } = useFormatters();
  const isOnline = useIsOnline();
  const signature = useOperation('signContract');
  const { signedAt, version } = signature.data ?? contract;
  const status = getContractStatus(contract, booking);

  if (signedAt !== null) {
    return (
      <Banner
        tone="success"
        icon="checkmark-circle"
        title={t('contract.signedOn', {
          date: formatLongDate(signedAt),
          time: formatTime(signedAt),
        })}
        message={t('contract.version', { version })}
      />
    );
  }
  if (status === 'signed_on_paper') {
    return (
      <Banner
        tone="success"
        icon="checkmark-circle"
        message={t('contract.signedOnPaper')}
      />
    );
  }
  if (status === 'closed') {
    return <Banner message={t('contract.closed')} />;
  }

  const onlineHint = hasReachedEnd
    ? t('contract.acceptHint')
    : t('contract.scrollHint');
  return (
    <>
      <RequestError error={signature.error} />
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        aria-live="polite"
      >
        {isOnline ? onlineHint : t('contract.offlineHint')}
      </Text>
      <Button
        label={t('contract.accept')}
        disabled={!hasReachedEnd || !isOnline}
        busy={signature.isPending}
        onPress={() =>
          signature.mutate({
            bookingId: contract.bookingId,
            expectedSha256: contract.sha256,
          })
        }
      />
    </>
  );
}
