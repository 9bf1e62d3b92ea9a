import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, RequestNotice } from '@/components';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { SubscriptionFormState } from '../hooks/useSubscriptionForm';

export function SubscriptionFormFooter({
  form,
}: {
  form: SubscriptionFormState;
}): ReactElement {
  const { t } = useTranslation('subscription');
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (form.isSubmitted) {
    return (
      <>
        <Banner
          tone="success"
          icon="chatbubble-ellipses-outline"
          title={t('submitted.title')}
          message={t('submitted.message')}
        />
        <Button
          variant="tonal"
          label={t('submitted.action')}
          onPress={() => navigation.navigate('SubscriptionRequests')}
        />
      </>
    );
  }
  return (
    <>
      <RequestNotice error={form.error} />
      <Button
        label={t('form.submit')}
        busy={form.isSubmitting}
        disabled={!isOnline}
        onPress={form.submitForm}
      />
    </>
  );
}
