import type {
  Extra,
  Quote,
  RentalBranches,
  RentalSearch,
  Vehicle,
  VehicleClass,
} from '@corsia/domain';
import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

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

export const checkoutSlice = createSlice({
  name: 'checkout',
  initialState,
  reducers: {
    startCheckout: {
      prepare: (trip: CheckoutTrip) => ({
        payload: { trip, requestId: `checkout-${nanoid()}` },
      }),
      reducer: (_state, action: PayloadAction<CheckoutState>) => action.payload,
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
