import type { SubscriptionTerms } from '@corsia/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SubscriptionFormState {
  draft: Omit<SubscriptionTerms, 'startMonth'> & {
    /** `null` takes the earliest month. */
    startMonth: string | null;
  };
}

const initialState: SubscriptionFormState = {
  draft: {
    category: 'compact',
    months: 12,
    kmPerYear: 15_000,
    startMonth: null,
  },
};

export const subscriptionFormSlice = createSlice({
  name: 'subscriptionForm',
  initialState,
  reducers: {
    updateDraft: (state, action: PayloadAction<Partial<SubscriptionTerms>>) => {
      Object.assign(state.draft, action.payload);
    },
  },
  selectors: { selectSubscriptionDraft: state => state.draft },
});

export const subscriptionFormActions = subscriptionFormSlice.actions;
export const { selectSubscriptionDraft } = subscriptionFormSlice.selectors;
