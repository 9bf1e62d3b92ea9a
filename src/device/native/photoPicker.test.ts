import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import { createFakeImage } from '../../../test/fakes/device/createFakeImage';
import { photoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn() },
}));

const JPEG_ASSET = {
  uri: 'file:///tmp/photo',
  base64: '/9j/',
  type: 'image/jpeg',
  fileSize: 200_000,
};

test('returns a small JPEG as the picker encoded it', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [JPEG_ASSET] });

  expect(await photoPicker.pickPhoto()).toEqual({
    status: 'picked',
    photo: { base64: '/9j/', uri: 'data:image/jpeg;base64,/9j/' },
  });
});

test.each([
  ['a PNG', { type: 'image/png' }],
  ['a JPEG of 900 KB', { fileSize: 900_000 }],
])('encodes %s again', async (_description, assetFields) => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ ...JPEG_ASSET, ...assetFields }],
  });
  Images.loadFromFileAsync.mockResolvedValue(createFakeImage(3, 1, 1));

  expect((await photoPicker.pickPhoto()).photo.base64).toBe('AAAA');
});

test('reports a closed picker as cancelled', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await photoPicker.pickPhoto()).toEqual({ status: 'cancelled' });
});

test('reports a refused permission as denied', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

  expect(await photoPicker.pickPhoto()).toEqual({ status: 'denied' });
});

test('rejects with the message of any other failure', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Unsupported file',
  });

  await expect(photoPicker.pickPhoto()).rejects.toThrow('Unsupported file');
});
