import type { Language } from '@corsia/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Appearance } from '@/theme';

interface PreferencesState {
  /** `null` follows the phone. */
  language: Language | null;
  appearance: Appearance;
}

const initialState: PreferencesState = { language: null, appearance: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setLanguage: (
      state,
      action: PayloadAction<PreferencesState['language']>,
    ) => {
      state.language = action.payload;
    },
    setAppearance: (state, action: PayloadAction<Appearance>) => {
      state.appearance = action.payload;
    },
  },
  selectors: {
    selectPreferredLanguage: state => state.language,
    selectAppearance: state => state.appearance,
  },
});

export const preferencesActions = preferencesSlice.actions;
export const { selectAppearance, selectPreferredLanguage } =
  preferencesSlice.selectors;
