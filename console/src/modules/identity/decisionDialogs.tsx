import {
  formatFullName,
  type IdentityCheck,
  type Language,
} from '@corsia/domain';
import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { StoredPhoto } from '../../components/StoredPhoto';
import { parseDate } from '../../forms/dateText';
import {
  CheckboxField,
  FieldGrid,
  TextAreaField,
  TextField,
} from '../../forms/fields';
import {
  type DialogHostProps,
  OperationDialog,
} from '../../forms/OperationDialog';

const COMMON_REASONS = [
  'unreadable',
  'expired',
  'selfieMismatch',
  'nameMismatch',
] as const;

interface DecisionDialogProps extends DialogHostProps {
  check: IdentityCheck;
}

export function ApprovalDialog({
  check,
  ...hostProps
}: DecisionDialogProps): ReactElement {
  const { t } = useTranslation();
  const licencePhoto = check.photos.find(photo => photo.kind === 'licence');
  const name = formatFullName(check.customer);

  return (
    <OperationDialog
      {...hostProps}
      operation="decideIdentityCheck"
      title={`${t('identity.approve.label')} · ${name}`}
      description={t('identity.approve.description')}
      submitLabel={t('identity.approve.label')}
      successMessage={t('identity.approve.done', { name })}
      initialValues={{
        includesLicence: licencePhoto !== undefined,
        decision: { licence: { number: '', expiryDate: '' } },
      }}
      buildInput={({ includesLicence, decision }) => ({
        checkId: check.id,
        decision: {
          status: 'verified' as const,
          licence: includesLicence
            ? {
                number: decision.licence.number,
                expiryDate: parseDate(decision.licence.expiryDate),
              }
            : null,
        },
      })}
    >
      {({ includesLicence }) =>
        licencePhoto && (
          <>
            {!check.isLicenceOnly && (
              <CheckboxField
                name="includesLicence"
                label={t('identity.approve.includesLicence')}
              />
            )}
            {includesLicence && (
              <>
                <FieldGrid>
                  <TextField
                    name="decision.licence.number"
                    label={t('identity.approve.licenceNumber')}
                  />
                  <TextField
                    name="decision.licence.expiryDate"
                    hint={t('common.form.dateHint')}
                    label={t('identity.approve.licenceExpiry')}
                  />
                </FieldGrid>
                <div className="licence-preview">
                  <StoredPhoto
                    fileId={licencePhoto.fileId}
                    label={t('identity.photos.licence')}
                  />
                </div>
              </>
            )}
          </>
        )
      }
    </OperationDialog>
  );
}

/** Each button fills in its reason in the customer's language. */
function CommonReasonButtons({
  language,
}: {
  language: Language;
}): ReactElement {
  const { t } = useTranslation();
  const [, , { setValue }] = useField<string>('decision.reason');
  return (
    <div
      className="inline-group"
      role="group"
      aria-label={t('identity.reject.commonReasons')}
    >
      {COMMON_REASONS.map(reason => (
        <Button
          key={reason}
          onClick={() =>
            void setValue(
              t(`identity.reject.reasons.${reason}.text`, { lng: language }),
            )
          }
        >
          {t(`identity.reject.reasons.${reason}.label`)}
        </Button>
      ))}
    </div>
  );
}

export function RejectionDialog({
  check,
  ...hostProps
}: DecisionDialogProps): ReactElement {
  const { t } = useTranslation();
  const { language } = check.customer;
  const name = formatFullName(check.customer);

  return (
    <OperationDialog
      {...hostProps}
      operation="decideIdentityCheck"
      title={`${t('identity.reject.label')} · ${name}`}
      description={t('identity.reject.description')}
      submitLabel={t('identity.reject.label')}
      successMessage={t('identity.reject.done', { name })}
      isDestructive
      initialValues={{ decision: { reason: '' } }}
      buildInput={({ decision }) => ({
        checkId: check.id,
        decision: { status: 'rejected' as const, ...decision },
      })}
    >
      {() => (
        <>
          <CommonReasonButtons language={language} />
          <TextAreaField
            name="decision.reason"
            label={t('common.reason')}
            hint={t('common.customer.readsLanguage', {
              language: t(`common.languages.${language}`),
            })}
          />
        </>
      )}
    </OperationDialog>
  );
}
