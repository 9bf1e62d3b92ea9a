import {
  type Booking,
  getContractStatus,
  wasBookingConfirmed,
} from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { useContract } from '../hooks/useContract';

/** What is left to do after a booking is confirmed. Renders nothing when all is done. */
export function BookingNextSteps({
  booking,
}: {
  booking: Booking;
}): ReactElement | null {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const contract = useContract(booking.id).data ?? null;
  const needsSignature =
    getContractStatus(contract, booking) === 'awaiting_signature';
  const needsInvoiceDetails = useCurrentUser().data?.invoiceDetails === null;

  if (
    !wasBookingConfirmed(booking) ||
    !(needsSignature || needsInvoiceDetails)
  ) {
    return null;
  }

  return (
    <ListGroup>
      {needsSignature && (
        <ListRow
          icon="document-text-outline"
          iconVariant="tile"
          title={t('nextSteps.signContract')}
          subtitle={
            booking.type === 'rental'
              ? t('nextSteps.signRentalHint')
              : t('nextSteps.signTransferHint')
          }
          onPress={() =>
            navigation.navigate('Contract', { bookingId: booking.id })
          }
        />
      )}
      {needsInvoiceDetails && (
        <ListRow
          icon="receipt-outline"
          iconVariant="tile"
          title={t('invoice.addDetails')}
          subtitle={t('nextSteps.invoiceDetailsHint')}
          onPress={() => navigation.navigate('InvoiceDetails')}
        />
      )}
    </ListGroup>
  );
}
