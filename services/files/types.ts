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

/** Ten megabytes over a weak mobile link. */
export const TRANSFER_TIMEOUT_MS = 5 * 60_000;
