import type { ImagePickerAsset } from 'expo-image-picker';
import { MAX_UPLOAD_MB } from '@/domain/requests/requestRules';

/** A file on the phone, ready to be sent. */
export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

/** How files are handled where the app runs. */
export interface DeviceFiles {
  sizeOf(uri: string): Promise<number>;
  addToForm(form: FormData, field: string, file: LocalFile): Promise<void>;
  /** Fetches a file of the API and hands it to the system. */
  open(path: string, file: Pick<LocalFile, 'name' | 'mime'>): Promise<void>;
}

/** A phone's picture may be HEIC and may say where it was taken. Encoded anew, it is neither. */
export type EncodePicture = (
  picture: ImagePickerAsset,
  longestSide: number,
) => Promise<{ uri: string; mime: 'image/jpeg' | 'image/png' }>;

export const JPEG_QUALITY = 0.8;
export const MAX_UPLOAD_BYTES = MAX_UPLOAD_MB * 1024 * 1024;

/** Ten megabytes over a weak mobile link. */
export const TRANSFER_TIMEOUT_MS = 5 * 60_000;
