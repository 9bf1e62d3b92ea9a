import { type Booking, type BookingTarget } from '@corsia/domain';
import type { FormikValues } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type DialogHostProps,
  OperationDialog,
  type OperationFormProps,
} from '../../../forms/OperationDialog';
import type { BookingAction } from './allowedActions';

export interface ActionDialogProps extends DialogHostProps {
  booking: Booking;
}

export function getBookingTarget({ id, revision }: Booking): BookingTarget {
  return { bookingId: id, expectedRevision: revision };
}

interface OptionalTexts {
  /** Replaces the action's own label, in the title and on the submit button. */
  label?: string;
  description?: string;
}

/** An `OperationDialog` with the texts of a booking action. */
export function ActionDialog<
  Action extends BookingAction,
  Values extends FormikValues,
>({
  booking,
  label,
  description,
  ...dialogProps
}: ActionDialogProps &
  OptionalTexts &
  OperationFormProps<Action, Values>): ReactElement {
  const { t } = useTranslation();
  const action: BookingAction = dialogProps.operation;
  const submitLabel = label ?? t(`bookings.actions.${action}.label`);

  return (
    <OperationDialog
      title={`${submitLabel} · ${booking.reference}`}
      description={description ?? t(`bookings.actions.${action}.description`)}
      submitLabel={submitLabel}
      successMessage={`${booking.reference} · ${t(`activity.operations.${action}`)}`}
      {...dialogProps}
    />
  );
}
