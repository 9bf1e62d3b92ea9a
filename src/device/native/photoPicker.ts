import { MAX_FILE_BYTES } from '@corsia/domain';
import { type Asset, launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import type { Photo, PhotoPicker } from '../photo';
import { createPhoto, encodePhoto, MAX_SIDE_PIXELS } from './encodePhoto';

const JPEG_MIME_TYPES = ['image/jpeg', 'image/jpg'];

async function convertAsset({
  uri,
  base64,
  type = '',
  fileSize = Infinity,
}: Asset): Promise<Photo> {
  if (uri === undefined || base64 === undefined) {
    throw new Error('The picked asset has no uri or base64');
  }
  // Encoding a JPEG again would drop the EXIF orientation that the picker keeps on Android.
  if (JPEG_MIME_TYPES.includes(type) && fileSize < MAX_FILE_BYTES) {
    return createPhoto(base64);
  }
  return encodePhoto(
    await Images.loadFromFileAsync(uri.replace('file://', '')),
  );
}

export const photoPicker: PhotoPicker = {
  pickPhoto: async () => {
    const {
      didCancel,
      errorCode,
      errorMessage = '',
      assets,
    } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_SIDE_PIXELS,
      maxHeight: MAX_SIDE_PIXELS,
      quality: 0.6,
      includeBase64: true,
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) {
      return { status: 'cancelled' };
    }
    if (errorCode === 'permission') {
      return { status: 'denied' };
    }
    if (!assets?.[0]) {
      throw new Error(`launchImageLibrary returned no asset: ${errorMessage}`);
    }
    return { status: 'picked', photo: await convertAsset(assets[0]) };
  },
};
