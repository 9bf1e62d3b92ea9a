import { createFakeImage } from '../../../test/fakes/device/createFakeImage';
import { encodePhoto } from './encodePhoto';

async function getEncodedByteCount(image) {
  return Buffer.byteLength((await encodePhoto(image)).base64, 'base64');
}

test('downscales the longer side to 1600 pixels', async () => {
  expect(await getEncodedByteCount(createFakeImage(3000, 4000, 0.25))).toBe(
    480_000,
  );
});

test('downscales further when the JPEG is too large', async () => {
  expect(await getEncodedByteCount(createFakeImage(3000, 4000, 0.5))).toBe(
    540_000,
  );
});

test('does not enlarge a small image', async () => {
  expect(await getEncodedByteCount(createFakeImage(100, 50, 1))).toBe(5000);
});

test('rejects an image that is too large at every size', async () => {
  await expect(encodePhoto(createFakeImage(3000, 4000, 2))).rejects.toThrow(
    'image of 3000x4000 does not fit in 900000 bytes',
  );
});
