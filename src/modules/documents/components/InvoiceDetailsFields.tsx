import {
  getInvoiceFieldRules,
  type InvoiceDetailsField,
  type InvoiceDetailsValues,
} from '@corsia/domain';
import { useFormikContext } from 'formik';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { FormikTextField } from '@/components';

import { getInputProps } from '../getInputProps';

/** The text fields that apply to the chosen buyer type and country. */
export function InvoiceDetailsFields(): ReactElement {
  const { t } = useTranslation('documents');
  const { errors, isSubmitting, submitCount, values } =
    useFormikContext<InvoiceDetailsValues>();
  const inputs = useRef(
    new Map<InvoiceDetailsField | undefined, TextInput | null>(),
  );
  const rules = getInvoiceFieldRules(values);
  const fields = Object.keys(rules) as InvoiceDetailsField[];
  const hints: Partial<Record<InvoiceDetailsField, string>> = t(
    'details.hints',
    { returnObjects: true },
  );

  // Focus scrolls the field into view, which shows why a long form was not saved.
  const focusFirstInvalidField = useEffectEvent(() =>
    inputs.current.get(fields.find(field => errors[field]))?.focus(),
  );
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) {
      focusFirstInvalidField();
    }
  }, [isSubmitting, submitCount]);

  return (
    <>
      {fields.map((field, index) => {
        const nextField = fields[index + 1];
        const label = t(`details.fields.${field}`);
        return (
          <FormikTextField
            key={field}
            ref={input => void inputs.current.set(field, input)}
            name={field}
            label={
              rules[field]?.isRequired
                ? label
                : t('details.optionalField', { label })
            }
            hint={hints[field]}
            enterKeyHint={nextField ? 'next' : 'done'}
            submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={() => inputs.current.get(nextField)?.focus()}
            {...getInputProps(field, values.country)}
          />
        );
      })}
    </>
  );
}
