import {
  GROUP_QUOTE_VALIDITY_HOURS,
  type GroupRequest,
  listFittingClasses,
  VEHICLE_CLASSES,
} from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountTotal } from '../../components/AmountList';
import {
  AmountField,
  createOptions,
  FieldGrid,
  SelectField,
} from '../../forms/fields';
import { parseAmountCents } from '../../forms/numberText';
import { OperationDialog } from '../../forms/OperationDialog';

export function GroupQuoteDialog({
  request,
  onClose,
}: {
  request: GroupRequest;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [smallestFittingClass = 'minibus'] = listFittingClasses(
    request.trip.passengers,
  );
  const vehicleClass =
    request.answer?.vehicleClass ??
    request.search.preferredClass ??
    smallestFittingClass;

  return (
    <OperationDialog
      operation="answerGroupRequest"
      title={t('requests.sendQuote')}
      description={t('requests.groups.quoteDescription', {
        hours: GROUP_QUOTE_VALIDITY_HOURS,
      })}
      submitLabel={t('requests.sendQuote')}
      successMessage={t('requests.quoteSent')}
      initialValues={{ totalCents: '', vehicleClass }}
      buildInput={values => ({
        ...values,
        groupRequestId: request.id,
        totalCents: parseAmountCents(values.totalCents),
      })}
      onClose={onClose}
    >
      {({ totalCents }) => (
        <>
          <FieldGrid>
            <AmountField
              name="totalCents"
              label={t('requests.groups.totalPrice')}
              hint={t('requests.includesVat')}
            />
            <SelectField
              name="vehicleClass"
              label={t('bookings.trip.vehicle')}
              options={createOptions(VEHICLE_CLASSES, value =>
                t(`common.vehicleClasses.${value}`),
              )}
            />
          </FieldGrid>
          <AmountTotal
            label={t('requests.groups.customerPays')}
            amountCents={parseAmountCents(totalCents)}
          />
        </>
      )}
    </OperationDialog>
  );
}
