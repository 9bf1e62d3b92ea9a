export const MAX_FILE_BYTES = 900_000;

export type FilePurpose =
  'chat_photo' | 'identity_photo' | 'contract' | 'invoice';

/** Readable only through the download endpoint, by its owner and by agents. */
export interface StoredFile {
  id: string;
  userId: string;
  purpose: FilePurpose;
  contentType: string;
  bytes: Uint8Array;
  createdAt: number;
}

export interface FilesCollections {
  files: StoredFile;
}
