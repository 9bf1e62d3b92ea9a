import {
  findTripPayment,
  getNextRideStatus,
  getPayableCents,
} from '@corsia/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountTotal } from '../../../components/AmountList';
import { FieldGrid, TextField } from '../../../forms/fields';
import {
  ActionDialog,
  type ActionDialogProps,
  getBookingTarget,
} from './ActionDialog';

export function DriverDialog(props: ActionDialogProps): ReactElement {
  const { t } = useTranslation();
  const { booking } = props;
  const driver = booking.type === 'rental' ? null : booking.driver;

  return (
    <ActionDialog
      {...props}
      operation="assignDriver"
      description={
        driver
          ? t('bookings.actions.assignDriver.replaces', {
              name: driver.firstName,
              plate: driver.plate,
            })
          : undefined
      }
      initialValues={{ driverFirstName: '', plate: '' }}
      buildInput={values => ({ ...getBookingTarget(booking), ...values })}
    >
      {() => (
        <FieldGrid>
          <TextField
            name="driverFirstName"
            label={t('bookings.actions.assignDriver.firstName')}
          />
          <TextField
            name="plate"
            label={t('bookings.actions.assignDriver.plate')}
          />
        </FieldGrid>
      )}
    </ActionDialog>
  );
}

export function RideStepDialog(props: ActionDialogProps): ReactNode {
  const { t } = useTranslation();
  const { booking } = props;
  const status = getNextRideStatus(booking);
  if (!status) {
    return null;
  }
  const onlineAmountKind =
    findTripPayment(booking)?.status === 'captured'
      ? 'alreadyCharged'
      : 'chargedNow';
  const amountKind =
    booking.paymentMethod === 'in_person' ? 'paidInPerson' : onlineAmountKind;

  return (
    <ActionDialog
      {...props}
      operation="advanceRide"
      label={t(`bookings.actions.advanceRide.steps.${status}`)}
      initialValues={{}}
      buildInput={() => ({ ...getBookingTarget(booking), status })}
    >
      {() =>
        status === 'completed' && (
          <AmountTotal
            label={t(`bookings.actions.advanceRide.${amountKind}`)}
            amountCents={getPayableCents(booking)}
          />
        )
      }
    </ActionDialog>
  );
}
