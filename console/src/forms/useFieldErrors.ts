import { convertIssueToRefusal } from '@corsia/domain';
import { setIn } from 'formik';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { useErrorMessage } from '../hooks/useErrorMessage';
import { useFormatters } from '../hooks/useFormatters';

/** Returns a function that gives Formik the first error of each field of `input`, translated. */
export function useFieldErrors(): (
  schema: z.ZodType,
  input: unknown,
) => object {
  const { t } = useTranslation();
  const { getRefusalMessage } = useErrorMessage();
  const { formatAmount, formatInteger } = useFormatters();

  function describeIssue(issue: z.core.$ZodIssue): string {
    const isAmount = issue.path.join('.').endsWith('Cents');
    const formatLimit = isAmount ? formatAmount : formatInteger;
    if (issue.code === 'invalid_type' && issue.expected === 'number') {
      return t(
        isAmount ? 'common.form.amountInvalid' : 'common.form.numberInvalid',
      );
    }
    if (issue.code === 'too_small' && issue.origin === 'number') {
      return t('common.form.minimum', {
        limit: formatLimit(Number(issue.minimum)),
      });
    }
    if (issue.code === 'too_big' && issue.origin === 'number') {
      return t('common.form.maximum', {
        limit: formatLimit(Number(issue.maximum)),
      });
    }
    if (issue.code === 'invalid_format' && issue.format === 'date') {
      return t('common.form.dateInvalid');
    }
    return getRefusalMessage(convertIssueToRefusal(issue));
  }

  return (schema, input) =>
    (schema.safeParse(input).error?.issues ?? []).reduceRight<object>(
      (errors, issue) =>
        setIn(errors, issue.path.join('.'), describeIssue(issue)) as object,
      {},
    );
}
