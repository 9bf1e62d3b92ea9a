import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { rentalSearchActions } from './rentalSearch.slice';

export const MIN_COMPARED_VEHICLES = 2;
export const MAX_COMPARED_VEHICLES = 3;

interface ComparisonState {
  vehicleIds: string[];
}

const initialState: ComparisonState = { vehicleIds: [] };

export const comparisonSlice = createSlice({
  name: 'comparison',
  initialState,
  reducers: {
    addVehicle: (state, action: PayloadAction<string>) => {
      state.vehicleIds.push(action.payload);
    },
    removeVehicle: (state, action: PayloadAction<string>) => {
      state.vehicleIds = state.vehicleIds.filter(
        vehicleId => vehicleId !== action.payload,
      );
    },
  },
  extraReducers: builder => {
    builder.addCase(rentalSearchActions.submitSearch, () => initialState);
  },
  selectors: {
    selectComparedVehicleIds: state => state.vehicleIds,
    selectIsCompared: (state, vehicleId: string) =>
      state.vehicleIds.includes(vehicleId),
  },
});

export const comparisonActions = comparisonSlice.actions;
export const { selectComparedVehicleIds, selectIsCompared } =
  comparisonSlice.selectors;
