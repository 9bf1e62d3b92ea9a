import type { TransferBooking } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressSteps } from '@/components';

const STEPS = [
  'confirmed',
  'driver_assigned',
  'en_route',
  'arrived',
  'in_progress',
] as const;

/** Renders nothing before the confirmation and after the trip. */
export function TransferProgress({
  booking,
}: {
  booking: TransferBooking;
}): ReactElement | null {
  const { t } = useTranslation('transfer');
  const currentIndex = STEPS.findIndex(step => step === booking.status);

  return currentIndex >= 0 ? (
    <ProgressSteps
      steps={STEPS.map(step => t(`ride.steps.${step}`))}
      currentIndex={currentIndex}
    />
  ) : null;
}
