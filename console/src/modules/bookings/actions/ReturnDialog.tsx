import './ReturnDialog.css';

import {
  calculateExtraKm,
  calculateReturnCharges,
  findTripPayment,
  type RentalBooking,
  splitChargeItems,
  sumAmounts,
} from '@corsia/domain';
import { FieldArray } from 'formik';
import { Plus, X } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountList } from '../../../components/AmountList';
import { Button, IconButton } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { TextField } from '../../../forms/fields';
import { parseInteger } from '../../../forms/numberText';
import { useFormatters } from '../../../hooks/useFormatters';
import { useChargeLabels } from '../useChargeLabels';
import {
  ActionDialog,
  type ActionDialogProps,
  getBookingTarget,
} from './ActionDialog';
import {
  ChargeFields,
  type ChargeValues,
  EMPTY_CHARGE,
  parseCharge,
} from './ChargeFields';

interface ReturnValues {
  odometerKm: string;
  charges: ChargeValues[];
}

const INITIAL_VALUES: ReturnValues = { odometerKm: '', charges: [] };

function ReturnAmounts({
  booking,
  values,
}: {
  booking: RentalBooking;
  values: ReturnValues;
}): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatInteger } = useFormatters();
  const { listChargeLines } = useChargeLabels();
  const odometerKm = parseInteger(values.odometerKm);
  const extraKm = calculateExtraKm(booking, odometerKm);
  const items = calculateReturnCharges(
    booking,
    odometerKm,
    values.charges.map(parseCharge),
  );
  const { depositCents } = booking.vehicle;
  const { coveredItems, excessItems } = splitChargeItems(items, depositCents);
  const tripPayment = findTripPayment(booking);

  return (
    <>
      {extraKm > 0 && (
        <Notice tone="info">
          {t('bookings.actions.returnRental.extraKm', {
            km: formatInteger(extraKm),
          })}
        </Notice>
      )}
      <AmountList
        lines={[
          ...listChargeLines(items),
          {
            label: t('bookings.actions.returnRental.total'),
            amountCents: sumAmounts(items),
            isTotal: true,
          },
        ]}
      />
      <p className="secondary">
        {excessItems.length > 0
          ? t('bookings.actions.returnRental.beyondDeposit', {
              amount: formatAmount(sumAmounts(excessItems)),
              deposit: formatAmount(depositCents),
            })
          : t('bookings.actions.returnRental.depositReturned', {
              amount: formatAmount(depositCents - sumAmounts(coveredItems)),
            })}{' '}
        {tripPayment?.status === 'authorized' &&
          t('bookings.actions.returnRental.tripCharged', {
            amount: formatAmount(tripPayment.amountCents),
          })}
      </p>
    </>
  );
}

function ChargeList({ charges }: { charges: ChargeValues[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldArray name="charges">
      {chargeArray => (
        <>
          {charges.map((_charge, index) => (
            <div key={index} className="charge-row">
              <ChargeFields name={`charges.${index}`} />
              <IconButton
                icon={X}
                label={t('bookings.actions.returnRental.removeCharge')}
                onClick={() => void chargeArray.remove(index)}
              />
            </div>
          ))}
          <div>
            <Button icon={Plus} onClick={() => chargeArray.push(EMPTY_CHARGE)}>
              {t('bookings.actions.addLaterCharge.label')}
            </Button>
          </div>
        </>
      )}
    </FieldArray>
  );
}

export function ReturnDialog(props: ActionDialogProps): ReactNode {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const { booking } = props;
  if (booking.type !== 'rental' || !booking.handover) {
    return null;
  }
  const odometerHint = t('bookings.actions.returnRental.odometerHint', {
    handoverKm: formatInteger(booking.handover.odometerKm),
    includedKm: formatInteger(booking.includedKm),
  });

  return (
    <ActionDialog
      {...props}
      operation="returnRental"
      initialValues={INITIAL_VALUES}
      buildInput={values => ({
        ...getBookingTarget(booking),
        odometerKm: parseInteger(values.odometerKm),
        charges: values.charges.map(parseCharge),
      })}
    >
      {values => (
        <>
          <TextField
            name="odometerKm"
            label={t('bookings.trip.returnOdometer')}
            hint={odometerHint}
            inputMode="numeric"
            unit="km"
          />
          <ChargeList charges={values.charges} />
          <ReturnAmounts booking={booking} values={values} />
        </>
      )}
    </ActionDialog>
  );
}
