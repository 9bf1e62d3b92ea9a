import type { RentalSearch, VehicleCategory } from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';

import { useAppDispatch } from '@/store/hooks';
import { rentalSearchActions } from '@/store/rentalSearch.slice';

export function useOpenRentalResults(): (
  search: RentalSearch,
  category?: VehicleCategory,
) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  return (search, category) => {
    dispatch(rentalSearchActions.submitSearch(search));
    navigation.navigate('RentalResults', category && { category });
  };
}
