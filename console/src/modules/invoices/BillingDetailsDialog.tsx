import {
  BUYER_TYPES,
  COUNTRY_CODES,
  createInvoiceDetailsValues,
  formatFullName,
  getCountryName,
  getInvoiceFieldRules,
  type Invoice,
  type InvoiceDetailsField,
  type InvoiceDetailsValues,
} from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createOptions, SelectField, TextField } from '../../forms/fields';
import { OperationDialog } from '../../forms/OperationDialog';
import { useFormatters } from '../../hooks/useFormatters';

function DetailsFields({
  details,
}: {
  details: InvoiceDetailsValues;
}): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const rules = getInvoiceFieldRules(details);
  const countryOptions = createOptions(COUNTRY_CODES, code =>
    getCountryName(code, language),
  ).toSorted((first, second) =>
    first.label.localeCompare(second.label, language),
  );

  return (
    <div className="field-pairs">
      <SelectField
        name="details.buyerType"
        label={t('invoices.details.buyerType')}
        options={createOptions(BUYER_TYPES, type =>
          t(`invoices.details.${type}`),
        )}
      />
      <SelectField
        name="details.country"
        label={t('invoices.details.country')}
        options={countryOptions}
      />
      {(Object.keys(rules) as InvoiceDetailsField[]).map(field => (
        <TextField
          key={field}
          name={`details.${field}`}
          label={t(`invoices.details.fields.${field}`)}
          hint={
            rules[field]?.isRequired ? undefined : t('common.form.optional')
          }
        />
      ))}
    </div>
  );
}

export function BillingDetailsDialog({
  invoice,
  onClose,
}: {
  invoice: Invoice;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const reference = invoice.bookingReference;

  return (
    <OperationDialog
      operation="completeInvoice"
      title={`${t('invoices.details.title')} · ${formatFullName(invoice.customer)}`}
      description={t('invoices.details.description', {
        reference,
        amount: formatAmount(invoice.totalCents),
      })}
      submitLabel={t('invoices.details.submit')}
      successMessage={t('invoices.details.done', { reference })}
      isWide
      initialValues={{ details: createInvoiceDetailsValues(null) }}
      buildInput={({ details }) => ({ invoiceId: invoice.id, details })}
      onClose={onClose}
    >
      {({ details }) => <DetailsFields details={details} />}
    </OperationDialog>
  );
}
