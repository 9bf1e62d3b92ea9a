import { getOwedCents } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountList, AmountTotal } from '../../../components/AmountList';
import { createOptions, SelectField } from '../../../forms/fields';
import { useChargeLabels } from '../useChargeLabels';
import {
  ActionDialog,
  type ActionDialogProps,
  getBookingTarget,
} from './ActionDialog';
import { ChargeFields, EMPTY_CHARGE, parseCharge } from './ChargeFields';

const RESOLUTIONS = ['paid', 'waived'] as const;
const INITIAL_SETTLEMENT: { resolution: (typeof RESOLUTIONS)[number] } = {
  resolution: 'paid',
};

export function LaterChargeDialog(props: ActionDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ActionDialog
      {...props}
      operation="addLaterCharge"
      initialValues={{ charge: EMPTY_CHARGE }}
      buildInput={({ charge }) => ({
        ...getBookingTarget(props.booking),
        charge: parseCharge(charge),
      })}
    >
      {({ charge }) => (
        <>
          <ChargeFields name="charge" />
          <AmountTotal
            label={t('bookings.actions.addLaterCharge.amount')}
            amountCents={parseCharge(charge).amountCents}
          />
        </>
      )}
    </ActionDialog>
  );
}

export function OwedAmountDialog(props: ActionDialogProps): ReactElement {
  const { t } = useTranslation();
  const { listChargeLines } = useChargeLabels();
  const { booking } = props;

  return (
    <ActionDialog
      {...props}
      operation="settleOwedAmount"
      initialValues={INITIAL_SETTLEMENT}
      buildInput={values => ({ ...getBookingTarget(booking), ...values })}
    >
      {({ resolution }) => (
        <>
          <SelectField
            name="resolution"
            label={t('bookings.actions.settleOwedAmount.resolution')}
            options={createOptions(RESOLUTIONS, value =>
              t(`bookings.actions.settleOwedAmount.${value}`),
            )}
          />
          <AmountList
            lines={[
              ...listChargeLines(booking.owedItems),
              {
                label: t(`bookings.actions.settleOwedAmount.${resolution}`),
                amountCents: getOwedCents(booking),
                isTotal: true,
              },
            ]}
          />
        </>
      )}
    </ActionDialog>
  );
}
