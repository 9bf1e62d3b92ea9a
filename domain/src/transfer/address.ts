import * as z from 'zod';

import { coordinatesSchema } from '../geo';
import { createRequiredTextSchema, MAX_ADDRESS_LENGTH } from '../text';
import type { Address } from './models';

export const addressSchema = z.object(
  {
    ...coordinatesSchema.shape,
    label: createRequiredTextSchema(MAX_ADDRESS_LENGTH),
    airportCode: z
      .string()
      .regex(/^[A-Z]{3}$/)
      .nullable(),
  },
  { error: 'address_required' },
);

const TOWN_SEPARATOR = ', ';

/** Shortens `street` when the label would exceed the address limit. */
export function composeAddressLabel(
  street: string | null,
  townName: string,
): string {
  if (!street) {
    return townName;
  }
  const suffix = `${TOWN_SEPARATOR}${townName}`;
  return `${street.slice(0, MAX_ADDRESS_LENGTH - suffix.length)}${suffix}`;
}

/** The part of a label before its town, or `null` for a town alone and for an airport. */
export function getStreet({ label }: Pick<Address, 'label'>): string | null {
  const separatorIndex = label.lastIndexOf(TOWN_SEPARATOR);
  return separatorIndex > 0 ? label.slice(0, separatorIndex) : null;
}

/** The label without its town or airport code: `Piazza del Duomo`, `Milano Malpensa`. */
function getShortAddressLabel(address: Pick<Address, 'label'>): string {
  return getStreet(address) ?? address.label.replace(/ \([A-Z]{3}\)$/, '');
}

export function formatRouteTitle({
  pickup,
  dropOff,
}: Record<'pickup' | 'dropOff', Address>): string {
  return `${getShortAddressLabel(pickup)} → ${getShortAddressLabel(dropOff)}`;
}
