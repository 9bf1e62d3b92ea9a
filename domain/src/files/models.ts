export const MAX_FILE_BYTES = 900_000;

export const PHOTO_PURPOSES = ['chat_photo', 'identity_photo'] as const;
export type PhotoPurpose = (typeof PHOTO_PURPOSES)[number];
export type FilePurpose = PhotoPurpose | 'contract' | 'invoice';

/** Readable only through the download endpoint, by its owner and by agents. */
export interface StoredFile {
  id: string;
  userId: string;
  purpose: FilePurpose;
  contentType: string;
  bytes: Uint8Array;
  createdAt: number;
  /** When the retention job deletes the file. An upload has one until a document refers to it. */
  expiresAt: number | null;
}

export interface FilesCollections {
  files: StoredFile;
}

/** Starts with the owner's id, so that one customer's upload cannot replace another's. */
export function getUploadFileId(userId: string, requestId: string): string {
  return `${userId}-${requestId}`;
}

/** Relative to the base URL of the HTTP functions. The request needs an ID token as its bearer token. */
export function getFileDownloadPath(fileId: string): string {
  return `/downloadFile?fileId=${encodeURIComponent(fileId)}`;
}
