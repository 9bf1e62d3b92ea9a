import { ApiError, type Refusal } from '@corsia/domain';
import { useTranslation } from 'react-i18next';

import { useFormatters } from './useFormatters';

export interface ErrorMessages {
  /** A detail whose name ends in `Cents` is shown as an amount. */
  getRefusalMessage: (refusal: Refusal) => string;
  getErrorMessage: (error: unknown) => string;
}

export function useErrorMessage(): ErrorMessages {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();

  function getRefusalMessage({ code, details }: Refusal): string {
    const values = Object.entries(details).map(
      ([name, value]): [string, string | number] => [
        name,
        name.endsWith('Cents') ? formatAmount(Number(value)) : value,
      ],
    );
    return t(`errors.${code}`, {
      defaultValue: t('errors.unknown'),
      replace: Object.fromEntries(values),
    });
  }

  return {
    getRefusalMessage,
    getErrorMessage: error =>
      error instanceof ApiError
        ? getRefusalMessage(error)
        : t('errors.server_unreachable'),
  };
}
