import type { Photo } from '@/device';

const JPEG_QUALITY = 0.7;

export function getDrawingContext(
  canvas: HTMLCanvasElement,
): CanvasRenderingContext2D {
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('canvas has no 2d context');
  }
  return context;
}

export function encodeCanvas(canvas: HTMLCanvasElement): Photo {
  const uri = canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  return { uri, base64: uri.slice(uri.indexOf(',') + 1) };
}
