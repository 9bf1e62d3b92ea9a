import {
  findTrackedFlight,
  FLIGHT_STATES,
  type FlightState,
  formatRomeTime,
  MINUTE_MS,
  parseRomeTime,
  PICKUP_AFTER_LANDING_MINUTES,
} from '@corsia/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createOptions,
  FieldGrid,
  SelectField,
  TextField,
} from '../../../forms/fields';
import { ActionDialog, type ActionDialogProps } from './ActionDialog';

const DATE_TIME_INPUT_PATTERN = 'YYYY-MM-DDTHH:mm';
/** A `datetime-local` input also reports a year that is only partly typed, such as 0002. */
const COMPLETE_DATE_TIME_PATTERN = /^2\d{3}-\d\d-\d\dT\d\d:\d\d$/;

interface FlightValues {
  status: FlightState;
  estimatedArr: string;
  terminal: string;
}

function hasArrivalTime(status: FlightState): boolean {
  return status === 'delayed' || status === 'landed';
}

function parseArrivalTime({
  status,
  estimatedArr,
}: FlightValues): number | null {
  return hasArrivalTime(status) && COMPLETE_DATE_TIME_PATTERN.test(estimatedArr)
    ? parseRomeTime(estimatedArr.replace('T', ' '))
    : null;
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
    estimatedArr: formatRomeTime(expectedArrivalAt, DATE_TIME_INPUT_PATTERN),
    terminal: '',
  };

  return (
    <ActionDialog
      {...props}
      operation="recordFlightStatus"
      initialValues={initialValues}
      buildInput={values => ({
        ...values,
        bookingId: booking.id,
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
            <TextField
              name="estimatedArr"
              type="datetime-local"
              label={t('bookings.actions.recordFlightStatus.arrival')}
              hint={t('bookings.actions.recordFlightStatus.arrivalHint', {
                minutes: PICKUP_AFTER_LANDING_MINUTES,
              })}
            />
          )}
        </>
      )}
    </ActionDialog>
  );
}
