import { getRefundableCents, listRefundableCharges } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountTotal } from '../../../components/AmountList';
import { AmountField, SelectField } from '../../../forms/fields';
import { parseAmountCents } from '../../../forms/numberText';
import { useFormatters } from '../../../hooks/useFormatters';
import { useChargeLabels } from '../useChargeLabels';
import {
  ActionDialog,
  type ActionDialogProps,
  getBookingTarget,
} from './ActionDialog';

export function RefundDialog(props: ActionDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { joinReasons } = useChargeLabels();
  const { booking } = props;
  const charges = listRefundableCharges(booking);
  const options = charges.map(charge => ({
    value: charge.id,
    label: t('bookings.actions.refundCharge.option', {
      reasons: joinReasons(charge.items),
      amount: formatAmount(getRefundableCents(booking, charge)),
    }),
  }));

  function getTotalLabel(settlementId: string): string {
    const isInPerson =
      charges.find(({ id }) => id === settlementId)?.method === 'in_person';
    return t(
      isInPerson
        ? 'bookings.actions.refundCharge.inPerson'
        : 'bookings.actions.refundCharge.toCard',
    );
  }

  return (
    <ActionDialog
      {...props}
      operation="refundCharge"
      initialValues={{ settlementId: charges[0]?.id ?? '', amountCents: '' }}
      buildInput={({ settlementId, amountCents }) => ({
        ...getBookingTarget(booking),
        settlementId,
        amountCents: parseAmountCents(amountCents),
      })}
    >
      {({ settlementId, amountCents }) => (
        <>
          <SelectField
            name="settlementId"
            label={t('bookings.actions.refundCharge.charge')}
            options={options}
          />
          <AmountField name="amountCents" label={t('common.amount')} />
          <AmountTotal
            label={getTotalLabel(settlementId)}
            amountCents={parseAmountCents(amountCents)}
          />
        </>
      )}
    </ActionDialog>
  );
}

export function ManualRefundDialog(props: ActionDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { joinReasons } = useChargeLabels();
  const options = props.booking.refunds
    .filter(({ status }) => status === 'failed')
    .map(({ id, items, amountCents }) => ({
      value: id,
      label: `${formatAmount(amountCents)} · ${joinReasons(items)}`,
    }));

  return (
    <ActionDialog
      {...props}
      operation="recordManualRefund"
      initialValues={{ refundId: options[0]?.value ?? '' }}
      buildInput={values => ({ ...getBookingTarget(props.booking), ...values })}
    >
      {() => (
        <SelectField
          name="refundId"
          label={t('bookings.money.states.failed')}
          options={options}
        />
      )}
    </ActionDialog>
  );
}
