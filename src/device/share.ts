export type ShareResult = 'shared' | 'cancelled';

export interface SharedFile {
  /** From `FileStorage.getUri`. */
  uri: string;
  /** The name that the recipient sees, with its extension. */
  fileName: string;
  mimeType: string;
}

/** The system share sheet. */
export interface Share {
  shareText: (message: string) => Promise<ShareResult>;
  shareFile: (file: SharedFile) => Promise<ShareResult>;
}
