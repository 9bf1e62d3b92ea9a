import { type Booking, getPayableCents } from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconButton,
  Screen,
  StaleDataBanner,
  useRefreshControl,
} from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useHasElapsed } from '@/hooks/useHasElapsed';
import { BookAgainButton } from '@/modules/bookAgain/components/BookAgainButton';
import { BookingDocumentRows } from '@/modules/documents/components/BookingDocumentRows';
import { TransferDetails } from '@/modules/transfer/components/TransferDetails';
import { DepositCardNotice } from '@/modules/wallet/components/DepositCardNotice';
import type { RootScreenProps } from '@/navigation/types';

import { BookingActions } from '../components/BookingActions';
import { BookingContent } from '../components/BookingContent';
import { BookingHeaderCard } from '../components/BookingHeaderCard';
import { BookingPaymentCard } from '../components/BookingPaymentCard';
import { BookingTimeline } from '../components/BookingTimeline';
import { PaymentDeadlineBanner } from '../components/PaymentDeadlineBanner';
import { RentalBranchCard } from '../components/RentalBranchCard';
import { useBooking } from '../hooks/useBooking';

function PayNowButton({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  const { formatPrice } = useFormatters();
  const isExpired = useHasElapsed(booking.paymentExpiresAt);

  return (
    <Button
      label={t('detail.payNow', {
        price: formatPrice(getPayableCents(booking)),
      })}
      disabled={isExpired}
      onPress={() =>
        navigation.navigate('BookingPayment', { bookingId: booking.id })
      }
    />
  );
}

function renderFooter(booking: Booking): ReactElement | null {
  if (booking.status === 'pending_payment') {
    return <PayNowButton booking={booking} />;
  }
  return booking.isActive ? null : <BookAgainButton booking={booking} />;
}

export function BookingOverviewScreen({
  navigation,
  route,
}: RootScreenProps<'BookingOverview'>): ReactElement {
  const { t } = useTranslation('bookings');
  const query = useBooking(route.params.bookingId);
  const loadedBooking = query.data;
  const refreshControl = useRefreshControl(query.refetch);

  function openChat({ id, reference }: Booking): void {
    navigation.popTo('Tabs', {
      screen: 'Chat',
      params: { bookingId: id, reference },
    });
  }

  return (
    <Screen
      title={
        loadedBooking
          ? t(`detail.title.${loadedBooking.type}`, {
              reference: loadedBooking.reference,
            })
          : t('detail.loadingTitle')
      }
      headerRight={
        loadedBooking && (
          <IconButton
            icon="chatbubble-ellipses-outline"
            label={t('detail.chatShortcut')}
            onPress={() => openChat(loadedBooking)}
          />
        )
      }
      footer={loadedBooking && renderFooter(loadedBooking)}
      refreshControl={refreshControl}
    >
      <BookingContent query={query}>
        {booking => (
          <>
            <StaleDataBanner query={query} />
            {booking.status === 'pending_payment' && (
              <PaymentDeadlineBanner booking={booking} />
            )}
            <BookingHeaderCard booking={booking} />
            <DepositCardNotice booking={booking} />
            {booking.type === 'rental' ? (
              <RentalBranchCard booking={booking} />
            ) : (
              <TransferDetails booking={booking} />
            )}
            <BookingDocumentRows booking={booking} />
            <BookingPaymentCard booking={booking} />
            <BookingActions
              booking={booking}
              onOpenChat={() => openChat(booking)}
            />
            <BookingTimeline booking={booking} />
          </>
        )}
      </BookingContent>
    </Screen>
  );
}
