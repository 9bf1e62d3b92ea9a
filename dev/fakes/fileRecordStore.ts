import {
  existsSync,
  linkSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

import type { RecordStore } from '../../test/fakes/payments/store';

/** Returns false when `path` exists. The file appears complete or not at all. */
function createFileIfAbsent(path: string, content: string): boolean {
  const temporaryPath = `${path}.${process.pid}.tmp`;
  writeFileSync(temporaryPath, content);
  try {
    linkSync(temporaryPath, path);
    return true;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EEXIST') {
      return false;
    }
    throw error;
  } finally {
    rmSync(temporaryPath);
  }
}

/**
 * Records that several processes share. Each version of a record is a file that only one process can
 * create, so an update is atomic, and a killed process leaves no lock behind.
 */
export function createFileRecordStore<
  Entry extends { id: string; reference?: string },
>(directory: string): RecordStore<Entry> {
  mkdirSync(directory, { recursive: true });

  const getPath = (id: string, version: number): string =>
    join(directory, `${encodeURIComponent(id)}.${version}.json`);

  /** Version 0 is a record that never existed. A deleted record is stored as `null`. */
  function readLatestVersion(id: string): { version: number; record?: Entry } {
    let version = 0;
    while (existsSync(getPath(id, version + 1))) {
      version += 1;
    }
    if (version === 0) {
      return { version };
    }
    const content = readFileSync(getPath(id, version), 'utf8');
    return {
      version,
      record: (JSON.parse(content) as Entry | null) ?? undefined,
    };
  }

  function writeNextVersion<NextRecord extends Entry | null>(
    id: string,
    change: (record: Entry | undefined) => NextRecord,
  ): NextRecord {
    const { version, record } = readLatestVersion(id);
    const nextRecord = change(record);
    return createFileIfAbsent(
      getPath(id, version + 1),
      JSON.stringify(nextRecord),
    )
      ? nextRecord
      : writeNextVersion(id, change);
  }

  function listRecords(filter?: { reference: string }): Entry[] {
    return readdirSync(directory)
      .flatMap(fileName => /^(.+)\.1\.json$/.exec(fileName)?.[1] ?? [])
      .flatMap(
        encodedId =>
          readLatestVersion(decodeURIComponent(encodedId)).record ?? [],
      )
      .filter(record => !filter || record.reference === filter.reference);
  }

  return {
    findRecord: id => Promise.resolve(readLatestVersion(id).record),
    listRecords: filter => Promise.resolve(listRecords(filter)),
    updateRecord: (id, change) =>
      new Promise(resolve => resolve(writeNextVersion(id, change))),
    deleteRecord: id => {
      writeNextVersion(id, () => null);
      return Promise.resolve();
    },
  };
}
