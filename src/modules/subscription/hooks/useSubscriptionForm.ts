import {
  type ApiError,
  getEarliestStartMonth,
  HOUR_MS,
  isProfileComplete,
  listStartMonths,
  type SubscriptionTerms,
} from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';

import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useNow } from '@/hooks/useNow';
import { useOperation } from '@/hooks/useOperation';
import { useRequestId } from '@/hooks/useRequestId';
import { useUserId } from '@/hooks/useUserId';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  selectSubscriptionDraft,
  subscriptionFormActions,
} from '@/store/subscriptionForm.slice';

export interface SubscriptionFormState {
  terms: SubscriptionTerms;
  startMonths: string[];
  isSubmitting: boolean;
  /** True from a successful request until the terms change. */
  isSubmitted: boolean;
  error: ApiError | null;
  updateTerms: (changes: Partial<SubscriptionTerms>) => void;
  submitForm: () => void;
}

/** The draft lives in the store, so that it outlasts sign-in and a restart. */
export function useSubscriptionForm(): SubscriptionFormState {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(selectSubscriptionDraft);
  const userId = useUserId();
  const user = useCurrentUser().data;
  const nowMs = useNow(HOUR_MS);
  const submission = useOperation('submitSubscriptionRequest');
  const [requestId, renewRequestId] = useRequestId();

  const startMonths = listStartMonths(nowMs);
  const terms = {
    ...draft,
    startMonth:
      startMonths.find(month => month === draft.startMonth) ??
      getEarliestStartMonth(nowMs),
  };

  function updateTerms(changes: Partial<SubscriptionTerms>): void {
    dispatch(subscriptionFormActions.updateDraft(changes));
    renewRequestId();
    submission.reset();
  }

  function submitForm(): void {
    if (!userId || (user && !isProfileComplete(user))) {
      navigation.navigate('SignIn');
    } else {
      submission.mutate({ ...terms, requestId });
    }
  }

  return {
    terms,
    startMonths,
    isSubmitting: submission.isPending,
    isSubmitted: submission.data?.userId === userId,
    error: submission.error,
    updateTerms,
    submitForm,
  };
}
