/**
 * Instants are epoch milliseconds in the domain and Timestamps in Firestore. A field holds an
 * instant when its name ends in `At`; `scheduledArr` and `estimatedArr` of a flight do too.
 */
const INSTANT_FIELD_PATTERN = /(At|Arr)$/;

type Fields = Record<string, unknown>;

function isPlainObject(value: unknown): value is Fields {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  // Compared by depth, not with Object.prototype, which differs between JavaScript realms.
  const prototype: unknown = Object.getPrototypeOf(value);
  return prototype === null || Object.getPrototypeOf(prototype) === null;
}

function isTimestamp(value: unknown): value is { toMillis: () => number } {
  return (
    typeof value === 'object' &&
    value !== null &&
    'toMillis' in value &&
    typeof value.toMillis === 'function'
  );
}

function mapLeaves(
  fields: object,
  mapLeaf: (value: unknown, fieldName: string) => unknown,
): Fields {
  function mapValue(value: unknown, fieldName: string): unknown {
    if (Array.isArray(value)) {
      return value.map(element => mapValue(element, fieldName));
    }
    return isPlainObject(value)
      ? mapLeaves(value, mapLeaf)
      : mapLeaf(value, fieldName);
  }
  return Object.fromEntries(
    Object.entries(fields).map(([fieldName, value]) => [
      fieldName,
      mapValue(value, fieldName),
    ]),
  );
}

/** Replaces each instant with a `Date`, which both Firestore SDKs store as a Timestamp. */
export function encodeInstants(fields: object): Fields {
  return mapLeaves(fields, (value, fieldName) =>
    typeof value === 'number' && INSTANT_FIELD_PATTERN.test(fieldName)
      ? new Date(value)
      : value,
  );
}

export function decodeInstants(fields: object): Fields {
  return mapLeaves(fields, value =>
    isTimestamp(value) ? Math.floor(value.toMillis()) : value,
  );
}
