import * as en from './locales/en';
import * as it from './locales/it';

/** Each namespace translates its own error codes under `errors`; the `errors` namespace joins them. */
function mergeErrorMessages(namespaces: object): Record<string, string> {
  const tables = Object.values(namespaces) as {
    errors?: Record<string, string>;
  }[];
  return Object.fromEntries(
    tables.flatMap(table => Object.entries(table.errors ?? {})),
  );
}

export const resources = {
  en: { ...en, errors: mergeErrorMessages(en) },
  it: { ...it, errors: mergeErrorMessages(it) },
};
