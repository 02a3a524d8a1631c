import {
  PHOTO_MAX_DIMENSION,
  PHOTO_QUALITY,
} from '../../../src/constants/photos';
import { registerFile } from './files';

/** Encodes `source`, an image file or a video element, as a JPEG `LocalFile`. */
export async function encodePhoto(source) {
  const bitmap = await createImageBitmap(source);
  const scale = Math.min(
    1,
    PHOTO_MAX_DIMENSION / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const type = 'image/jpeg';
  const blob = await canvas.convertToBlob({ type, quality: PHOTO_QUALITY });
  return registerFile(new File([blob], 'photo.jpg', { type }));
}
