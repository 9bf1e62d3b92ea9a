import type { Handover } from '@corsia/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountTotal } from '../../../components/AmountList';
import {
  CheckboxField,
  createOptions,
  SelectField,
  TextField,
} from '../../../forms/fields';
import { parseInteger } from '../../../forms/numberText';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import {
  ActionDialog,
  type ActionDialogProps,
  getBookingTarget,
} from './ActionDialog';

const DEPOSIT_METHODS: Handover['depositMethod'][] = ['saved_card', 'desk'];
const INITIAL_VALUES: Omit<Handover, 'odometerKm'> & { odometerKm: string } = {
  odometerKm: '',
  depositMethod: 'saved_card',
  isContractSignedOnPaper: false,
};

export function HandoverDialog(props: ActionDialogProps): ReactNode {
  const { t } = useTranslation();
  const { booking } = props;
  const { data: contract } = useLiveDocument('contracts', booking.id);
  if (booking.type !== 'rental') {
    return null;
  }

  return (
    <ActionDialog
      {...props}
      operation="handOverRental"
      description={
        contract?.signedAt
          ? t('bookings.actions.handOverRental.signed')
          : undefined
      }
      initialValues={INITIAL_VALUES}
      buildInput={values => ({
        ...getBookingTarget(booking),
        ...values,
        odometerKm: parseInteger(values.odometerKm),
      })}
    >
      {({ depositMethod }) => (
        <>
          <TextField
            name="odometerKm"
            label={t('bookings.trip.handoverOdometer')}
            inputMode="numeric"
            unit="km"
          />
          <SelectField
            name="depositMethod"
            label={t('bookings.trip.deposit')}
            options={createOptions(DEPOSIT_METHODS, method =>
              t(`bookings.depositMethods.${method}`),
            )}
          />
          {!contract?.signedAt && (
            <CheckboxField
              name="isContractSignedOnPaper"
              label={t('bookings.actions.handOverRental.signedOnPaper')}
            />
          )}
          <AmountTotal
            label={t(`bookings.actions.handOverRental.${depositMethod}`)}
            amountCents={booking.vehicle.depositCents}
          />
        </>
      )}
    </ActionDialog>
  );
}
