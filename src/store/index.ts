import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { checkoutSlice } from './checkout.slice';
import { comparisonSlice } from './comparison.slice';
import { homeSlice } from './home.slice';
import { preferencesSlice } from './preferences.slice';
import { rentalSearchSlice } from './rentalSearch.slice';
import { sessionActions, sessionSlice } from './session.slice';
import { subscriptionFormSlice } from './subscriptionForm.slice';
import { transferFormSlice } from './transferForm.slice';

const reduceSlices = combineSlices(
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

export function createAppStore(preloadedState: Partial<RootState>): AppStore {
  return configureStore({ reducer: reduceRootState, preloadedState });
}
