import { CarFront } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TwoLineText } from '../../components/DataTable';
import { useFormatters } from '../../hooks/useFormatters';
import { CataloguePage } from './CataloguePage';
import { VehicleThumbnail } from './VehicleArtwork';
import { VehicleEditor } from './VehicleEditor';

export function VehiclesPage(): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatInteger } = useFormatters();
  return (
    <CataloguePage
      section="vehicles"
      icon={CarFront}
      sortField="model"
      getName={vehicle => vehicle.model}
      renderThumbnail={vehicle => <VehicleThumbnail vehicle={vehicle} />}
      editor={VehicleEditor}
      columns={[
        {
          header: t('catalogue.vehicles.category'),
          renderCell: ({ category, fuel, transmission }) => (
            <TwoLineText
              primary={t(`common.categories.${category}`)}
              secondary={`${t(`catalogue.transmissions.${transmission}`)} · ${t(`catalogue.fuels.${fuel}`)}`}
            />
          ),
        },
        {
          header: t('catalogue.vehicles.seats'),
          width: 60,
          isEndAligned: true,
          renderCell: vehicle => vehicle.seats,
        },
        {
          header: t('catalogue.vehicles.includedKm'),
          width: 110,
          isEndAligned: true,
          renderCell: vehicle => formatInteger(vehicle.includedKmPerDay),
        },
        {
          header: t('bookings.trip.deposit'),
          width: 110,
          isEndAligned: true,
          renderCell: vehicle => formatAmount(vehicle.depositCents),
        },
        {
          header: t('catalogue.dailyPrice'),
          width: 130,
          isEndAligned: true,
          renderCell: vehicle => (
            <strong>{formatAmount(vehicle.dailyRateCents)}</strong>
          ),
        },
      ]}
    />
  );
}
