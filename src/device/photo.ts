/** A JPEG that is downscaled to less than 900 KB. */
export interface Photo {
  base64: string;
  /** A data URI of the same bytes, for `Image`. */
  uri: string;
}

export type PhotoPickerResult =
  | { status: 'picked'; photo: Photo }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface PhotoPicker {
  /** Opens the system photo library. Rejects when the chosen photo cannot be read. */
  pickPhoto: () => Promise<PhotoPickerResult>;
}
