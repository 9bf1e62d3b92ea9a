import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormRow, OptionSheet } from '@/components';

import { useStartMonthLabel } from '../hooks/useStartMonthLabel';

interface StartMonthFieldProps {
  startMonths: string[];
  value: string;
  onChange: (startMonth: string) => void;
}

export function StartMonthField({
  startMonths,
  value,
  onChange,
}: StartMonthFieldProps): ReactElement {
  const { t } = useTranslation('subscription');
  const getLabel = useStartMonthLabel();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <FormRow
        icon="calendar-outline"
        label={t('form.start')}
        value={getLabel(value)}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        isVisible={isChoosing}
        title={t('form.startTitle')}
        options={startMonths.map(month => ({
          value: month,
          label: getLabel(month),
        }))}
        value={value}
        onChange={onChange}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
