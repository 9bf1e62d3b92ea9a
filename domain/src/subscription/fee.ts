import type { VehicleCategory } from '../catalogue/models';
import { CENTS_PER_EURO } from '../money';
import {
  MAX_SUBSCRIPTION_MONTHS,
  MIN_SUBSCRIPTION_MONTHS,
  type SubscriptionTerms,
  type YearlyMileageKm,
} from './terms';

/** The discount at `MAX_SUBSCRIPTION_MONTHS`. It grows linearly from none at `MIN_SUBSCRIPTION_MONTHS`. */
export const MAX_DURATION_DISCOUNT_PERCENT = 20;

const CATEGORY_BASE_CENTS: Record<VehicleCategory, number> = {
  economy: 49_000,
  compact: 62_000,
  suv: 79_000,
  premium: 119_000,
  van: 105_000,
};

const MILEAGE_FACTORS: Record<YearlyMileageKm, number> = {
  10_000: 1,
  15_000: 1.08,
  20_000: 1.16,
  30_000: 1.32,
};

function getDurationFactor(months: number): number {
  const durationRatio =
    (months - MIN_SUBSCRIPTION_MONTHS) /
    (MAX_SUBSCRIPTION_MONTHS - MIN_SUBSCRIPTION_MONTHS);
  return 1 - (durationRatio * MAX_DURATION_DISCOUNT_PERCENT) / 100;
}

/** The indicative monthly fee in cents, VAT included, rounded to whole euros. */
export function calculateMonthlyFee({
  category,
  months,
  kmPerYear,
}: Omit<SubscriptionTerms, 'startMonth'>): number {
  const exactCents =
    CATEGORY_BASE_CENTS[category] *
    getDurationFactor(months) *
    MILEAGE_FACTORS[kmPerYear];
  return Math.round(exactCents / CENTS_PER_EURO) * CENTS_PER_EURO;
}
