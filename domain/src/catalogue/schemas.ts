import * as z from 'zod';

import { phoneNumberSchema } from '../account/fields';
import { TIERS } from '../club/models';
import { coordinatesSchema } from '../geo';
import { CENTS_PER_EURO, centsSchema } from '../money';
import { OPEN_HOURS_PATTERN } from '../rental/openHours';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  documentIdSchema,
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
} from '../text';
import {
  EXTRA_KINDS,
  FUELS,
  ILLUSTRATION_KEYS,
  TRANSMISSIONS,
  VEHICLE_CATEGORIES,
} from './models';

/** A category B licence covers at most nine seats. */
const MAX_SEATS = 9;
const MAX_INCLUDED_KM_PER_DAY = 5_000;
const MAX_REWARD_POINTS = 1_000_000;
const MAX_UNIT_COUNT = 1_000;
const MAX_URL_LENGTH = 2_000;

const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH);
const localizedNameSchema = z.object({ it: nameSchema, en: nameSchema });

/** `8.00 – 20.00` becomes `08:00-20:00`. */
const openHoursSchema = createRequiredTextSchema(MAX_NAME_LENGTH)
  .transform(text =>
    text
      .replace(/\s/g, '')
      .replace(/[–—]/g, '-')
      .replace(
        /(\d{1,2})(?:[.:](\d\d))?/g,
        (_time, hour: string, minute: string | undefined) =>
          `${hour.padStart(2, '0')}:${minute ?? '00'}`,
      ),
  )
  .pipe(z.string().regex(OPEN_HOURS_PATTERN, { error: 'open_hours_invalid' }));

export const branchSchema = z.object({
  id: documentIdSchema,
  name: nameSchema,
  city: nameSchema,
  address: createRequiredTextSchema(MAX_ADDRESS_LENGTH),
  phone: phoneNumberSchema,
  ...coordinatesSchema.shape,
  isAirport: z.boolean(),
  openHours: openHoursSchema,
});

export const vehicleSchema = z.object({
  id: documentIdSchema,
  category: z.enum(VEHICLE_CATEGORIES),
  model: nameSchema,
  seats: z.int().min(1).max(MAX_SEATS),
  transmission: z.enum(TRANSMISSIONS),
  fuel: z.enum(FUELS),
  illustrationKey: z.enum(ILLUSTRATION_KEYS),
  /** Phones load no image over plain HTTP. */
  photoUrl: createOptionalTextSchema(MAX_URL_LENGTH).pipe(
    z.url({ protocol: /^https$/, error: 'photo_url_invalid' }).nullable(),
  ),
  dailyRateCents: centsSchema.min(CENTS_PER_EURO),
  includedKmPerDay: z.int().min(0).max(MAX_INCLUDED_KM_PER_DAY),
  depositCents: centsSchema,
});

export const extraSchema = z.object({
  id: documentIdSchema,
  kind: z.enum(EXTRA_KINDS),
  name: localizedNameSchema,
  pricePerDayCents: centsSchema,
});

export const rewardSchema = z.object({
  id: documentIdSchema,
  title: localizedNameSchema,
  costPoints: z.int().min(1).max(MAX_REWARD_POINTS),
  valueCents: centsSchema.min(CENTS_PER_EURO),
  minTier: z.enum(TIERS),
  active: z.boolean(),
});

export const unitCountSchema = z.int().min(0).max(MAX_UNIT_COUNT);
