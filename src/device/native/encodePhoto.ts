import { MAX_FILE_BYTES } from '@corsia/domain';
import { fromByteArray } from 'base64-js';
import type { Image } from 'react-native-nitro-image';
import type { Photo } from '../photo';

export const MAX_SIDE_PIXELS = 1600;

const SIDE_ATTEMPTS_PIXELS = [MAX_SIDE_PIXELS, 1200, 800];
const JPEG_QUALITY_PERCENT = 70;

export function createPhoto(jpegBase64: string): Photo {
  return { base64: jpegBase64, uri: `data:image/jpeg;base64,${jpegBase64}` };
}

/** Encodes `image` at the largest size that stays under MAX_FILE_BYTES. */
export async function encodePhoto(image: Image): Promise<Photo> {
  for (const sidePixels of SIDE_ATTEMPTS_PIXELS) {
    const scale = Math.min(1, sidePixels / Math.max(image.width, image.height));
    const resizedImage = await image.resizeAsync(
      Math.round(image.width * scale),
      Math.round(image.height * scale),
    );
    const { buffer } = await resizedImage.toEncodedImageDataAsync(
      'jpg',
      JPEG_QUALITY_PERCENT,
    );
    if (buffer.byteLength < MAX_FILE_BYTES) {
      return createPhoto(fromByteArray(new Uint8Array(buffer)));
    }
  }
  throw new Error(
    `image of ${image.width}x${image.height} does not fit in ${MAX_FILE_BYTES} bytes`,
  );
}
