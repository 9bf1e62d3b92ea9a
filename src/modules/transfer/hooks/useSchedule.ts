import {
  findScheduleRefusal,
  type FlightStatus,
  getFlightDate,
  MINUTE_MS,
} from '@corsia/domain';
import { skipToken, useQuery } from '@tanstack/react-query';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';

export interface ScheduleChoice {
  scheduledAt: number;
  flightNumber: string | null;
  isArrival: boolean;
}

export interface Schedule extends ScheduleChoice {
  /** The arriving flight, when the provider knows it. Its landing time is then `scheduledAt`. */
  knownFlight: FlightStatus | null;
  isLookingUpFlight: boolean;
  timeError: string | undefined;
  flightError: string | undefined;
}

/** Completes the customer's choice with the provider's landing time, and validates the result. */
export function useSchedule(choice: ScheduleChoice): Schedule {
  const { flightNumber, isArrival } = choice;
  const { api } = useServices();
  const getErrorMessage = useErrorMessage();
  const nowMs = useNow(MINUTE_MS);
  const date = getFlightDate(choice.scheduledAt);
  const lookupInput = isArrival && flightNumber ? { flightNumber, date } : null;
  const lookup = useQuery({
    queryKey: ['flightLookup', lookupInput],
    queryFn: lookupInput
      ? () => api.callOperation('lookUpFlight', lookupInput)
      : skipToken,
    staleTime: MINUTE_MS,
  });

  const knownFlight = lookup.data ?? null;
  const scheduledAt = knownFlight?.scheduledArr ?? choice.scheduledAt;
  const refusal = findScheduleRefusal(scheduledAt, isArrival, nowMs);

  return {
    ...choice,
    scheduledAt,
    knownFlight,
    isLookingUpFlight: lookup.isLoading,
    timeError: refusal ? getErrorMessage(refusal) : undefined,
    flightError:
      knownFlight?.status === 'cancelled'
        ? getErrorMessage({ code: 'flight_cancelled', details: {} })
        : undefined,
  };
}
