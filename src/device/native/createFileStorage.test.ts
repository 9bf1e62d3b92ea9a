import * as fileSystem from '@dr.pogodin/react-native-fs';
import { rmSync, writeFileSync } from 'node:fs';
import { createFileStorage } from './createFileStorage';

// A temporary directory with the semantics of iOS, where a move never overwrites.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const { existsSync, mkdtempSync, promises } = jest.requireActual('node:fs');
  const { tmpdir } = jest.requireActual('node:os');

  return {
    DocumentDirectoryPath: mkdtempSync(`${tmpdir()}/corsia-documents-`),
    downloadFile: jest.fn(),
    exists: async path => existsSync(path),
    mkdir: jest.fn(path => promises.mkdir(path, { recursive: true })),
    moveFile: async (sourcePath, targetPath) => {
      await promises.link(sourcePath, targetPath);
      await promises.unlink(sourcePath);
    },
    readDir: async path =>
      Promise.all(
        (await promises.readdir(path)).map(async name => {
          const stats = await promises.stat(`${path}/${name}`);
          return {
            name,
            size: stats.size,
            mtime: stats.mtime,
            isDirectory: () => stats.isDirectory(),
          };
        }),
      ),
    readFile: promises.readFile,
    unlink: path => promises.rm(path, { recursive: true }),
    writeFile: jest.fn(promises.writeFile),
  };
});

const ROOT_DIRECTORY = `${fileSystem.DocumentDirectoryPath}/corsia`;
const DOWNLOAD = {
  url: 'https://files.test/contract',
  idToken: 'id-token',
  path: 'user/contract.pdf',
};

let storage;

beforeEach(() => {
  storage = createFileStorage();
});

afterEach(() => {
  rmSync(fileSystem.DocumentDirectoryPath, { recursive: true });
});

function answerDownload(statusCode, body) {
  fileSystem.downloadFile.mockImplementation(({ toFile }) => {
    writeFileSync(toFile, body);
    return { promise: Promise.resolve({ statusCode }) };
  });
}

async function interruptOverwrite(path) {
  await storage.writeText(path, 'old');
  await fileSystem.moveFile(
    `${ROOT_DIRECTORY}/${path}`,
    `${ROOT_DIRECTORY}/${path}.previous`,
  );
}

test('excludes the root directory from backup', async () => {
  await storage.hasFile('cache.json');

  expect(fileSystem.mkdir).toHaveBeenCalledWith(ROOT_DIRECTORY, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('writes text into a directory that does not exist yet', async () => {
  await storage.writeText('user/chat/queue.json', 'Forlì');

  expect(await storage.readText('user/chat/queue.json')).toBe('Forlì');
});

test('stores base64 as bytes', async () => {
  await storage.writeBase64('photo.jpg', 'Y2lhbw==');

  expect(await storage.readText('photo.jpg')).toBe('ciao');
});

test('reads a missing file as null', async () => {
  expect(await storage.readText('missing.json')).toBeNull();
});

test('applies concurrent writes in call order', async () => {
  await Promise.all(
    ['1', '2', '3'].map(text => storage.writeText('cache.json', text)),
  );

  expect(await storage.readText('cache.json')).toBe('3');
});

test('keeps the old content when a write fails', async () => {
  await storage.writeText('cache.json', 'old');
  fileSystem.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(storage.writeText('cache.json', 'new')).rejects.toThrow(
    'ENOSPC',
  );

  expect(await storage.readText('cache.json')).toBe('old');
});

test('reads the old content after a restart in the middle of an overwrite', async () => {
  await interruptOverwrite('cache.json');

  expect(await createFileStorage().readText('cache.json')).toBe('old');
});

test('removes the backup of an interrupted overwrite with its file', async () => {
  await interruptOverwrite('cache.json');

  await storage.removePath('cache.json');

  expect(await storage.hasFile('cache.json')).toBe(false);
});

test('removes a directory after the writes that were called before', async () => {
  await Promise.all([
    storage.writeText('user/cache.json', '{}'),
    storage.removePath('user'),
  ]);

  expect(await storage.listFiles('user')).toEqual([]);
});

test('lists nested files with their sizes', async () => {
  await storage.writeText('user/files/invoice.pdf', '12345');

  expect(await storage.listFiles('user')).toEqual([
    {
      path: 'user/files/invoice.pdf',
      sizeBytes: 5,
      modifiedAt: expect.any(Number),
    },
  ]);
});

test('returns a file URI for a stored file', async () => {
  await storage.writeText('invoice.pdf', '%PDF');

  expect(await storage.getUri('invoice.pdf')).toBe(
    `file://${ROOT_DIRECTORY}/invoice.pdf`,
  );
});

test('rejects a path that leaves the root directory', async () => {
  await expect(storage.readText('../other')).rejects.toThrow(
    'path must stay inside the storage root',
  );
});

test('stores a download', async () => {
  answerDownload(200, '%PDF');

  await storage.downloadFile(DOWNLOAD);

  expect(await storage.readText(DOWNLOAD.path)).toBe('%PDF');
});

test('sends the ID token with a download', async () => {
  answerDownload(200, '%PDF');

  await storage.downloadFile(DOWNLOAD);

  expect(fileSystem.downloadFile.mock.lastCall[0].headers).toEqual({
    Authorization: 'Bearer id-token',
  });
});

test('stores nothing from a refused download', async () => {
  answerDownload(403, 'Forbidden');

  await expect(storage.downloadFile(DOWNLOAD)).rejects.toThrow(
    'HTTP status 403',
  );

  expect(await storage.hasFile(DOWNLOAD.path)).toBe(false);
});
