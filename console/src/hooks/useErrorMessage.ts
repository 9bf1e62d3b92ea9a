import { ApiError, type Refusal } from '@corsia/domain';
import { useTranslation } from 'react-i18next';

import { useFormatters } from './useFormatters';

export interface ErrorMessages {
  /** A detail whose name ends in `Cents` is shown as an amount. */
  describeRefusal: (refusal: Refusal) => string;
  describeError: (error: unknown) => string;
}

export function useErrorMessage(): ErrorMessages {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();

  function describeRefusal({ code, details }: Refusal): string {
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
    describeRefusal,
    describeError: error =>
      error instanceof ApiError
        ? describeRefusal(error)
        : t('errors.server_unreachable'),
  };
}
