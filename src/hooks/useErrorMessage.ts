import {
  type ErrorDetails,
  formatPrice,
  isErrorCode,
  type Language,
  type Refusal,
} from '@corsia/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveLanguage } from './useActiveLanguage';

function isRefusal(error: unknown): error is Refusal {
  return (
    typeof error === 'object' &&
    error !== null &&
    'details' in error &&
    'code' in error &&
    isErrorCode(error.code)
  );
}

function formatDetails(
  details: ErrorDetails,
  language: Language,
): ErrorDetails {
  return Object.fromEntries(
    Object.entries(details).map(([name, value]) => [
      name,
      name.endsWith('Cents') ? formatPrice(Number(value), language) : value,
    ]),
  );
}

/** Translates an `ApiError` or a `Refusal`; a detail whose name ends in `Cents` is shown as a price. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  const language = useActiveLanguage();

  return useCallback(
    error => {
      const defaultValue = t('unknown');
      return isRefusal(error)
        ? t(error.code, {
            defaultValue,
            ...formatDetails(error.details, language),
          })
        : defaultValue;
    },
    [language, t],
  );
}
