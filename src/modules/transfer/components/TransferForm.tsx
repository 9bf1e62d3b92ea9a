import {
  MAX_GROUP_LUGGAGE,
  MAX_GROUP_PASSENGERS,
  MAX_INSTANT_QUOTE_LUGGAGE,
  MAX_INSTANT_QUOTE_PASSENGERS,
  type TransferMode,
} from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormCard,
  FormColumns,
  FormRow,
  IconButton,
  RequestNotice,
  Stepper,
} from '@/components';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppDispatch } from '@/store/hooks';
import { transferFormActions } from '@/store/transferForm.slice';

import { useTransferForm } from '../hooks/useTransferForm';
import { AirportFields } from './form/AirportFields';
import { GroupFields } from './form/GroupFields';
import { ScheduleFields } from './form/ScheduleFields';
import { VehicleClassField } from './form/VehicleClassField';

export function TransferForm({ mode }: { mode: TransferMode }): ReactElement {
  const { t } = useTranslation('transfer');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const form = useTransferForm(mode);
  const { values, errors, updateDraft } = form;
  const isMinibus = mode === 'minibus';

  return (
    <FormCard
      footer={
        <>
          <RequestNotice error={form.requestError} />
          <Button
            label={t(
              values.passengers > MAX_INSTANT_QUOTE_PASSENGERS
                ? 'form.requestQuote'
                : 'form.getQuote',
            )}
            busy={form.isSubmitting}
            disabled={!isOnline}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <ScheduleFields
        schedule={form.schedule}
        onChange={scheduledAt => updateDraft({ scheduledAt })}
      />
      <FormRow
        icon="radio-button-on"
        label={t('address.pickup')}
        value={values.pickup?.label}
        placeholder={t('form.pickupPlaceholder')}
        error={errors.pickup}
        trailing={
          (values.pickup ?? values.dropOff) && (
            <IconButton
              icon="swap-vertical"
              variant="plain"
              label={t('form.swap')}
              onPress={() => dispatch(transferFormActions.swapAddresses())}
            />
          )
        }
        onPress={() =>
          navigation.navigate('AddressSearch', { field: 'pickup' })
        }
      />
      <FormRow
        icon="stop"
        label={t('address.dropOff')}
        value={values.dropOff?.label}
        placeholder={t('form.dropOffPlaceholder')}
        error={errors.dropOff}
        onPress={() =>
          navigation.navigate('AddressSearch', { field: 'dropOff' })
        }
      />
      <AirportFields form={form} />
      <FormColumns>
        <Stepper
          label={t('form.passengers')}
          value={values.passengers}
          min={1}
          max={isMinibus ? MAX_GROUP_PASSENGERS : MAX_INSTANT_QUOTE_PASSENGERS}
          onChange={form.setPassengers}
        />
        <Stepper
          label={t('form.luggage')}
          value={values.luggage}
          min={0}
          max={isMinibus ? MAX_GROUP_LUGGAGE : MAX_INSTANT_QUOTE_LUGGAGE}
          onChange={luggage => updateDraft({ luggage })}
        />
      </FormColumns>
      {isMinibus ? (
        <GroupFields form={form} />
      ) : (
        <VehicleClassField form={form} />
      )}
    </FormCard>
  );
}
