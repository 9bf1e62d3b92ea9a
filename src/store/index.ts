import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  isPlainObject,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { chatDraftSlice } from './chatDraft.slice';
import { checkoutSlice } from './checkout.slice';
import { comparisonSlice } from './comparison.slice';
import { homeSlice } from './home.slice';
import { preferencesSlice } from './preferences.slice';
import { rentalSearchSlice } from './rentalSearch.slice';
import { sessionActions, sessionSlice } from './session.slice';
import { subscriptionFormSlice } from './subscriptionForm.slice';
import { transferFormSlice } from './transferForm.slice';

const reduceSlices = combineSlices(
  chatDraftSlice,
  checkoutSlice,
  comparisonSlice,
  homeSlice,
  preferencesSlice,
  rentalSearchSlice,
  sessionSlice,
  subscriptionFormSlice,
  transferFormSlice,
);

export type RootState = ReturnType<typeof reduceSlices>;
export type AppStore = EnhancedStore<RootState>;

/** The end of a session resets everything that the customer composed, and keeps the preferences. */
function reduceRootState(
  state: Partial<RootState> | undefined,
  action: UnknownAction,
): RootState {
  return reduceSlices(
    sessionActions.endSession.match(action)
      ? { preferences: state?.preferences }
      : state,
    action,
  );
}

/** Gives each field that `stored` lacks, at any depth, its value in `defaults`. */
function applyDefaults(stored: unknown, defaults: unknown): unknown {
  if (!isPlainObject(stored) || !isPlainObject(defaults)) {
    return stored === undefined ? defaults : stored;
  }
  const fields: Record<string, unknown> = { ...stored };
  for (const [name, defaultValue] of Object.entries(defaults)) {
    fields[name] = applyDefaults(fields[name], defaultValue);
  }
  return fields;
}

/** `storedState` may come from an earlier release, whose slices had fewer fields. */
export function createAppStore(storedState: Partial<RootState>): AppStore {
  const initialState = reduceSlices(undefined, { type: 'initialize' });
  return configureStore({
    reducer: reduceRootState,
    preloadedState: applyDefaults(storedState, initialState) as RootState,
  });
}
