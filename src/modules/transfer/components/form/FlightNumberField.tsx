import { timeChangeSchema } from '@corsia/domain';
import { FormikProvider, useFormik } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, FormikTextField, FormRow } from '@/components';
import { useFormValidator } from '@/hooks/useFormValidator';

import type { Schedule } from '../../hooks/useSchedule';

const flightFormSchema = timeChangeSchema.pick({ flightNumber: true });

interface FlightNumberFieldProps {
  schedule: Schedule;
  /** Receives the normalized number, or `null` when the field is cleared. */
  onChange: (flightNumber: string | null) => void;
}

export function FlightNumberField({
  schedule,
  onChange,
}: FlightNumberFieldProps): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const form = useFormik({
    initialValues: { flightNumber: schedule.flightNumber ?? '' },
    enableReinitialize: true,
    validate: useFormValidator(flightFormSchema),
    onSubmit: values => {
      onChange(flightFormSchema.parse(values).flightNumber);
      setIsSheetVisible(false);
    },
  });
  const submitForm = (): void => void form.submitForm();

  return (
    <FormikProvider value={form}>
      <FormRow
        icon="ticket-outline"
        label={t('flightField.label')}
        value={schedule.flightNumber ?? undefined}
        placeholder={t('flightField.add')}
        error={schedule.flightError}
        showChevron={false}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('flightField.title')}
        footer={
          <Button label={t('common:actions.done')} onPress={submitForm} />
        }
      >
        <FormikTextField
          name="flightNumber"
          label={t('flightField.inputLabel')}
          placeholder={t('flightField.placeholder')}
          hint={t(
            schedule.isArrival
              ? 'flightField.arrivalHint'
              : 'flightField.departureHint',
          )}
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      </BottomSheet>
    </FormikProvider>
  );
}
