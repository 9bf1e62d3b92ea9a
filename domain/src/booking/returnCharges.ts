import { EXTRA_KM_CENTS } from '../rental';
import type { RentalBooking } from './models';
import type { ChargeItem } from './payments';

export function calculateExtraKm(
  { handover, includedKm }: RentalBooking,
  returnOdometerKm: number,
): number {
  const drivenKm = handover ? returnOdometerKm - handover.odometerKm : 0;
  return Math.max(0, drivenKm - includedKm);
}

/** The extra km, followed by the agent's `otherCharges`. */
export function calculateReturnCharges(
  booking: RentalBooking,
  returnOdometerKm: number,
  otherCharges: readonly ChargeItem[],
): ChargeItem[] {
  const extraKmCharge: ChargeItem = {
    reason: 'extra_km',
    amountCents: calculateExtraKm(booking, returnOdometerKm) * EXTRA_KM_CENTS,
  };
  return [extraKmCharge, ...otherCharges].filter(item => item.amountCents > 0);
}
