import { MANUAL_CHARGE_REASONS } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AmountField,
  createOptions,
  FieldGrid,
  SelectField,
} from '../../../forms/fields';
import { parseAmountCents } from '../../../forms/numberText';

type ManualChargeReason = (typeof MANUAL_CHARGE_REASONS)[number];

export interface ChargeValues {
  reason: ManualChargeReason;
  amountCents: string;
}

export const EMPTY_CHARGE: ChargeValues = { reason: 'fuel', amountCents: '' };

export function parseCharge({ reason, amountCents }: ChargeValues): {
  reason: ManualChargeReason;
  amountCents: number;
} {
  return { reason, amountCents: parseAmountCents(amountCents) };
}

/** `name` is the path of a `ChargeValues` in the form. */
export function ChargeFields({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldGrid>
      <SelectField
        name={`${name}.reason`}
        label={t('common.reason')}
        options={createOptions(MANUAL_CHARGE_REASONS, reason =>
          t(`bookings.chargeReasons.${reason}`),
        )}
      />
      <AmountField name={`${name}.amountCents`} label={t('common.amount')} />
    </FieldGrid>
  );
}
