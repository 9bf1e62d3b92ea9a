import type { IdentityPhotoKind } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName, ListRow } from '@/components';

import type { IdentitySubmission } from '../hooks/useIdentitySubmission';

const ICONS: Record<IdentityPhotoKind, IconName> = {
  document: 'id-card-outline',
  selfie: 'person-circle-outline',
  licence: 'car-outline',
};

interface PhotoRowProps {
  kind: IdentityPhotoKind;
  submission: IdentitySubmission;
  onPress: () => void;
}

export function PhotoRow({
  kind,
  submission: { capturedPhotos, isSubmitting },
  onPress,
}: PhotoRowProps): ReactElement {
  const { t } = useTranslation('identity');
  const capturedPhoto = capturedPhotos.find(photo => photo.kind === kind);
  const isUploading =
    isSubmitting &&
    capturedPhotos.find(photo => photo.fileId === null)?.kind === kind;

  function getSubtitle(): string {
    if (!capturedPhoto) {
      return t(`photos.${kind}.hint`);
    }
    if (isUploading) {
      return t('checklist.photoUploading');
    }
    return t(
      capturedPhoto.fileId === null
        ? 'checklist.photoTaken'
        : 'checklist.photoUploaded',
    );
  }

  return (
    <ListRow
      icon={ICONS[kind]}
      iconVariant="tile"
      title={t(`photos.${kind}.title`)}
      subtitle={getSubtitle()}
      trailing={
        capturedPhoto &&
        !isUploading && (
          <Icon name="checkmark-circle" size={26} color="primary" />
        )
      }
      accessory={capturedPhoto ? 'none' : 'chevron'}
      busy={isUploading}
      onPress={isSubmitting ? undefined : onPress}
    />
  );
}
