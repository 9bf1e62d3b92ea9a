import { ApiError } from '@corsia/domain';

const MAX_PHOTO_SIDE_PIXELS = 1280;
const JPEG_QUALITY = 0.8;

/** Converts any image that the browser can decode to a downscaled JPEG, in base64. */
export async function preparePhoto(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file).catch(() => {
    throw new ApiError(
      'photo_invalid',
      `a file of type "${file.type}" is not a decodable image`,
    );
  });
  const scale = Math.min(
    1,
    MAX_PHOTO_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(bitmap.width * scale);
  canvas.height = Math.ceil(bitmap.height * scale);

  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('the canvas has no 2d context');
  }
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);

  const dataUrl = canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}
