export interface StoredFile {
  /** Relative to the storage root, like every other path. */
  path: string;
  sizeBytes: number;
  modifiedAt: number;
}

export interface DownloadRequest {
  url: string;
  idToken: string;
  path: string;
}

/**
 * Files in an app directory that is excluded from backup. Paths are relative to that directory.
 * A write is atomic and creates missing directories. Operations on one path run in call order.
 */
export interface FileStorage {
  hasFile: (path: string) => Promise<boolean>;
  /** Resolves to null when the file is missing. */
  readText: (path: string) => Promise<string | null>;
  writeText: (path: string, text: string) => Promise<void>;
  /** Resolves to null when the file is missing. */
  readBase64: (path: string) => Promise<string | null>;
  writeBase64: (path: string, base64: string) => Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  removePath: (path: string) => Promise<void>;
  /** Lists the files of a directory tree. A missing directory is empty. */
  listFiles: (directoryPath: string) => Promise<StoredFile[]>;
  /** A URI for `Image`, the PDF viewer or sharing, or null when the file is missing. Never persist it. */
  getUri: (path: string) => Promise<string | null>;
  /** Sends `idToken` as a bearer token. Rejects, and leaves `path` unchanged, unless the status is 200. */
  downloadFile: (request: DownloadRequest) => Promise<void>;
}
