import {
  calculateEarnedPoints,
  driverDetailsSchema,
  hasErrorCode,
  type SavedCard,
  sumAmounts,
  type User,
} from '@corsia/domain';
import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Screen, Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useFormValidator } from '@/hooks/useFormValidator';
import { useHasElapsed } from '@/hooks/useHasElapsed';
import { BookingTotalRows } from '@/modules/bookings/components/BookingTotalRows';
import { QuoteExpiryNotice } from '@/modules/transfer/components/QuoteExpiryNotice';
import type { CheckoutTrip } from '@/store/checkout.slice';

import {
  createTripSelection,
  type DriverDetails,
  listTripPriceLines,
} from '../checkoutTrip';
import { useCheckoutDiscounts } from '../hooks/useCheckoutDiscounts';
import { usePaymentChoice } from '../hooks/usePaymentChoice';
import { useSubmitCheckout } from '../hooks/useSubmitCheckout';
import { useTripSummary } from '../hooks/useTripSummary';
import { CheckoutErrorBanner } from './CheckoutErrorBanner';
import { CheckoutTerms } from './CheckoutTerms';
import { ConfirmPaymentButton } from './ConfirmPaymentButton';
import { DiscountOptions } from './DiscountOptions';
import { DriverDetailsFields } from './DriverDetailsFields';
import { PaymentMethodList } from './PaymentMethodList';
import { TripSummaryCard } from './TripSummaryCard';

interface CheckoutFormProps {
  trip: CheckoutTrip;
  user: User;
  savedCards: SavedCard[];
}

export function CheckoutForm({
  trip,
  user,
  savedCards,
}: CheckoutFormProps): ReactElement {
  const { t } = useTranslation('checkout');
  const { formatInteger, formatPrice } = useFormatters();
  const summary = useTripSummary(trip);
  const priceLines = listTripPriceLines(trip);
  const totalCents = sumAmounts(priceLines);
  const discounts = useCheckoutDiscounts(totalCents, user.pointsBalance);
  const { payableCents } = discounts.amounts;
  const earnedPoints = calculateEarnedPoints(payableCents);
  const payment = usePaymentChoice(savedCards);
  const isQuoteExpired = useHasElapsed(
    trip.type === 'transfer' ? trip.quote.expiresAt : null,
  );
  const { submitCheckout, isPending, error } = useSubmitCheckout(trip);

  const form = useFormik<DriverDetails>({
    initialValues: { passengerName: '', driverNote: '' },
    validate: useFormValidator(driverDetailsSchema),
    onSubmit: driverDetails =>
      submitCheckout({
        trip: createTripSelection(trip, driverDetails),
        payment: payment.choice,
        shouldRedeemPoints: discounts.shouldRedeemPoints,
        discountCode: discounts.appliedCode?.code,
        expectedPayableCents: payableCents,
      }),
  });

  const footer = (
    <>
      {error && <CheckoutErrorBanner trip={trip} error={error} />}
      <ConfirmPaymentButton
        choice={payment.choice}
        payableCents={payableCents}
        busy={isPending}
        disabled={isQuoteExpired || hasErrorCode(error, 'sold_out')}
        onConfirm={() => void form.submitForm()}
      />
      <CheckoutTerms
        trip={trip}
        isPaidInPerson={payment.choice.kind === 'in_person'}
      />
    </>
  );

  return (
    <Screen title={t('title')} footer={footer}>
      {trip.type === 'transfer' && <QuoteExpiryNotice quote={trip.quote} />}
      <TripSummaryCard {...summary} />
      <DiscountOptions discounts={discounts} />
      <PaymentMethodList
        {...payment}
        canPayInPerson={trip.type === 'transfer'}
      />
      <Card>
        <BookingTotalRows
          price={{ priceLines, totalCents, ...discounts.amounts }}
        />
        <Text variant="caption" color="textSecondary">
          {trip.type === 'rental' &&
            `${t('deposit', { price: formatPrice(trip.vehicle.depositCents) })} `}
          {t('points.earn', {
            count: earnedPoints,
            points: formatInteger(earnedPoints),
          })}
        </Text>
      </Card>
      {trip.type === 'transfer' && (
        <FormikProvider value={form}>
          <DriverDetailsFields />
        </FormikProvider>
      )}
    </Screen>
  );
}
