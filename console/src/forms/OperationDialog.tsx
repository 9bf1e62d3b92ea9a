import { type OperationInput, operations } from '@corsia/domain';
import { Form, FormikProvider, type FormikValues, useFormik } from 'formik';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';

import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { ErrorNotice, Notice } from '../components/Notice';
import { useOperation } from '../hooks/useOperation';
import type { AgentOperationName } from '../services/api.service';
import { useFieldErrors } from './useFieldErrors';

export interface DialogHostProps {
  /** Explains why the form cannot be submitted, and disables the submit button. */
  blockingNotice?: ReactNode;
  onClose: () => void;
}

export interface OperationFormProps<Name extends AgentOperationName, Values> {
  operation: Name;
  isDestructive?: boolean;
  isWide?: boolean;
  /** A field has the same path in `Values` as in the input, so that it receives its error. */
  initialValues: Values;
  buildInput: (values: Values) => OperationInput<Name>;
  children?: (values: Values) => ReactNode;
}

export interface DialogTexts {
  title: string;
  description?: string;
  submitLabel: string;
  successMessage: string;
}

/** A form that validates with the operation's own schema, and closes once the server accepts it. */
export function OperationDialog<
  Name extends AgentOperationName,
  Values extends FormikValues,
>({
  operation,
  title,
  description,
  submitLabel,
  successMessage,
  isDestructive,
  isWide,
  initialValues,
  buildInput,
  blockingNotice,
  onClose,
  children,
}: DialogHostProps &
  DialogTexts &
  OperationFormProps<Name, Values>): ReactElement {
  const { t } = useTranslation();
  const getFieldErrors = useFieldErrors();
  const { mutate, isPending, isSuccess, error } = useOperation(operation);
  const [isDiscardRequested, setIsDiscardRequested] = useState(false);
  // The operation's own write reaches the listeners before its reply, and is not a conflict.
  const isBusy = isPending || isSuccess;

  // Offering to repeat the action here could charge or refund twice.
  const isOutcomeUnknown =
    error?.code === 'server_unreachable' && Boolean(blockingNotice);

  function validateValues(values: Values): object {
    return getFieldErrors(
      operations[operation].inputSchema,
      buildInput(values),
    );
  }

  const formik = useFormik<Values>({
    initialValues,
    validate: validateValues,
    onSubmit: values =>
      mutate(buildInput(values), {
        onSuccess: () => {
          toast.success(successMessage);
          onClose();
        },
      }),
  });

  function requestClose(): void {
    if (isBusy) {
      return;
    }
    if (formik.dirty && !isDiscardRequested) {
      setIsDiscardRequested(true);
    } else {
      onClose();
    }
  }

  return (
    <Dialog
      title={title}
      description={description}
      isWide={isWide}
      onRequestClose={requestClose}
    >
      <FormikProvider value={formik}>
        <Form noValidate onChange={() => setIsDiscardRequested(false)}>
          <div className="dialog-body">
            {children?.(formik.values)}
            {isOutcomeUnknown ? (
              <Notice tone="warning">{t('common.form.outcomeUnknown')}</Notice>
            ) : (
              <>
                {error && <ErrorNotice error={error} />}
                {!isBusy && blockingNotice}
              </>
            )}
            {isDiscardRequested && (
              <Notice
                tone="warning"
                action={
                  <Button onClick={onClose}>{t('common.form.discard')}</Button>
                }
              >
                {t('common.form.discardQuestion')}
              </Notice>
            )}
          </div>
          <footer className="dialog-footer">
            <Button onClick={requestClose}>{t('common.close')}</Button>
            <Button
              type="submit"
              variant={isDestructive ? 'danger' : 'primary'}
              isBusy={isBusy}
              disabled={!isBusy && Boolean(blockingNotice)}
            >
              {submitLabel}
            </Button>
          </footer>
        </Form>
      </FormikProvider>
    </Dialog>
  );
}
