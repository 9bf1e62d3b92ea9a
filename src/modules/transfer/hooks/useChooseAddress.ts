import type { Address } from '@corsia/domain';
import { StackActions, useNavigation } from '@react-navigation/native';

import { useAppDispatch } from '@/store/hooks';
import {
  type AddressField,
  transferFormActions,
} from '@/store/transferForm.slice';

/** Returns a function that puts an address in the form and goes back to it. */
export function useChooseAddress(
  field: AddressField,
): (address: Address) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  return address => {
    dispatch(transferFormActions.chooseAddress({ field, address }));
    navigation.dispatch(StackActions.popToTop());
  };
}
