import * as z from 'zod';

import { VEHICLE_CATEGORIES } from '../catalogue/models';
import { addRomeCalendarUnits, formatRomeTime, MONTH_PATTERN } from '../time';

export const MIN_SUBSCRIPTION_MONTHS = 3;
export const MAX_SUBSCRIPTION_MONTHS = 24;
export const YEARLY_MILEAGES_KM = [10_000, 15_000, 20_000, 30_000] as const;
export type YearlyMileageKm = (typeof YEARLY_MILEAGES_KM)[number];

const START_MONTH_COUNT = 6;

export const subscriptionTermsSchema = z.object({
  category: z.enum(VEHICLE_CATEGORIES),
  months: z.int().min(MIN_SUBSCRIPTION_MONTHS).max(MAX_SUBSCRIPTION_MONTHS),
  kmPerYear: z.literal(YEARLY_MILEAGES_KM),
  /** `YYYY-MM`. */
  startMonth: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/),
});
export type SubscriptionTerms = z.infer<typeof subscriptionTermsSchema>;

function getMonthAfter(nowMs: number, monthCount: number): string {
  return formatRomeTime(
    addRomeCalendarUnits(nowMs, monthCount, 'month'),
    MONTH_PATTERN,
  );
}

export function getEarliestStartMonth(nowMs: number): string {
  return getMonthAfter(nowMs, 1);
}

/** The months (`YYYY-MM`) in which a subscription requested at `nowMs` can start. */
export function listStartMonths(nowMs: number): string[] {
  return Array.from({ length: START_MONTH_COUNT }, (_, index) =>
    getMonthAfter(nowMs, index + 1),
  );
}
