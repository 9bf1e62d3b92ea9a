import {
  calculatePickupAfterLanding,
  PICKUP_AFTER_LANDING_MINUTES,
} from '@corsia/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider, FormColumns, FormRow, ListRow } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';

import type { TransferFormState } from '../../hooks/useTransferForm';
import { AirportSheet } from './AirportSheet';
import { FlightNumberField } from './FlightNumberField';

export function AirportFields({
  form,
}: {
  form: TransferFormState;
}): ReactElement {
  const { values, schedule, errors, updateDraft } = form;
  const { t } = useTranslation('transfer');
  const { formatTime } = useFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const airportCode =
    values.pickup?.airportCode ?? values.dropOff?.airportCode ?? undefined;

  function toggleAirportTransfer(): void {
    updateDraft({ isAirportTransfer: !values.isAirportTransfer });
    setIsSheetVisible(!values.isAirportTransfer && !airportCode);
  }

  function describeAirportTransfer(): string {
    if (schedule.isArrival) {
      return t('airport.arrivalSummary', {
        minuteCount: PICKUP_AFTER_LANDING_MINUTES,
        time: formatTime(calculatePickupAfterLanding(schedule.scheduledAt)),
      });
    }
    return t(
      values.isAirportTransfer && airportCode
        ? 'airport.departureSummary'
        : 'airport.offSummary',
    );
  }

  return (
    <View>
      <ListRow
        icon="airplane-outline"
        title={t('airport.toggle')}
        subtitle={describeAirportTransfer()}
        accessory="switch"
        checked={values.isAirportTransfer}
        onPress={toggleAirportTransfer}
      />
      {values.isAirportTransfer && (
        <>
          <Divider />
          <FormColumns>
            <FormRow
              icon="business-outline"
              label={t('airport.label')}
              value={airportCode}
              placeholder={t('airport.choose')}
              error={errors.isAirportTransfer}
              showChevron={false}
              onPress={() => setIsSheetVisible(true)}
            />
            <FlightNumberField
              schedule={schedule}
              onChange={flightNumber => updateDraft({ flightNumber })}
            />
          </FormColumns>
        </>
      )}
      <AirportSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
