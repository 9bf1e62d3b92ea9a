interface FakeImage {
  width: number;
  height: number;
  resizeAsync: (width: number, height: number) => Promise<FakeImage>;
  toEncodedImageDataAsync: () => Promise<{ buffer: ArrayBuffer }>;
}

/** A react-native-nitro-image whose encoded size is proportional to its area. */
export function createFakeImage(
  width: number,
  height: number,
  bytesPerPixel: number,
): FakeImage {
  return {
    width,
    height,
    resizeAsync: (newWidth, newHeight) =>
      Promise.resolve(createFakeImage(newWidth, newHeight, bytesPerPixel)),
    toEncodedImageDataAsync: () =>
      Promise.resolve({
        buffer: new ArrayBuffer(width * height * bytesPerPixel),
      }),
  };
}
