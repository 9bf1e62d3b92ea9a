import type {
  Extra,
  Quote,
  RentalBranches,
  RentalSearch,
  Vehicle,
  VehicleClass,
} from '@corsia/domain';
import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

export interface RentalCheckoutTrip extends RentalBranches {
  type: 'rental';
  search: RentalSearch;
  vehicle: Vehicle;
  extras: Extra[];
}

export interface TransferCheckoutTrip {
  type: 'transfer';
  quote: Quote;
  vehicleClass: VehicleClass;
}

export type CheckoutTrip = RentalCheckoutTrip | TransferCheckoutTrip;

interface CheckoutState {
  trip: CheckoutTrip | null;
  /** Repeated by every Confirm of this checkout, also after a restart, so that it books once. */
  requestId: string;
}

const initialState: CheckoutState = { trip: null, requestId: '' };

function isSameRental(
  first: CheckoutTrip | null,
  second: CheckoutTrip,
): boolean {
  return (
    first?.type === 'rental' &&
    second.type === 'rental' &&
    first.vehicle.id === second.vehicle.id &&
    shallowEqual(first.search, second.search)
  );
}

export const checkoutSlice = createSlice({
  name: 'checkout',
  initialState,
  reducers: {
    /** The same car and dates keep their `requestId`: an earlier Confirm may have booked them without a reply. */
    startCheckout: {
      prepare: (trip: CheckoutTrip) => ({
        payload: { trip, requestId: `checkout-${nanoid()}` },
      }),
      reducer: (
        state,
        { payload }: PayloadAction<{ trip: CheckoutTrip; requestId: string }>,
      ) => {
        if (!isSameRental(state.trip, payload.trip)) {
          state.requestId = payload.requestId;
        }
        state.trip = payload.trip;
      },
    },
    /** Replaces the trip with the same one at its current price, such as a renewed quote. */
    repriceTrip: (state, action: PayloadAction<CheckoutTrip>) => {
      state.trip = action.payload;
    },
    clearCheckout: () => initialState,
  },
  selectors: {
    selectCheckoutTrip: state => state.trip,
    selectCheckoutRequestId: state => state.requestId,
  },
});

export const checkoutActions = checkoutSlice.actions;
export const { selectCheckoutRequestId, selectCheckoutTrip } =
  checkoutSlice.selectors;
