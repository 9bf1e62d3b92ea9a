import {
  addRomeCalendarUnits,
  DATE_PATTERN,
  findTrackedFlight,
  FLIGHT_STATES,
  type FlightState,
  formatRomeTime,
  MINUTE_MS,
  parseRomeTime,
  PICKUP_AFTER_LANDING_MINUTES,
  TIME_PATTERN,
} from '@corsia/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { parseTimeOfDay } from '../../../forms/dateText';
import {
  createOptions,
  FieldGrid,
  SelectField,
  TextField,
} from '../../../forms/fields';
import { useFormatters } from '../../../hooks/useFormatters';
import { ActionDialog, type ActionDialogProps } from './ActionDialog';

/** Relative to the scheduled date. They cover every estimate that the server accepts. */
const ARRIVAL_DAY_OFFSETS = [-1, 0, 1, 2];

interface FlightValues {
  status: FlightState;
  arrivalDate: string;
  arrivalTime: string;
  terminal: string;
}

function hasArrivalTime(status: FlightState): boolean {
  return status === 'delayed' || status === 'landed';
}

function parseArrivalTime({
  status,
  arrivalDate,
  arrivalTime,
}: FlightValues): number | null {
  const timeOfDay = parseTimeOfDay(arrivalTime);
  return hasArrivalTime(status) && timeOfDay
    ? parseRomeTime(`${arrivalDate} ${timeOfDay}`)
    : null;
}

function ArrivalFields({
  scheduledArrivalAt,
}: {
  scheduledArrivalAt: number;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dateOptions = ARRIVAL_DAY_OFFSETS.map(dayOffset => {
    const dateMs = addRomeCalendarUnits(scheduledArrivalAt, dayOffset, 'day');
    return {
      value: formatRomeTime(dateMs, DATE_PATTERN),
      label: formatDate(dateMs),
    };
  });
  return (
    <>
      <FieldGrid>
        <SelectField
          name="arrivalDate"
          label={t('bookings.actions.recordFlightStatus.arrivalDate')}
          options={dateOptions}
        />
        <TextField
          name="arrivalTime"
          label={t('bookings.actions.recordFlightStatus.arrival')}
          validate={(text: string) =>
            parseTimeOfDay(text) ? undefined : t('common.form.timeInvalid')
          }
        />
      </FieldGrid>
      <p className="secondary">
        {t('bookings.actions.recordFlightStatus.arrivalHint', {
          minutes: PICKUP_AFTER_LANDING_MINUTES,
        })}
      </p>
    </>
  );
}

export function FlightStatusDialog(props: ActionDialogProps): ReactNode {
  const { t } = useTranslation();
  const { booking } = props;
  const flight = findTrackedFlight(booking);
  if (!flight) {
    return null;
  }
  const expectedArrivalAt =
    booking.pickupAt - PICKUP_AFTER_LANDING_MINUTES * MINUTE_MS;
  const initialValues: FlightValues = {
    status: 'delayed',
    arrivalDate: formatRomeTime(expectedArrivalAt, DATE_PATTERN),
    arrivalTime: formatRomeTime(expectedArrivalAt, TIME_PATTERN),
    terminal: '',
  };

  return (
    <ActionDialog
      {...props}
      operation="recordFlightStatus"
      initialValues={initialValues}
      buildInput={values => ({
        bookingId: booking.id,
        status: values.status,
        terminal: values.terminal,
        estimatedArr: parseArrivalTime(values),
      })}
    >
      {({ status }) => (
        <>
          <FieldGrid>
            <SelectField
              name="status"
              label={t('bookings.actions.recordFlightStatus.status', {
                flightNumber: flight.flightNumber,
              })}
              options={createOptions(FLIGHT_STATES, state =>
                t(`bookings.flight.statuses.${state}`),
              )}
            />
            <TextField
              name="terminal"
              label={t('bookings.actions.recordFlightStatus.terminal')}
            />
          </FieldGrid>
          {hasArrivalTime(status) && (
            <ArrivalFields scheduledArrivalAt={flight.scheduledArrivalAt} />
          )}
        </>
      )}
    </ActionDialog>
  );
}
