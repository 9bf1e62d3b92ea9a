import type { FileStorage } from '@/device';

const USERS_DIRECTORY = 'users';

/** One customer's directory. Paths are relative to it. */
export interface UserStorage extends FileStorage {
  /** Rejects every later write, so that late work cannot refill a directory that sign-out erased. */
  close: () => void;
}

export function createUserStorage(
  fileStorage: FileStorage,
  userId: string,
): UserStorage {
  const directoryPrefix = `${USERS_DIRECTORY}/${userId}/`;
  const resolvePath = (path: string): string => directoryPrefix + path;
  let isClosed = false;

  function assertOpen(path: string): void {
    if (isClosed) {
      throw new Error(`cannot write ${path}: the user storage is closed`);
    }
  }

  return {
    hasFile: path => fileStorage.hasFile(resolvePath(path)),
    readText: path => fileStorage.readText(resolvePath(path)),
    readBase64: path => fileStorage.readBase64(resolvePath(path)),
    getUri: path => fileStorage.getUri(resolvePath(path)),
    removePath: path => fileStorage.removePath(resolvePath(path)),
    listFiles: async directoryPath =>
      (await fileStorage.listFiles(resolvePath(directoryPath))).map(file => ({
        ...file,
        path: file.path.slice(directoryPrefix.length),
      })),
    writeText: async (path, text) => {
      assertOpen(path);
      await fileStorage.writeText(resolvePath(path), text);
    },
    writeBase64: async (path, base64) => {
      assertOpen(path);
      await fileStorage.writeBase64(resolvePath(path), base64);
    },
    downloadFile: async request => {
      const path = resolvePath(request.path);
      await fileStorage.downloadFile({ ...request, path });
      if (isClosed) {
        await fileStorage.removePath(path);
      }
      assertOpen(request.path);
    },
    close: () => {
      isClosed = true;
    },
  };
}

/** Erases every customer's directory but that of `keptUserId`, which also finishes an interrupted erasure. */
export async function eraseOtherUsers(
  fileStorage: FileStorage,
  keptUserId: string | null,
): Promise<void> {
  if (keptUserId === null) {
    await fileStorage.removePath(USERS_DIRECTORY);
    return;
  }
  const files = await fileStorage.listFiles(USERS_DIRECTORY);
  const userIds = new Set(files.flatMap(file => file.path.split('/')[1] ?? []));
  userIds.delete(keptUserId);
  await Promise.all(
    [...userIds].map(userId =>
      fileStorage.removePath(`${USERS_DIRECTORY}/${userId}`),
    ),
  );
}
