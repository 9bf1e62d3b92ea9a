import './identity.css';

import {
  formatFullName,
  IDENTITY_PHOTO_RETENTION_DAYS,
  type IdentityCheck,
} from '@corsia/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityPanel } from '../../components/ActivityPanel';
import { Button } from '../../components/Button';
import { CustomerPanel, IdentityBadge } from '../../components/CustomerPanel';
import { Notice } from '../../components/Notice';
import { PageBody } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { DocumentContent } from '../../components/QueryContent';
import { DetailHeader } from '../../components/SplitView';
import { StoredPhoto } from '../../components/StoredPhoto';
import { useFormatters } from '../../hooks/useFormatters';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { useNow } from '../../hooks/useNow';
import { ApprovalDialog, RejectionDialog } from './decisionDialogs';

function CheckPhotos({
  check: { photos, photosExpireAt },
}: {
  check: IdentityCheck;
}): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  if (photosExpireAt !== null && photosExpireAt < nowMs) {
    return (
      <Notice tone="info">
        {t('identity.photosDeleted', { days: IDENTITY_PHOTO_RETENTION_DAYS })}
      </Notice>
    );
  }
  return (
    <div className="identity-photos">
      {photos.map(({ kind, fileId }) => (
        <Panel key={kind} title={t(`identity.photos.${kind}`)}>
          <StoredPhoto fileId={fileId} label={t(`identity.photos.${kind}`)} />
        </Panel>
      ))}
    </div>
  );
}

export function CheckView({ checkId }: { checkId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const checkQuery = useLiveDocument('identityChecks', checkId);
  const [openDialog, setOpenDialog] = useState<'approval' | 'rejection' | null>(
    null,
  );

  return (
    <DocumentContent query={checkQuery}>
      {check => {
        const dialogProps = {
          check,
          blockingNotice: check.status !== 'pending' && (
            <Notice tone="warning">{t('errors.identity_check_decided')}</Notice>
          ),
          onClose: () => setOpenDialog(null),
        };
        return (
          <>
            <DetailHeader
              title={formatFullName(check.customer)}
              subtitle={t('common.receivedAt', {
                time: formatDateTime(check.createdAt),
              })}
              actions={
                check.status === 'pending' ? (
                  <>
                    <Button onClick={() => setOpenDialog('rejection')}>
                      {t('identity.reject.label')}
                    </Button>
                    <Button
                      variant="primary"
                      onClick={() => setOpenDialog('approval')}
                    >
                      {t('identity.approve.label')}
                    </Button>
                  </>
                ) : (
                  <IdentityBadge status={check.status} />
                )
              }
            />
            <PageBody>
              {check.rejectReason && (
                <Notice tone="info">
                  {t('identity.rejectedBecause', {
                    reason: check.rejectReason,
                  })}
                </Notice>
              )}
              <CheckPhotos check={check} />
              <div className="detail-columns">
                <CustomerPanel userId={check.userId} />
                <ActivityPanel targetField="checkId" targetId={check.id} />
              </div>
            </PageBody>
            {openDialog === 'approval' && <ApprovalDialog {...dialogProps} />}
            {openDialog === 'rejection' && <RejectionDialog {...dialogProps} />}
          </>
        );
      }}
    </DocumentContent>
  );
}
