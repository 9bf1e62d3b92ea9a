import { type Booking, getTransferMode } from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';

import { homeActions } from '@/store/home.slice';
import { useAppDispatch } from '@/store/hooks';
import { rentalSearchActions } from '@/store/rentalSearch.slice';
import { transferFormActions } from '@/store/transferForm.slice';

import { buildRepeatedRentalSearch } from '../utils/repeatedTrip';

/** Returns a function that opens the Home form, filled with the trip of `booking` from `startAt`. */
export function useEditRepeatedTrip(
  booking: Booking,
  startAt: number,
): () => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  return () => {
    if (booking.type === 'rental') {
      dispatch(
        rentalSearchActions.submitSearch(
          buildRepeatedRentalSearch(booking, startAt),
        ),
      );
      dispatch(
        rentalSearchActions.setExtraIds(booking.extras.map(({ id }) => id)),
      );
      dispatch(homeActions.setSegment('rent'));
    } else {
      dispatch(transferFormActions.repeatTrip(booking));
      dispatch(transferFormActions.updateDraft({ scheduledAt: startAt }));
      dispatch(homeActions.setSegment(getTransferMode(booking)));
    }
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  };
}
