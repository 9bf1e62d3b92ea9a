import {
  BUYER_TYPES,
  createInvoiceDetailsValues,
  formatFullName,
  invoiceDetailsSchema,
  type User,
} from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import { FormikProvider, useFormik } from 'formik';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DiscardGuard,
  RequestError,
  Screen,
  SegmentedControl,
  showToast,
  Text,
} from '@/components';
import { useFormValidator } from '@/hooks/useFormValidator';
import { useOperation } from '@/hooks/useOperation';

import { CountryField } from './CountryField';
import { InvoiceDetailsFields } from './InvoiceDetailsFields';

export function InvoiceDetailsForm({ user }: { user: User }): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const navigation = useNavigation();
  const save = useOperation('saveInvoiceDetails');
  const form = useFormik({
    initialValues: createInvoiceDetailsValues(user.invoiceDetails),
    validate: useFormValidator(invoiceDetailsSchema),
    onSubmit: (values, { setSubmitting }) =>
      save.mutate(values, { onSettled: () => setSubmitting(false) }),
  });
  const { buyerType, country } = form.values;

  // Leaving waits for this render, in which the discard question is switched off.
  useEffect(() => {
    if (save.isSuccess) {
      showToast(t('details.saved'), 'success');
      navigation.goBack();
    }
  }, [navigation, save.isSuccess, t]);

  const footer = (
    <>
      <RequestError error={save.error} />
      <Button
        label={t('common:actions.save')}
        busy={save.isPending}
        onPress={() => void form.submitForm()}
      />
    </>
  );

  return (
    <FormikProvider value={form}>
      <Screen title={t('details.title')} footer={footer}>
        <SegmentedControl
          label={t('details.buyerType')}
          options={BUYER_TYPES.map(value => ({
            value,
            label: t(`details.buyerTypes.${value}`),
          }))}
          value={buyerType}
          onChange={value => void form.setFieldValue('buyerType', value)}
        />
        <Text variant="caption" color="textSecondary">
          {t(`details.introductions.${buyerType}`, {
            name: formatFullName(user),
          })}
        </Text>
        <CountryField
          country={country}
          onChange={value => void form.setFieldValue('country', value)}
        />
        <InvoiceDetailsFields />
        <DiscardGuard
          isEnabled={form.dirty && !save.isSuccess}
          title={t('details.discardTitle')}
          message={t('details.discardMessage')}
        />
      </Screen>
    </FormikProvider>
  );
}
