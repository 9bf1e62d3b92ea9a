import type { Language } from '../text';

export const IDENTITY_PHOTO_RETENTION_DAYS = 30;

export type IdentityStatus = 'none' | 'pending' | 'verified' | 'rejected';

export const IDENTITY_PHOTO_KINDS = ['document', 'selfie', 'licence'] as const;
export type IdentityPhotoKind = (typeof IDENTITY_PHOTO_KINDS)[number];

/** One attempt. A customer has at most one that is pending, and a decided one never changes status. */
export interface IdentityCheck {
  id: string;
  userId: string;
  /** The name to compare with the photos, and the language in which to write a rejection's reason. */
  customer: {
    firstName: string;
    lastName: string;
    email: string;
    language: Language;
  };
  /** The identity is already verified, and the check has only the licence photo. */
  isLicenceOnly: boolean;

  photos: { kind: IdentityPhotoKind; fileId: string }[];
  status: Exclude<IdentityStatus, 'none'>;
  rejectReason: string | null;
  createdAt: number;
  decidedAt: number | null;
  /** Set by the decision. The photos' files are deleted after this instant. */
  photosExpireAt: number | null;
}

export interface IdentityCollections {
  identityChecks: IdentityCheck;
}
