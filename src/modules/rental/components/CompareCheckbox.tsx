import type { Vehicle } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { Checkbox, showToast } from '@/components';
import type { RootState } from '@/store';
import {
  comparisonActions,
  MAX_COMPARED_VEHICLES,
  selectComparedVehicleIds,
  selectIsCompared,
} from '@/store/comparison.slice';
import { useAppSelector } from '@/store/hooks';

/** Subscribes to its own state only, so that ticking it renders no other card. */
export function CompareCheckbox({
  vehicle,
}: {
  vehicle: Vehicle;
}): ReactElement {
  const { t } = useTranslation('rental');
  const store = useStore<RootState>();
  const isCompared = useAppSelector(state =>
    selectIsCompared(state, vehicle.id),
  );

  function toggleComparison(): void {
    if (isCompared) {
      store.dispatch(comparisonActions.removeVehicle(vehicle.id));
    } else if (
      selectComparedVehicleIds(store.getState()).length < MAX_COMPARED_VEHICLES
    ) {
      store.dispatch(comparisonActions.addVehicle(vehicle.id));
    } else {
      showToast(
        t('results.compareLimit', { maxCount: MAX_COMPARED_VEHICLES }),
        'info',
      );
    }
  }

  return (
    <Checkbox
      label={t('compare.title')}
      aria-label={t('results.compareVehicle', { model: vehicle.model })}
      checked={isCompared}
      onChange={toggleComparison}
    />
  );
}
