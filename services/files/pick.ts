import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { ATTACHMENT_FILES, MAX_UPLOAD_MB } from '@/domain/requests/requestRules';
import { deviceFiles } from './deviceFiles';
import { encodePicture } from './picture';
import { MAX_UPLOAD_BYTES, type LocalFile } from './types';

export type ImageSource = 'camera' | 'library';

/** The longest side in pixels: enough to read small print, and to fill the profile's circle. */
const LONGEST_SIDE = { receipt: 2400, photo: 512 } as const;
type Purpose = keyof typeof LONGEST_SIDE;

async function measured(file: Omit<LocalFile, 'sizeBytes'>, knownSize?: number): Promise<LocalFile> {
  const sizeBytes = knownSize ?? (await deviceFiles.sizeOf(file.uri));
  if (sizeBytes > MAX_UPLOAD_BYTES) throw new Error(`${file.name} is larger than ${MAX_UPLOAD_MB} MB.`);
  return { ...file, sizeBytes };
}

async function pictureFrom(
  { assets }: ImagePicker.ImagePickerResult,
  source: ImageSource,
  purpose: Purpose,
): Promise<LocalFile | null> {
  const picture = assets?.[0];
  if (!picture) return null;
  const { uri, mime } = await encodePicture(picture, LONGEST_SIDE[purpose]).catch(() => {
    throw new Error('This picture could not be read. Choose another.');
  });
  // What a camera calls its picture is a random id, or nothing.
  const stem = (source === 'library' && picture.fileName?.replace(/\.\w+$/, '')) || purpose;
  return measured({ uri, mime, name: `${stem}.${mime === 'image/png' ? 'png' : 'jpg'}` });
}

/** Null when the person backs out. */
export async function pickImage(source: ImageSource, purpose: Purpose): Promise<LocalFile | null> {
  const options: ImagePicker.ImagePickerOptions = purpose === 'photo' ? { allowsEditing: true, aspect: [1, 1] } : {};
  if (source === 'library') return pictureFrom(await ImagePicker.launchImageLibraryAsync(options), source, purpose);
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new Error("Allow the camera for this app in the phone's settings, or choose from your library.");
  }
  return pictureFrom(await ImagePicker.launchCameraAsync(options), source, purpose);
}

/** Android may end the app while the camera is open. It then keeps the picture, and hands it over once. */
export async function interruptedReceipt(): Promise<LocalFile | null> {
  const result = Platform.OS === 'android' ? await ImagePicker.getPendingResultAsync() : null;
  return result && 'assets' in result ? pictureFrom(result, 'camera', 'receipt') : null;
}

export async function pickDocument(): Promise<LocalFile | null> {
  const document = (await getDocumentAsync({ type: ATTACHMENT_FILES.mimes, base64: false })).assets?.[0];
  if (!document) return null;
  const { uri, name, mimeType = 'application/octet-stream', size } = document;
  return measured({ uri, name, mime: mimeType }, size);
}
