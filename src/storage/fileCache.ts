import { ApiError, getFileDownloadPath } from '@corsia/domain';

import type { FileStorage } from '@/device';
import type { Services } from '@/services';

const MEGABYTE = 1_000_000;

/** Each type has its own size limit, so that photos never evict a contract. */
const MAX_BYTES_BY_FILE_TYPE = { jpg: 40 * MEGABYTE, pdf: 20 * MEGABYTE };

export type FileType = keyof typeof MAX_BYTES_BY_FILE_TYPE;

/** The phone's copies of the server's files, by file id. The oldest are evicted first. */
export interface FileCache {
  /** Downloads the file unless the phone has it. Rejects with an `ApiError`. */
  loadUri: (fileId: string, fileType: FileType) => Promise<string>;
  savePhoto: (fileId: string, base64: string) => Promise<void>;
  removeFile: (fileId: string, fileType: FileType) => Promise<void>;
}

function getDirectory(fileType: FileType): string {
  return `files/${fileType}`;
}

function getPath(fileId: string, fileType: FileType): string {
  return `${getDirectory(fileType)}/${fileId}.${fileType}`;
}

export function createFileCache(
  storage: FileStorage,
  { api, files }: Pick<Services, 'api' | 'files'>,
): FileCache {
  async function evictOldestFiles(fileType: FileType): Promise<void> {
    const storedFiles = await storage.listFiles(getDirectory(fileType));
    let totalBytes = 0;
    for (const file of storedFiles.sort(
      (first, second) => second.modifiedAt - first.modifiedAt,
    )) {
      totalBytes += file.sizeBytes;
      if (totalBytes > MAX_BYTES_BY_FILE_TYPE[fileType]) {
        await storage.removePath(file.path);
      }
    }
  }

  async function downloadFile(fileId: string, path: string): Promise<void> {
    try {
      const url = api.resolveUrl(getFileDownloadPath(fileId));
      await storage.downloadFile({
        url,
        idToken: await files.getIdToken(),
        path,
      });
    } catch (error) {
      throw new ApiError(
        'server_unreachable',
        `download of file ${fileId} failed: ${String(error)}`,
      );
    }
  }

  return {
    loadUri: async (fileId, fileType) => {
      const path = getPath(fileId, fileType);
      if (!(await storage.hasFile(path))) {
        await downloadFile(fileId, path);
        await evictOldestFiles(fileType);
      }
      const uri = await storage.getUri(path);
      if (uri === null) {
        throw new ApiError('not_found', `${path} was removed while it loaded`);
      }
      return uri;
    },
    savePhoto: async (fileId, base64) => {
      await storage.writeBase64(getPath(fileId, 'jpg'), base64);
      await evictOldestFiles('jpg');
    },
    removeFile: (fileId, fileType) =>
      storage.removePath(getPath(fileId, fileType)),
  };
}
