import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { ATTACHMENT_FILES, MAX_UPLOAD_MB } from '@/domain/requests/requestRules';
import { deviceFiles } from './deviceFiles';
import type { LocalFile } from './types';

export type ImageSource = 'camera' | 'library';

/** The longest side in pixels: enough to read small print, and to fill the profile's circle. */
const LONGEST_SIDE = { receipt: 2400, photo: 512 } as const;
type Purpose = keyof typeof LONGEST_SIDE;

async function measured(file: Omit<LocalFile, 'sizeBytes'>, knownSize?: number): Promise<LocalFile> {
  const sizeBytes = knownSize ?? (await deviceFiles.sizeOf(file.uri));
  if (sizeBytes > MAX_UPLOAD_MB * 1024 * 1024) throw new Error(`${file.name} is larger than ${MAX_UPLOAD_MB} MB.`);
  return { ...file, sizeBytes };
}

/** A phone's picture may be HEIC and may say where it was taken. Encoded anew, it is a JPEG that does not. */
async function asJpeg({ assets }: ImagePicker.ImagePickerResult, purpose: Purpose): Promise<LocalFile | null> {
  const picture = assets?.[0];
  if (!picture) return null;
  const editing = ImageManipulator.manipulate(picture.uri);
  const side = picture.width > picture.height ? 'width' : 'height';
  if (picture[side] > LONGEST_SIDE[purpose]) editing.resize({ [side]: LONGEST_SIDE[purpose] });
  const image = await editing.renderAsync().catch(() => {
    throw new Error('This picture could not be read. Choose another.');
  });
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  return measured({ uri, name: `${purpose}.jpg`, mime: 'image/jpeg' });
}

/** Null when the person backs out. */
export async function pickImage(source: ImageSource, purpose: Purpose): Promise<LocalFile | null> {
  const options: ImagePicker.ImagePickerOptions = purpose === 'photo' ? { allowsEditing: true, aspect: [1, 1] } : {};
  if (source === 'library') return asJpeg(await ImagePicker.launchImageLibraryAsync(options), purpose);
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new Error("Allow the camera for this app in the phone's settings, or choose from your library.");
  }
  return asJpeg(await ImagePicker.launchCameraAsync(options), purpose);
}

/** Android may end the app while the camera is open. It then keeps the picture, and hands it over once. */
export async function interruptedReceipt(): Promise<LocalFile | null> {
  const result = Platform.OS === 'android' ? await ImagePicker.getPendingResultAsync() : null;
  return result && 'assets' in result ? asJpeg(result, 'receipt') : null;
}

export async function pickDocument(): Promise<LocalFile | null> {
  const document = (await getDocumentAsync({ type: ATTACHMENT_FILES.mimes, base64: false })).assets?.[0];
  if (!document) return null;
  const { uri, name, mimeType = 'application/octet-stream', size } = document;
  return measured({ uri, name, mime: mimeType }, size);
}
