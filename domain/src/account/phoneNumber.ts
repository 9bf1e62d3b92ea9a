import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

const DEFAULT_COUNTRY_CODE = 'IT';

/** Returns the number in E.164, or `null` when it is invalid. One without a prefix is Italian. */
export function normalizePhoneNumber(rawPhoneNumber: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(rawPhoneNumber.trim(), {
    defaultCountry: DEFAULT_COUNTRY_CODE,
    extract: false,
  });
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** `+393330000000` becomes `+39 333 000 0000`. */
export function formatPhoneNumber(e164PhoneNumber: string): string {
  return (
    parsePhoneNumberFromString(e164PhoneNumber)?.formatInternational() ??
    e164PhoneNumber
  );
}
