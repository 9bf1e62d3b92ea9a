import {
  findTripPayment,
  getPayableCents,
  listRefundableCharges,
  getRefundableCents,
  sumAmounts,
} from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type AmountLine, AmountList } from '../../../components/AmountList';
import {
  ActionDialog,
  type ActionDialogProps,
  getBookingTarget,
} from './ActionDialog';

interface ConfirmationDialogProps extends ActionDialogProps {
  operation:
    | 'cancelAsAgent'
    | 'confirmPayInPerson'
    | 'recordNoShow'
    | 'retryPaymentStep';
  lines: AmountLine[];
  isDestructive?: boolean;
}

function ConfirmationDialog({
  lines,
  ...props
}: ConfirmationDialogProps): ReactElement {
  return (
    <ActionDialog
      {...props}
      initialValues={{}}
      buildInput={() => getBookingTarget(props.booking)}
    >
      {() => lines.length > 0 && <AmountList lines={lines} />}
    </ActionDialog>
  );
}

export function PayInPersonDialog(props: ActionDialogProps): ReactElement {
  const { t } = useTranslation();
  const line = {
    label: t('bookings.actions.confirmPayInPerson.amount'),
    amountCents: getPayableCents(props.booking),
    isTotal: true,
  };
  return (
    <ConfirmationDialog
      {...props}
      operation="confirmPayInPerson"
      lines={[line]}
    />
  );
}

export function NoShowDialog(props: ActionDialogProps): ReactElement {
  const { t } = useTranslation();
  const isOwed = props.booking.paymentMethod === 'in_person';
  const line = {
    label: t(
      isOwed
        ? 'bookings.actions.recordNoShow.owed'
        : 'bookings.actions.recordNoShow.charged',
    ),
    amountCents: getPayableCents(props.booking),
    isTotal: true,
  };
  return (
    <ConfirmationDialog
      {...props}
      operation="recordNoShow"
      lines={[line]}
      isDestructive
    />
  );
}

export function CancellationDialog(props: ActionDialogProps): ReactElement {
  const { t } = useTranslation();
  const { booking } = props;
  const tripPayment = findTripPayment(booking);
  const refunds = listRefundableCharges(booking).map(charge => ({
    amountCents: getRefundableCents(booking, charge),
  }));
  const returnedLines = [
    {
      label: t('bookings.actions.cancelAsAgent.released'),
      amountCents:
        tripPayment?.status === 'authorized' ? tripPayment.amountCents : 0,
    },
    {
      label: t('bookings.actions.cancelAsAgent.refunded'),
      amountCents: sumAmounts(refunds),
    },
  ].filter(line => line.amountCents > 0);
  const feeLine = {
    label: t('bookings.chargeReasons.cancellation_fee'),
    amountCents: 0,
    isTotal: true,
  };

  return (
    <ConfirmationDialog
      {...props}
      operation="cancelAsAgent"
      lines={[...returnedLines, feeLine]}
      isDestructive
    />
  );
}

export function PaymentRetryDialog(props: ActionDialogProps): ReactElement {
  const { t } = useTranslation();
  const { payments, refunds } = props.booking;
  const dueItems = payments
    .filter(({ status }) => status === 'open' || status === 'authorized')
    .flatMap(payment => payment.dueItems ?? []);
  const lines = [
    {
      label: t('bookings.actions.retryPaymentStep.toCharge'),
      amountCents: sumAmounts(dueItems),
    },
    {
      label: t('bookings.actions.retryPaymentStep.toRefund'),
      amountCents: sumAmounts(
        refunds.filter(({ status }) => status !== 'completed'),
      ),
    },
  ].filter(line => line.amountCents > 0);

  return (
    <ConfirmationDialog {...props} operation="retryPaymentStep" lines={lines} />
  );
}
