import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type HomeSegment = 'rent' | 'chauffeur' | 'minibus' | 'subscription';

interface HomeState {
  segment: HomeSegment;
}

const initialState: HomeState = { segment: 'rent' };

export const homeSlice = createSlice({
  name: 'home',
  initialState,
  reducers: {
    setSegment: (state, action: PayloadAction<HomeSegment>) => {
      state.segment = action.payload;
    },
  },
  selectors: { selectHomeSegment: state => state.segment },
});

export const homeActions = homeSlice.actions;
export const { selectHomeSegment } = homeSlice.selectors;
