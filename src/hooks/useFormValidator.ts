import { convertIssueToRefusal } from '@corsia/domain';
import { setIn } from 'formik';
import { useCallback } from 'react';
import type { z } from 'zod';

import { useErrorMessage } from './useErrorMessage';

type FieldErrors = Record<string, string>;

/** Formik's `validate` for a schema that the server also applies. Each field gets its first error, translated. */
export function useFormValidator(
  schema: z.ZodType,
): (values: unknown) => FieldErrors {
  const getErrorMessage = useErrorMessage();

  return useCallback(
    values => {
      const issues = schema.safeParse(values).error?.issues ?? [];
      return issues.reduceRight<FieldErrors>(
        (errors, issue) =>
          setIn(
            errors,
            issue.path.join('.'),
            getErrorMessage(convertIssueToRefusal(issue)),
          ) as FieldErrors,
        {},
      );
    },
    [getErrorMessage, schema],
  );
}
