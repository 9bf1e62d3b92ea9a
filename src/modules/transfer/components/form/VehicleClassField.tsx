import {
  listFittingClasses,
  VEHICLE_CLASS_SPECS,
  type VehicleClass,
} from '@corsia/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormRow, OptionSheet, type SheetOption } from '@/components';

import type { TransferFormState } from '../../hooks/useTransferForm';

export function VehicleClassField({
  form: { values, updateDraft },
}: {
  form: TransferFormState;
}): ReactElement {
  const { t } = useTranslation('transfer');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options: SheetOption<VehicleClass | null>[] = [
    { value: null, label: t('form.allClasses') },
    ...listFittingClasses(values.passengers).map(vehicleClass => ({
      value: vehicleClass,
      label: t(`classes.${vehicleClass}`),
      subtitle: t('capacity', { ...VEHICLE_CLASS_SPECS[vehicleClass] }),
    })),
  ];

  return (
    <>
      <FormRow
        icon="car-outline"
        label={t('form.vehicleClass')}
        value={
          options.find(option => option.value === values.preferredClass)?.label
        }
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('form.vehicleClass')}
        options={options}
        value={values.preferredClass}
        onChange={preferredClass => updateDraft({ preferredClass })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
