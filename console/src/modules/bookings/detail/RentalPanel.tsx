import type { RentalBooking } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Panel, PropertyList } from '../../../components/Panel';
import { useFormatters } from '../../../hooks/useFormatters';

export function RentalPanel({
  booking,
}: {
  booking: RentalBooking;
}): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDateTime, formatInteger, language } =
    useFormatters();
  const { vehicle, extras, handover, returnOdometerKm } = booking;
  const formatKm = (km: number): string => `${formatInteger(km)} km`;
  const vehicleParts = [
    vehicle.model,
    t(`common.categories.${vehicle.category}`),
    t(`catalogue.transmissions.${vehicle.transmission}`),
  ];
  const depositParts = [
    formatAmount(vehicle.depositCents),
    handover && t(`bookings.depositMethods.${handover.depositMethod}`),
  ];

  return (
    <Panel title={t('bookings.types.rental')}>
      <PropertyList
        properties={[
          {
            label: t('bookings.trip.vehicle'),
            value: vehicleParts.join(' · '),
          },
          {
            label: t('bookings.trip.pickup'),
            value: (
              <>
                <strong>{formatDateTime(booking.pickupAt)}</strong> ·{' '}
                {booking.pickupBranch.name}
              </>
            ),
          },
          {
            label: t('bookings.trip.return'),
            value: (
              <>
                <strong>{formatDateTime(booking.returnAt)}</strong> ·{' '}
                {booking.returnBranch.name}
              </>
            ),
          },
          {
            label: t('bookings.trip.extras'),
            value:
              extras.length > 0
                ? extras.map(extra => extra.name[language]).join(', ')
                : null,
          },
          {
            label: t('bookings.trip.includedKm'),
            value: formatKm(booking.includedKm),
          },
          {
            label: t('bookings.trip.deposit'),
            value: depositParts.filter(Boolean).join(' · '),
          },
          {
            label: t('bookings.trip.handoverOdometer'),
            value: handover && formatKm(handover.odometerKm),
          },
          {
            label: t('bookings.trip.returnOdometer'),
            value:
              returnOdometerKm === null ? null : formatKm(returnOdometerKm),
          },
        ]}
      />
    </Panel>
  );
}
