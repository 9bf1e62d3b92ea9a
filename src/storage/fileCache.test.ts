import { getFileDownloadPath } from '@corsia/domain';

import { createFakeFileStorage } from '../../test/fakes/device/createFakeFileStorage';
import { createFileCache } from './fileCache';

const services = {
  api: { resolveUrl: path => path },
  files: { getIdToken: async () => 'id-token' },
};

function createCache(sizeBytesByFileId) {
  const storage = createFakeFileStorage();
  for (const [fileId, sizeBytes] of Object.entries(sizeBytesByFileId)) {
    storage.serveDownload(getFileDownloadPath(fileId), 'x'.repeat(sizeBytes));
  }
  const listPaths = async () =>
    (await storage.listFiles('files')).map(({ path }) => path);
  return { storage, listPaths, fileCache: createFileCache(storage, services) };
}

test('downloads a file once', async () => {
  const { fileCache, storage } = createCache({ contract: 1 });
  const downloadFile = jest.spyOn(storage, 'downloadFile');

  await fileCache.loadUri('contract', 'pdf');
  await fileCache.loadUri('contract', 'pdf');

  expect(downloadFile).toHaveBeenCalledTimes(1);
});

test('reports a failed download as server_unreachable', async () => {
  await expect(
    createCache({}).fileCache.loadUri('contract', 'pdf'),
  ).rejects.toMatchObject({ code: 'server_unreachable' });
});

test('evicts the oldest PDF past 20 MB', async () => {
  const { fileCache, listPaths } = createCache({
    first: 8_000_000,
    second: 8_000_000,
    third: 8_000_000,
  });

  for (const fileId of ['first', 'second', 'third']) {
    await fileCache.loadUri(fileId, 'pdf');
  }

  expect(await listPaths()).toEqual([
    'files/pdf/second.pdf',
    'files/pdf/third.pdf',
  ]);
});

test('photos evict no PDF', async () => {
  const { fileCache, listPaths } = createCache({
    contract: 1,
    first: 25_000_000,
    second: 25_000_000,
  });

  await fileCache.loadUri('contract', 'pdf');
  await fileCache.loadUri('first', 'jpg');
  await fileCache.loadUri('second', 'jpg');

  expect(await listPaths()).toEqual([
    'files/pdf/contract.pdf',
    'files/jpg/second.jpg',
  ]);
});
