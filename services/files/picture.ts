import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, MAX_UPLOAD_BYTES, type EncodePicture } from './types';

const MAY_BE_TRANSPARENT = /(png|webp|gif)$/i;

export const encodePicture: EncodePicture = async (picture, longestSide) => {
  const editing = ImageManipulator.manipulate(picture.uri);
  const side = picture.width > picture.height ? 'width' : 'height';
  if (picture[side] > longestSide) editing.resize({ [side]: longestSide });
  const image = await editing.renderAsync();

  // A JPEG is black wherever the picture was transparent. Only a photograph is too large as a PNG, and it is opaque.
  if (MAY_BE_TRANSPARENT.test(picture.mimeType ?? picture.uri)) {
    const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
    if (new File(uri).size <= MAX_UPLOAD_BYTES) return { uri, mime: 'image/png' };
  }
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri, mime: 'image/jpeg' };
};
