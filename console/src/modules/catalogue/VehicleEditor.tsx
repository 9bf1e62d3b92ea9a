import {
  FUELS,
  type Language,
  TRANSMISSIONS,
  type Vehicle,
  VEHICLE_CATEGORIES,
} from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AmountField,
  createOptions,
  FieldGrid,
  SelectField,
  TextField,
} from '../../forms/fields';
import {
  formatAmountText,
  parseAmountCents,
  parseInteger,
} from '../../forms/numberText';
import { OperationDialog } from '../../forms/OperationDialog';
import { useFormatters } from '../../hooks/useFormatters';
import type { EditorProps } from './CataloguePage';
import { IllustrationField } from './VehicleArtwork';

type TextFieldName =
  'seats' | 'photoUrl' | 'dailyRateCents' | 'includedKmPerDay' | 'depositCents';
type VehicleValues = Omit<Vehicle, 'id' | TextFieldName> &
  Record<TextFieldName, string>;

const NEW_VEHICLE: VehicleValues = {
  model: '',
  category: 'compact',
  seats: '5',
  transmission: 'manual',
  fuel: 'petrol',
  illustrationKey: 'hatchback-silver',
  photoUrl: '',
  dailyRateCents: '',
  includedKmPerDay: '',
  depositCents: '',
};

function convertToValues(vehicle: Vehicle, language: Language): VehicleValues {
  return {
    ...vehicle,
    seats: String(vehicle.seats),
    photoUrl: vehicle.photoUrl ?? '',
    dailyRateCents: formatAmountText(vehicle.dailyRateCents, language),
    includedKmPerDay: String(vehicle.includedKmPerDay),
    depositCents: formatAmountText(vehicle.depositCents, language),
  };
}

export function VehicleEditor({
  id,
  item,
  ...dialogProps
}: EditorProps<Vehicle>): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();

  return (
    <OperationDialog
      {...dialogProps}
      operation="saveVehicle"
      isWide
      initialValues={item ? convertToValues(item, language) : NEW_VEHICLE}
      buildInput={values => ({
        ...values,
        id,
        seats: parseInteger(values.seats),
        dailyRateCents: parseAmountCents(values.dailyRateCents),
        includedKmPerDay: parseInteger(values.includedKmPerDay),
        depositCents: parseAmountCents(values.depositCents),
      })}
    >
      {() => (
        <>
          <FieldGrid>
            <TextField name="model" label={t('catalogue.vehicles.model')} />
            <SelectField
              name="category"
              label={t('catalogue.vehicles.category')}
              options={createOptions(VEHICLE_CATEGORIES, category =>
                t(`common.categories.${category}`),
              )}
            />
          </FieldGrid>
          <FieldGrid>
            <TextField
              name="seats"
              label={t('catalogue.vehicles.seats')}
              inputMode="numeric"
            />
            <SelectField
              name="transmission"
              label={t('catalogue.vehicles.transmission')}
              options={createOptions(TRANSMISSIONS, transmission =>
                t(`catalogue.transmissions.${transmission}`),
              )}
            />
            <SelectField
              name="fuel"
              label={t('catalogue.vehicles.fuel')}
              options={createOptions(FUELS, fuel =>
                t(`catalogue.fuels.${fuel}`),
              )}
            />
          </FieldGrid>
          <FieldGrid>
            <AmountField
              name="dailyRateCents"
              label={t('catalogue.dailyPrice')}
            />
            <TextField
              name="includedKmPerDay"
              label={t('catalogue.vehicles.includedKm')}
              inputMode="numeric"
              unit="km"
            />
            <AmountField
              name="depositCents"
              label={t('bookings.trip.deposit')}
            />
          </FieldGrid>
          <IllustrationField name="illustrationKey" />
          <TextField
            name="photoUrl"
            type="url"
            label={t('catalogue.vehicles.photoUrl')}
            hint={t('catalogue.vehicles.photoUrlHint')}
          />
        </>
      )}
    </OperationDialog>
  );
}
