import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createFileRecordStore } from './fileRecordStore';

let directory;
let store;

beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), 'corsia-records-'));
  store = createFileRecordStore(directory);
  await store.updateRecord('a', () => ({ id: 'a', reference: 'A', count: 1 }));
});

afterEach(() => rmSync(directory, { recursive: true }));

const increment = record => ({ ...record, count: record.count + 1 });

test('keeps an update that another store makes between a read and its write', async () => {
  const otherStore = createFileRecordStore(directory);
  const incrementAfterOtherStore = jest
    .fn(increment)
    .mockImplementationOnce(record => {
      void otherStore.updateRecord('a', increment);
      return increment(record);
    });

  await store.updateRecord('a', incrementAfterOtherStore);

  expect(await store.findRecord('a')).toMatchObject({ count: 3 });
});

test('lists the latest version of the records with a reference', async () => {
  await store.updateRecord('a', increment);
  await store.updateRecord('b', () => ({ id: 'b', reference: 'B' }));

  expect(await store.listRecords({ reference: 'A' })).toEqual([
    { id: 'a', reference: 'A', count: 2 },
  ]);
});

test('finds no deleted record', async () => {
  await store.deleteRecord('a');

  expect(await store.findRecord('a')).toBeUndefined();
});
