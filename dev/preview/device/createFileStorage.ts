import { fromByteArray, toByteArray } from 'base64-js';
import { type DBSchema, openDB } from 'idb';
import type { FileStorage } from '@/device';

interface FileRecord {
  path: string;
  bytes: Uint8Array<ArrayBuffer>;
  modifiedAt: number;
}

interface FileSchema extends DBSchema {
  files: { key: string; value: FileRecord };
}

function createDescendantRange(directoryPath: string): IDBKeyRange {
  return IDBKeyRange.bound(`${directoryPath}/`, `${directoryPath}/\uffff`);
}

/** Files in IndexedDB, whose transactions are atomic and run in the order of their creation. */
export function createFileStorage(): FileStorage {
  const database = openDB<FileSchema>('corsia-files', 1, {
    upgrade: emptyDatabase =>
      emptyDatabase.createObjectStore('files', { keyPath: 'path' }),
  });

  async function readFile(
    path: string,
    decode: (bytes: FileRecord['bytes']) => string,
  ): Promise<string | null> {
    const record = await (await database).get('files', path);
    return record ? decode(record.bytes) : null;
  }

  async function writeFile(path: string, bytes: Uint8Array): Promise<void> {
    await (
      await database
    ).put('files', { path, bytes: bytes.slice(), modifiedAt: Date.now() });
  }

  return {
    hasFile: async path => (await (await database).count('files', path)) > 0,
    readText: path => readFile(path, bytes => new TextDecoder().decode(bytes)),
    writeText: (path, text) => writeFile(path, new TextEncoder().encode(text)),
    readBase64: path => readFile(path, fromByteArray),
    writeBase64: (path, base64) => writeFile(path, toByteArray(base64)),
    removePath: async path => {
      const { store } = (await database).transaction('files', 'readwrite');
      await Promise.all([
        store.delete(path),
        store.delete(createDescendantRange(path)),
      ]);
    },
    listFiles: async directoryPath => {
      const records = await (
        await database
      ).getAll('files', createDescendantRange(directoryPath));
      return records.map(({ bytes, ...file }) => ({
        ...file,
        sizeBytes: bytes.length,
      }));
    },
    getUri: path =>
      readFile(path, bytes => URL.createObjectURL(new Blob([bytes]))),
    downloadFile: async ({ url, idToken, path }) => {
      const response = await fetch(url, {
        headers: { Authorization: `Bearer ${idToken}` },
      });
      if (response.status !== 200) {
        throw new Error(
          `Download of ${path} failed with HTTP status ${response.status}`,
        );
      }
      await writeFile(path, new Uint8Array(await response.arrayBuffer()));
    },
  };
}
