import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  /** Stored, so that a launch shows the customer's data before Firebase Auth has reached the server. */
  userId: string | null;
}

const initialState: SessionState = { userId: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startSession: (_state, action: PayloadAction<string>) => ({
      userId: action.payload,
    }),
    endSession: () => initialState,
  },
  selectors: { selectUserId: state => state.userId },
});

export const sessionActions = sessionSlice.actions;
export const { selectUserId } = sessionSlice.selectors;
