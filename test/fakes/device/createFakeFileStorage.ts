import type { FileStorage, StoredFile } from '@/device';

interface FakeFile {
  bytes: Buffer;
  modifiedAt: number;
}

export interface FakeFileStorage extends FileStorage {
  /** Makes `downloadFile` succeed for `url`. Any other URL answers 404. */
  serveDownload: (url: string, text: string) => void;
}

export function createFakeFileStorage(): FakeFileStorage {
  const filesByPath = new Map<string, FakeFile>();
  const downloadsByUrl = new Map<string, string>();
  // A counter instead of the time, so that the order of two writes is deterministic.
  let writeCount = 0;

  function readFile(
    path: string,
    encoding: BufferEncoding,
  ): Promise<string | null> {
    return Promise.resolve(
      filesByPath.get(path)?.bytes.toString(encoding) ?? null,
    );
  }

  function writeFile(
    path: string,
    content: string,
    encoding: BufferEncoding,
  ): Promise<void> {
    writeCount += 1;
    filesByPath.set(path, {
      bytes: Buffer.from(content, encoding),
      modifiedAt: writeCount,
    });
    return Promise.resolve();
  }

  function findFiles(directoryPath: string): StoredFile[] {
    return [...filesByPath]
      .filter(([path]) => path.startsWith(`${directoryPath}/`))
      .map(([path, file]) => ({
        path,
        sizeBytes: file.bytes.length,
        modifiedAt: file.modifiedAt,
      }));
  }

  return {
    hasFile: path => Promise.resolve(filesByPath.has(path)),
    readText: path => readFile(path, 'utf8'),
    writeText: (path, text) => writeFile(path, text, 'utf8'),
    readBase64: path => readFile(path, 'base64'),
    writeBase64: (path, base64) => writeFile(path, base64, 'base64'),
    removePath: path => {
      filesByPath.delete(path);
      findFiles(path).forEach(file => filesByPath.delete(file.path));
      return Promise.resolve();
    },
    listFiles: directoryPath => Promise.resolve(findFiles(directoryPath)),
    getUri: path =>
      Promise.resolve(filesByPath.has(path) ? `file:///${path}` : null),
    downloadFile: ({ url, path }) => {
      const text = downloadsByUrl.get(url);
      return text === undefined
        ? Promise.reject(
            new Error(`Download of ${path} failed with HTTP status 404`),
          )
        : writeFile(path, text, 'utf8');
    },
    serveDownload: (url, text) => {
      downloadsByUrl.set(url, text);
    },
  };
}
