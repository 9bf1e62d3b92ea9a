import type { PhotoPicker } from '@/device';
import { encodeCanvas, getDrawingContext } from './canvas';

const MAX_SIDE_PIXELS = 1280;

function chooseImageFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const photoPicker: PhotoPicker = {
  pickPhoto: async () => {
    const file = await chooseImageFile();
    if (!file) {
      return { status: 'cancelled' };
    }

    const bitmap = await createImageBitmap(file);
    const scale = Math.min(
      1,
      MAX_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height),
    );
    const canvas = Object.assign(document.createElement('canvas'), {
      width: Math.round(bitmap.width * scale),
      height: Math.round(bitmap.height * scale),
    });
    getDrawingContext(canvas).drawImage(
      bitmap,
      0,
      0,
      canvas.width,
      canvas.height,
    );
    return { status: 'picked', photo: encodeCanvas(canvas) };
  },
};
