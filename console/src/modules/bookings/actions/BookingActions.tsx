import { type Booking, getNextRideStatus } from '@corsia/domain';
import { type ComponentType, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useNow } from '../../../hooks/useNow';
import type { ActionDialogProps } from './ActionDialog';
import {
  type BookingAction,
  findPrimaryAction,
  listAllowedActions,
} from './allowedActions';
import {
  CancellationDialog,
  NoShowDialog,
  PayInPersonDialog,
  PaymentRetryDialog,
} from './confirmationDialogs';
import { LaterChargeDialog, OwedAmountDialog } from './chargeDialogs';
import { FlightStatusDialog } from './FlightStatusDialog';
import { HandoverDialog } from './HandoverDialog';
import { ManualRefundDialog, RefundDialog } from './refundDialogs';
import { ReturnDialog } from './ReturnDialog';
import { DriverDialog, RideStepDialog } from './transferDialogs';

const DIALOGS: Record<BookingAction, ComponentType<ActionDialogProps>> = {
  addLaterCharge: LaterChargeDialog,
  advanceRide: RideStepDialog,
  assignDriver: DriverDialog,
  cancelAsAgent: CancellationDialog,
  confirmPayInPerson: PayInPersonDialog,
  handOverRental: HandoverDialog,
  recordFlightStatus: FlightStatusDialog,
  recordManualRefund: ManualRefundDialog,
  recordNoShow: NoShowDialog,
  refundCharge: RefundDialog,
  retryPaymentStep: PaymentRetryDialog,
  returnRental: ReturnDialog,
  settleOwedAmount: OwedAmountDialog,
};

interface OpenDialog {
  action: BookingAction;
  /** The revision that the dialog shows and submits, which stays fixed while `booking` is live. */
  seenBooking: Booking;
}

export function BookingActions({
  booking,
}: {
  booking: Booking;
}): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const [openDialog, setOpenDialog] = useState<OpenDialog | null>(null);
  const allowedActions = listAllowedActions(booking, nowMs);
  const primaryAction = findPrimaryAction(allowedActions);

  function getButtonLabel(action: BookingAction): string {
    const nextRideStatus = getNextRideStatus(booking);
    if (action === 'advanceRide' && nextRideStatus) {
      return t(`bookings.actions.advanceRide.steps.${nextRideStatus}`);
    }
    if (action === 'assignDriver' && booking.status !== 'confirmed') {
      return t('bookings.actions.assignDriver.change');
    }
    return t(`bookings.actions.${action}.label`);
  }

  function renderChangeNotice({
    action,
    seenBooking,
  }: OpenDialog): ReactElement | null {
    if (booking.revision === seenBooking.revision) {
      return null;
    }
    const status = t(`bookings.statuses.${booking.status}`);
    if (!allowedActions.includes(action)) {
      return (
        <Notice tone="warning">
          {t('bookings.changed.actionUnavailable', { status })}
        </Notice>
      );
    }
    return (
      <Notice
        tone="warning"
        action={
          <Button
            onClick={() => setOpenDialog({ action, seenBooking: booking })}
          >
            {t('bookings.changed.review')}
          </Button>
        }
      >
        {t('bookings.changed.notice', { status })}
      </Notice>
    );
  }

  const OpenActionDialog = openDialog && DIALOGS[openDialog.action];
  return (
    <>
      {allowedActions.toReversed().map(action => (
        <Button
          key={action}
          variant={action === primaryAction ? 'primary' : 'secondary'}
          onClick={() => setOpenDialog({ action, seenBooking: booking })}
        >
          {getButtonLabel(action)}
        </Button>
      ))}
      {OpenActionDialog && (
        <OpenActionDialog
          booking={openDialog.seenBooking}
          blockingNotice={renderChangeNotice(openDialog)}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </>
  );
}
