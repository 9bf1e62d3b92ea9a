import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, FormikTextField } from '@/components';

export function DriverDetailsFields(): ReactElement {
  const { t } = useTranslation('checkout');

  return (
    <Card>
      <FormikTextField
        name="passengerName"
        label={t('driver.passengerName')}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
      />
      <FormikTextField name="driverNote" label={t('driver.note')} multiline />
    </Card>
  );
}
