import {
  type Booking,
  type ContractStatus,
  getContractStatus,
  wasBookingConfirmed,
} from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type BadgeTone, ListGroup, ListRow } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';

import { useContract } from '../hooks/useContract';
import { useBookingInvoices } from '../hooks/useInvoices';
import { useInvoiceTitle } from '../hooks/useInvoiceTitle';

const BADGE_TONES: Record<ContractStatus, BadgeTone> = {
  awaiting_signature: 'warning',
  signed: 'success',
  signed_on_paper: 'success',
  closed: 'neutral',
};

/** The contract and each invoice of a booking. Renders nothing for one that was never confirmed. */
export function BookingDocumentRows({
  booking,
}: {
  booking: Booking;
}): ReactElement | null {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const { formatAmount, formatShortDate } = useFormatters();
  const getTitle = useInvoiceTitle();
  const contract = useContract(booking.id).data;
  const invoices = useBookingInvoices(booking.id);

  if (!wasBookingConfirmed(booking)) {
    return null;
  }

  const status = contract && getContractStatus(contract, booking);
  const hasSettlements = booking.settlements.length > 0;
  return (
    <ListGroup>
      <ListRow
        icon="document-text-outline"
        title={t('contract.title')}
        badge={
          status
            ? {
                label: t(`contract.status.${status}`),
                tone: BADGE_TONES[status],
              }
            : undefined
        }
        onPress={() =>
          navigation.navigate('Contract', { bookingId: booking.id })
        }
      />
      {invoices.map(invoice => (
        <ListRow
          key={invoice.id}
          icon={
            invoice.kind === 'invoice'
              ? 'receipt-outline'
              : 'arrow-undo-outline'
          }
          title={getTitle(invoice)}
          subtitle={`${formatShortDate(invoice.issuedAt ?? invoice.settledAt)} · ${formatAmount(invoice.totalCents)}`}
          badge={
            invoice.status === 'awaiting_details'
              ? { label: t('invoice.detailsNeeded'), tone: 'warning' }
              : undefined
          }
          onPress={() =>
            navigation.navigate('Invoice', { invoiceId: invoice.id })
          }
        />
      ))}
      {invoices.length === 0 && (booking.isActive || hasSettlements) && (
        <ListRow
          icon="receipt-outline"
          title={t('invoice.titles.invoice')}
          value={
            hasSettlements ? t('invoice.onItsWay') : t('invoice.afterPayment')
          }
        />
      )}
    </ListGroup>
  );
}
