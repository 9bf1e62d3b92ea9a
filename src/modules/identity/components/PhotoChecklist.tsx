import {
  IDENTITY_PHOTO_KINDS,
  type IdentityPhotoKind,
  isIdentityVerified,
} from '@corsia/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DiscardGuard,
  IconLabel,
  ListGroup,
  RequestError,
  Screen,
} from '@/components';

import { useIdentitySubmission } from '../hooks/useIdentitySubmission';
import { REVIEW_HOURS } from '../reviewHours';
import { CaptureModal } from './CaptureModal';
import {
  ChecklistHeading,
  type ChecklistHeadingProps,
} from './ChecklistHeading';
import { PhotoRow } from './PhotoRow';

export function PhotoChecklist({
  state,
  user,
  vehicleModel,
}: ChecklistHeadingProps): ReactElement {
  const { t } = useTranslation(['identity', 'common']);
  const submission = useIdentitySubmission();
  const { capturedPhotos, isSubmitting, error } = submission;
  const [activeKind, setActiveKind] = useState<IdentityPhotoKind | null>(null);

  const kinds: readonly IdentityPhotoKind[] = isIdentityVerified(user)
    ? ['licence']
    : IDENTITY_PHOTO_KINDS;
  const nextKind = kinds.find(
    kind => !capturedPhotos.some(photo => photo.kind === kind),
  );
  const canSkipLicence =
    nextKind === 'licence' &&
    capturedPhotos.length > 0 &&
    vehicleModel === null;
  const isRetry =
    user.identityRejectReason !== null && capturedPhotos.length === 0;

  function renderActions(): ReactElement {
    if (isSubmitting) {
      const uploadedCount = capturedPhotos.filter(
        photo => photo.fileId !== null,
      ).length;
      const label = t('checklist.uploadProgress', {
        position: Math.min(uploadedCount + 1, capturedPhotos.length),
        total: capturedPhotos.length,
      });
      return <Button label={label} busy onPress={submission.submitPhotos} />;
    }
    if (error || !nextKind) {
      return (
        <Button
          label={t(error ? 'common:actions.retry' : 'checklist.submit')}
          onPress={submission.submitPhotos}
        />
      );
    }
    return (
      <>
        <Button
          icon="camera"
          label={t(isRetry ? 'checklist.retry' : `photos.${nextKind}.action`)}
          onPress={() => setActiveKind(nextKind)}
        />
        {canSkipLicence && (
          <Button
            variant="plain"
            label={t('checklist.skipLicence')}
            onPress={submission.submitPhotos}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('title')}
      footer={
        <>
          <RequestError error={error} />
          {renderActions()}
        </>
      }
    >
      <ChecklistHeading state={state} user={user} vehicleModel={vehicleModel} />
      <ListGroup>
        {kinds.map(kind => (
          <PhotoRow
            key={kind}
            kind={kind}
            submission={submission}
            onPress={() => setActiveKind(kind)}
          />
        ))}
      </ListGroup>
      <IconLabel
        icon="lock-closed-outline"
        label={t('checklist.privacy', REVIEW_HOURS)}
      />
      {activeKind && (
        <CaptureModal
          kind={activeKind}
          initialPhoto={
            capturedPhotos.find(photo => photo.kind === activeKind)?.photo ??
            null
          }
          onAccept={photo => {
            submission.addPhoto(activeKind, photo);
            setActiveKind(null);
          }}
          onClose={() => setActiveKind(null)}
        />
      )}
      <DiscardGuard
        isEnabled={capturedPhotos.length > 0 && !isSubmitting}
        title={t('discard.title')}
        message={t('discard.message')}
      />
    </Screen>
  );
}
