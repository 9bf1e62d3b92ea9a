import './catalogue.css';

import {
  ILLUSTRATION_KEYS,
  type IllustrationKey,
  type Vehicle,
} from '@corsia/domain';
import { Field } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

/** The app's own artwork, so that an agent sees what the customer will. */
function getIllustrationUrl(key: IllustrationKey): string {
  return new URL(`../../../../src/assets/vehicles/${key}.webp`, import.meta.url)
    .href;
}

export function VehicleThumbnail({
  vehicle,
}: {
  vehicle: Vehicle;
}): ReactElement {
  return (
    <img
      className="vehicle-thumbnail"
      src={vehicle.photoUrl ?? getIllustrationUrl(vehicle.illustrationKey)}
      alt=""
    />
  );
}

export function IllustrationField({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <fieldset className="illustration-field">
      <legend>{t('catalogue.vehicles.illustration')}</legend>
      {ILLUSTRATION_KEYS.map(key => (
        <label key={key}>
          <Field type="radio" name={name} value={key} />
          <img
            src={getIllustrationUrl(key)}
            alt={t(`catalogue.illustrations.${key}`)}
            title={t(`catalogue.illustrations.${key}`)}
          />
        </label>
      ))}
    </fieldset>
  );
}
