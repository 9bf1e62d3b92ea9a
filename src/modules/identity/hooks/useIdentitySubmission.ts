import { IDENTITY_PHOTO_KINDS, type IdentityPhotoKind } from '@corsia/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { Photo } from '@/device';
import { useOperation } from '@/hooks/useOperation';
import { createRequestId, useRequestId } from '@/hooks/useRequestId';

export interface CapturedPhoto {
  kind: IdentityPhotoKind;
  photo: Photo;
  uploadRequestId: string;
  /** Set once the photo is uploaded, so that a retry sends only the others. */
  fileId: string | null;
}

export interface IdentitySubmission {
  /** In the order of `IDENTITY_PHOTO_KINDS`. */
  capturedPhotos: CapturedPhoto[];
  /** Stays true after the success, until the customer's document shows the pending check. */
  isSubmitting: boolean;
  error: Error | null;
  addPhoto: (kind: IdentityPhotoKind, photo: Photo) => void;
  submitPhotos: () => void;
}

export function useIdentitySubmission(): IdentitySubmission {
  const uploadPhoto = useOperation('uploadPhoto');
  const submitIdentityCheck = useOperation('submitIdentityCheck');
  const [photosByKind, setPhotosByKind] = useState<
    Partial<Record<IdentityPhotoKind, CapturedPhoto>>
  >({});
  const [requestId, renewRequestId] = useRequestId();
  const capturedPhotos = IDENTITY_PHOTO_KINDS.flatMap(
    kind => photosByKind[kind] ?? [],
  );

  function storePhoto(capturedPhoto: CapturedPhoto): void {
    setPhotosByKind(previous => ({
      ...previous,
      [capturedPhoto.kind]: capturedPhoto,
    }));
  }

  async function uploadCapturedPhoto(
    capturedPhoto: CapturedPhoto,
  ): Promise<string> {
    const { fileId } = await uploadPhoto.mutateAsync({
      requestId: capturedPhoto.uploadRequestId,
      purpose: 'identity_photo',
      base64: capturedPhoto.photo.base64,
    });
    storePhoto({ ...capturedPhoto, fileId });
    return fileId;
  }

  const submission = useMutation({
    mutationFn: async () => {
      const photos = [];
      for (const capturedPhoto of capturedPhotos) {
        photos.push({
          kind: capturedPhoto.kind,
          fileId:
            capturedPhoto.fileId ?? (await uploadCapturedPhoto(capturedPhoto)),
        });
      }
      await submitIdentityCheck.mutateAsync({ requestId, photos });
    },
  });

  return {
    capturedPhotos,
    isSubmitting: submission.isPending || submission.isSuccess,
    error: submission.error,
    addPhoto: (kind, photo) => {
      storePhoto({
        kind,
        photo,
        uploadRequestId: createRequestId(),
        fileId: null,
      });
      renewRequestId();
      submission.reset();
    },
    submitPhotos: () => submission.mutate(),
  };
}
