import {
  isAirportArrival,
  listFittingClasses,
  MAX_INSTANT_QUOTE_LUGGAGE,
  type TransferMode,
  type TransferSearch,
  transferSearchSchema,
} from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components';
import { useFormValidator } from '@/hooks/useFormValidator';
import { useServerClock } from '@/hooks/useServerClock';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  selectTransferDraft,
  type TransferDraft,
  transferFormActions,
} from '@/store/transferForm.slice';

import { resolveScheduledAt } from '../utils/schedule';
import { useQuoteRequest } from './useQuoteRequest';
import { type Schedule, useSchedule } from './useSchedule';

export type TransferFormValues = Omit<
  TransferSearch,
  'pickup' | 'dropOff' | 'eventName'
> &
  Pick<TransferDraft, 'pickup' | 'dropOff' | 'eventName'>;

export interface TransferFormState {
  values: TransferFormValues;
  schedule: Schedule;
  errors: Partial<Record<keyof TransferSearch, string>>;
  requestError: Error | null;
  isSubmitting: boolean;
  updateDraft: (changes: Partial<TransferDraft>) => void;
  setPassengers: (passengers: number) => void;
  submitForm: () => void;
}

function selectValues(
  draft: TransferDraft,
  mode: TransferMode,
  schedule: Schedule,
): TransferFormValues {
  const { pickup, dropOff, luggage, isAirportTransfer } = draft;
  const passengers = draft.passengerCounts[mode];
  const isMinibus = mode === 'minibus';
  const preferredClass = listFittingClasses(passengers).find(
    vehicleClass => vehicleClass === draft.preferredClass,
  );

  return {
    mode,
    pickup,
    dropOff,
    scheduledAt: schedule.scheduledAt,
    passengers,
    luggage: isMinibus ? luggage : Math.min(luggage, MAX_INSTANT_QUOTE_LUGGAGE),
    preferredClass: isMinibus ? 'minibus' : (preferredClass ?? null),
    isAirportTransfer,
    flightNumber: schedule.flightNumber,
    eventName: isMinibus ? draft.eventName : '',
  };
}

/** The draft lives in the store, because other screens choose its addresses and Home remembers it. */
export function useTransferForm(mode: TransferMode): TransferFormState {
  const { t } = useTranslation('transfer');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const clock = useServerClock();
  const validateSearch = useFormValidator(transferSearchSchema);
  const draft = useAppSelector(selectTransferDraft);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const quoteRequest = useQuoteRequest(quote =>
    navigation.navigate('QuoteResult', { quoteId: quote.id }),
  );

  const schedule = useSchedule({
    scheduledAt: resolveScheduledAt(draft.scheduledAt, clock.getNowMs()),
    flightNumber: draft.isAirportTransfer ? draft.flightNumber : null,
    isArrival: isAirportArrival(draft),
  });
  const values = selectValues(draft, mode, schedule);

  function updateDraft(changes: Partial<TransferDraft>): void {
    dispatch(transferFormActions.updateDraft(changes));
  }

  function submitForm(): void {
    setWasSubmitted(true);
    const parsed = transferSearchSchema.safeParse(values);
    if (parsed.success && !schedule.timeError && !schedule.flightError) {
      quoteRequest.requestQuote(parsed.data);
    } else {
      // The invalid field may have scrolled out of view.
      showToast(t('form.invalid'), 'error');
    }
  }

  return {
    values,
    schedule,
    errors: wasSubmitted ? validateSearch(values) : {},
    requestError: quoteRequest.error,
    isSubmitting: quoteRequest.isPending || schedule.isLookingUpFlight,
    updateDraft,
    setPassengers: passengers =>
      updateDraft({
        passengerCounts: { ...draft.passengerCounts, [mode]: passengers },
      }),
    submitForm,
  };
}
