import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ChatDraftState {
  text: string;
}

const initialState: ChatDraftState = { text: '' };

export const chatDraftSlice = createSlice({
  name: 'chatDraft',
  initialState,
  reducers: {
    setText: (state, action: PayloadAction<string>) => {
      state.text = action.payload;
    },
    /** Puts back the text of a failed send, before whatever was typed since. */
    prependText: (state, action: PayloadAction<string>) => {
      state.text = action.payload + state.text;
    },
  },
  selectors: { selectChatDraftText: state => state.text },
});

export const chatDraftActions = chatDraftSlice.actions;
export const { selectChatDraftText } = chatDraftSlice.selectors;
