import { createFakeFileStorage } from '../../test/fakes/device/createFakeFileStorage';
import { createUserStorage, eraseOtherUsers } from './userStorage';

let fileStorage;
const listPaths = async () =>
  (await fileStorage.listFiles('users')).map(({ path }) => path);

beforeEach(() => {
  fileStorage = createFakeFileStorage();
});

test('rejects a write after close', async () => {
  const storage = createUserStorage(fileStorage, 'customer-1');

  storage.close();

  await expect(storage.writeText('queries.json', '{}')).rejects.toThrow(
    'the user storage is closed',
  );
});

test('discards a download that finishes after close', async () => {
  const storage = createUserStorage(fileStorage, 'customer-1');
  fileStorage.serveDownload('/contract', 'PDF');

  const download = storage.downloadFile({
    url: '/contract',
    idToken: 'id-token',
    path: 'contract.pdf',
  });
  storage.close();
  await download.catch(() => undefined);

  expect(await listPaths()).toEqual([]);
});

test("eraseOtherUsers keeps only the signed-in customer's files", async () => {
  await createUserStorage(fileStorage, 'customer-1').writeText(
    'queries.json',
    '{}',
  );
  await createUserStorage(fileStorage, 'customer-2').writeText(
    'queries.json',
    '{}',
  );

  await eraseOtherUsers(fileStorage, 'customer-2');

  expect(await listPaths()).toEqual(['users/customer-2/queries.json']);
});
