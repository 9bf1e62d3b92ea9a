import type { ModuleRoutes } from '@/navigation/moduleRoutes';

export interface RentalParamList {
  RentalResults: undefined;
}

export const rentalRoutes: ModuleRoutes<RentalParamList> = {
  screens: [],
};
