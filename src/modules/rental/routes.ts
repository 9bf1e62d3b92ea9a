import type { VehicleCategory } from '@corsia/domain';

import type { ModuleRoutes } from '@/navigation/moduleRoutes';

import { BranchPickerScreen } from './screens/BranchPickerScreen';
import { RentalCompareScreen } from './screens/RentalCompareScreen';
import { RentalDetailScreen } from './screens/RentalDetailScreen';
import { RentalResultsScreen } from './screens/RentalResultsScreen';

export interface RentalParamList {
  BranchPicker: { purpose: 'pickup' | 'return' };
  RentalResults: { category: VehicleCategory } | undefined;
  RentalCompare: undefined;
  RentalDetail: { vehicleId: string };
}

export const rentalRoutes: ModuleRoutes<RentalParamList> = {
  screens: [
    { name: 'BranchPicker', getComponent: () => BranchPickerScreen },
    { name: 'RentalResults', getComponent: () => RentalResultsScreen },
    { name: 'RentalCompare', getComponent: () => RentalCompareScreen },
    { name: 'RentalDetail', getComponent: () => RentalDetailScreen },
  ],
};
