import { colors } from '@/constants/theme';
import { JPEG_QUALITY, type EncodePicture } from './types';

// expo-image-manipulator first draws a picture at its full size, and a phone's camera can exceed Safari's largest canvas.
export const encodePicture: EncodePicture = async ({ uri }, longestSide) => {
  const image = new Image();
  await new Promise((onload, onerror) => Object.assign(image, { onload, onerror, src: uri }));
  const scale = Math.min(1, longestSide / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(image.width * scale) || 1;
  canvas.height = Math.round(image.height * scale) || 1;

  const drawing = canvas.getContext('2d');
  if (!drawing) throw new Error('The browser gave no canvas.');
  // A JPEG is black wherever nothing was drawn.
  Object.assign(drawing, { fillStyle: colors.card, imageSmoothingQuality: 'high' });
  drawing.fillRect(0, 0, canvas.width, canvas.height);
  drawing.drawImage(image, 0, 0, canvas.width, canvas.height);

  const jpeg = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY));
  if (!jpeg) throw new Error('The browser could not encode the picture.');
  return { uri: URL.createObjectURL(jpeg), mime: 'image/jpeg' };
};
