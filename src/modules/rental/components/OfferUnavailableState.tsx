import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components';

/** For a screen whose vehicles are no longer among the results. */
export function OfferUnavailableState(): ReactElement {
  const { t } = useTranslation('rental');
  const navigation = useNavigation();

  return (
    <EmptyState
      illustrationKey="city-car-mint"
      title={t('unavailable.title')}
      message={t('unavailable.message')}
      action={{
        label: t('unavailable.action'),
        onPress: () => navigation.goBack(),
      }}
    />
  );
}
