import {
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileStorage, StoredFile } from '../fileStorage';

type Encoding = 'utf8' | 'base64';

const ROOT_DIRECTORY = `${DocumentDirectoryPath}/corsia`;
const STAGING_DIRECTORY = `${ROOT_DIRECTORY}/.staging`;
const BACKUP_SUFFIX = '.previous';
const DOWNLOAD_TIMEOUT_MS = 15_000;

function resolvePath(path: string): string {
  if (path.split('/').includes('..')) {
    throw new Error(`path must stay inside the storage root, received ${path}`);
  }
  return `${ROOT_DIRECTORY}/${path}`;
}

async function removeIfPresent(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

async function prepareDirectories(): Promise<void> {
  await mkdir(ROOT_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  await removeIfPresent(STAGING_DIRECTORY);
  await mkdir(STAGING_DIRECTORY);
}

/** iOS cannot move onto an existing file, so the old version is a backup until the move is done. */
async function replaceFile(
  stagedPath: string,
  absolutePath: string,
): Promise<void> {
  const backupPath = absolutePath + BACKUP_SUFFIX;
  await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  if (await exists(absolutePath)) {
    await removeIfPresent(backupPath);
    await moveFile(absolutePath, backupPath);
  }
  await moveFile(stagedPath, absolutePath);
  await removeIfPresent(backupPath);
}

/** Returns the absolute path of the file, or of its backup after an interrupted `replaceFile`. */
async function findFile(path: string): Promise<string | null> {
  const absolutePath = resolvePath(path);
  for (const candidatePath of [absolutePath, absolutePath + BACKUP_SUFFIX]) {
    if (await exists(candidatePath)) {
      return candidatePath;
    }
  }
  return null;
}

async function listDirectoryTree(directoryPath: string): Promise<StoredFile[]> {
  const entries = await readDir(resolvePath(directoryPath));
  const fileGroups = await Promise.all(
    entries
      .filter(entry => !entry.name.endsWith(BACKUP_SUFFIX))
      .map(async entry => {
        const path = `${directoryPath}/${entry.name}`;
        return entry.isDirectory()
          ? listDirectoryTree(path)
          : [
              {
                path,
                sizeBytes: entry.size,
                modifiedAt: entry.mtime?.getTime() ?? 0,
              },
            ];
      }),
  );
  return fileGroups.flat();
}

export function createFileStorage(): FileStorage {
  // One queue for all paths, so that removing a directory is ordered against writes inside it.
  let lastOperation: Promise<unknown> = prepareDirectories();
  let stagedFileCount = 0;

  function enqueueOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  function createStagedPath(): string {
    stagedFileCount += 1;
    return `${STAGING_DIRECTORY}/${stagedFileCount}`;
  }

  function readContent(
    path: string,
    encoding: Encoding,
  ): Promise<string | null> {
    return enqueueOperation(async () => {
      const absolutePath = await findFile(path);
      return absolutePath === null ? null : readFile(absolutePath, encoding);
    });
  }

  function writeContent(
    path: string,
    content: string,
    encoding: Encoding,
  ): Promise<void> {
    return enqueueOperation(async () => {
      const stagedPath = createStagedPath();
      await writeFile(stagedPath, content, encoding);
      await replaceFile(stagedPath, resolvePath(path));
    });
  }

  return {
    hasFile: path =>
      enqueueOperation(async () => (await findFile(path)) !== null),
    readText: path => readContent(path, 'utf8'),
    writeText: (path, text) => writeContent(path, text, 'utf8'),
    readBase64: path => readContent(path, 'base64'),
    writeBase64: (path, base64) => writeContent(path, base64, 'base64'),
    removePath: path =>
      enqueueOperation(async () => {
        await removeIfPresent(resolvePath(path) + BACKUP_SUFFIX);
        await removeIfPresent(resolvePath(path));
      }),
    listFiles: directoryPath =>
      enqueueOperation(async () =>
        (await exists(resolvePath(directoryPath)))
          ? listDirectoryTree(directoryPath)
          : [],
      ),
    getUri: path =>
      enqueueOperation(async () => {
        const absolutePath = await findFile(path);
        return absolutePath === null ? null : `file://${absolutePath}`;
      }),
    downloadFile: async ({ url, idToken, path }) => {
      // The transfer runs outside the queue, so that a slow network delays no other operation.
      const stagedPath = await enqueueOperation(() =>
        Promise.resolve(createStagedPath()),
      );
      const { statusCode } = await downloadFile({
        fromUrl: url,
        toFile: stagedPath,
        headers: { Authorization: `Bearer ${idToken}` },
        cacheable: false,
        connectionTimeout: DOWNLOAD_TIMEOUT_MS,
        readTimeout: DOWNLOAD_TIMEOUT_MS,
      }).promise;
      if (statusCode !== 200) {
        throw new Error(
          `Download of ${path} failed with HTTP status ${statusCode}`,
        );
      }
      await enqueueOperation(() => replaceFile(stagedPath, resolvePath(path)));
    },
  };
}
