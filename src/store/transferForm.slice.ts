import {
  type Address,
  getTransferMode,
  type TransferBooking,
  type TransferMode,
  type VehicleClass,
} from '@corsia/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type AddressField = 'pickup' | 'dropOff';

/** Shared by the chauffeur and minibus forms, so that switching between them keeps the trip. */
export interface TransferDraft {
  pickup: Address | null;
  dropOff: Address | null;
  /** `null` takes the default time. */
  scheduledAt: number | null;
  passengerCounts: Record<TransferMode, number>;
  luggage: number;
  preferredClass: VehicleClass | null;
  isAirportTransfer: boolean;
  flightNumber: string | null;
  eventName: string;
  groupRequestNote: string;
}

interface TransferFormState {
  draft: TransferDraft;
  /** Newest first. */
  recentAddresses: Address[];
}

const MAX_RECENT_ADDRESS_COUNT = 5;

const initialState: TransferFormState = {
  draft: {
    pickup: null,
    dropOff: null,
    scheduledAt: null,
    passengerCounts: { chauffeur: 2, minibus: 12 },
    luggage: 2,
    preferredClass: null,
    isAirportTransfer: false,
    flightNumber: null,
    eventName: '',
    groupRequestNote: '',
  },
  recentAddresses: [],
};

export const transferFormSlice = createSlice({
  name: 'transferForm',
  initialState,
  reducers: {
    updateDraft: (state, action: PayloadAction<Partial<TransferDraft>>) => {
      Object.assign(state.draft, action.payload);
    },
    /** Choosing an airport switches the airport transfer on, and replacing the last one switches it off. */
    chooseAddress: (
      state,
      action: PayloadAction<{ field: AddressField; address: Address }>,
    ) => {
      const { field, address } = action.payload;
      const { draft } = state;
      const replacedAirportCode = draft[field]?.airportCode ?? null;
      draft[field] = address;
      if (address.airportCode !== replacedAirportCode) {
        draft.isAirportTransfer = Boolean(
          draft.pickup?.airportCode ?? draft.dropOff?.airportCode,
        );
        draft.flightNumber = replacedAirportCode ? null : draft.flightNumber;
      }
      state.recentAddresses = [
        address,
        ...state.recentAddresses.filter(
          recent => recent.label !== address.label,
        ),
      ].slice(0, MAX_RECENT_ADDRESS_COUNT);
    },
    /** The way back is on another flight, so its number is cleared. */
    swapAddresses: ({ draft }) => {
      [draft.pickup, draft.dropOff] = [draft.dropOff, draft.pickup];
      draft.flightNumber = null;
    },
    /** Fills the form with the route and party of a booking, for a new date. */
    repeatTrip: (
      state,
      { payload: booking }: PayloadAction<TransferBooking>,
    ) => {
      const { trip, vehicleClass } = booking;
      state.draft = {
        ...initialState.draft,
        pickup: trip.pickup,
        dropOff: trip.dropOff,
        passengerCounts: {
          ...state.draft.passengerCounts,
          [getTransferMode(booking)]: trip.passengers,
        },
        luggage: trip.luggage,
        preferredClass: vehicleClass,
        isAirportTransfer: trip.airportCode !== null,
      };
    },
  },
  selectors: {
    selectTransferDraft: state => state.draft,
    selectRecentAddresses: state => state.recentAddresses,
  },
});

export const transferFormActions = transferFormSlice.actions;
export const { selectRecentAddresses, selectTransferDraft } =
  transferFormSlice.selectors;
