import type { RentalSearch } from '@corsia/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type RentalPeriod = Pick<RentalSearch, 'pickupAt' | 'returnAt'>;

/** What the customer has chosen so far. A `null` field takes its default. */
export interface RentalSearchDraft {
  pickupBranchId: string | null;
  /** `null` returns the car to the pickup branch. */
  returnBranchId: string | null;
  period: RentalPeriod | null;
}

interface RentalSearchState {
  draft: RentalSearchDraft;
  extraIds: string[];
}

const initialState: RentalSearchState = {
  draft: { pickupBranchId: null, returnBranchId: null, period: null },
  extraIds: [],
};

export const rentalSearchSlice = createSlice({
  name: 'rentalSearch',
  initialState,
  reducers: {
    updateDraft: (state, action: PayloadAction<Partial<RentalSearchDraft>>) => {
      state.draft = { ...state.draft, ...action.payload };
    },
    /** Makes `search` the current and remembered search. */
    submitSearch: (state, action: PayloadAction<RentalSearch>) => {
      const { pickupBranchId, returnBranchId, pickupAt, returnAt } =
        action.payload;
      state.draft = {
        pickupBranchId,
        returnBranchId:
          returnBranchId === pickupBranchId ? null : returnBranchId,
        period: { pickupAt, returnAt },
      };
    },
    toggleExtra: (state, { payload: extraId }: PayloadAction<string>) => {
      state.extraIds = state.extraIds.includes(extraId)
        ? state.extraIds.filter(id => id !== extraId)
        : [...state.extraIds, extraId];
    },
    setExtraIds: (state, action: PayloadAction<string[]>) => {
      state.extraIds = action.payload;
    },
  },
  selectors: {
    selectRentalSearchDraft: state => state.draft,
    selectExtraIds: state => state.extraIds,
  },
});

export const rentalSearchActions = rentalSearchSlice.actions;
export const { selectExtraIds, selectRentalSearchDraft } =
  rentalSearchSlice.selectors;
