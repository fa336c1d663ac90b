import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { http } from '../api';
import { TRANSFER_TIMEOUT_MS, type DeviceFiles } from './types';

/** A file's name holds 255 bytes, and a character takes up to four. */
const LONGEST_NAME = 63;

/** Android reads a file's address as a strict URI, and expo-file-system leaves these characters in it unescaped. */
function nameOnDisk(name: string): string {
  const plain = name
    .replaceAll('[', '(')
    .replaceAll(']', ')')
    .replace(/[|^/]|^\.+/g, '_');
  return [...plain].slice(-LONGEST_NAME).join('');
}

export const deviceFiles: DeviceFiles = {
  sizeOf: async (uri) => new File(uri).size,

  // React Native streams a part from its `uri`, which the DOM's types do not know.
  addToForm: async (form, field, { uri, name, mime }) =>
    form.append(field, { uri, name, type: mime } as unknown as Blob),

  async open(path, { name, mime }) {
    const { data } = await http.get<ArrayBuffer>(path, { responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS });
    // Only the last one is kept, so that other people's receipts do not gather on a manager's phone.
    const folder = new Directory(Paths.cache, 'opened');
    if (folder.exists) folder.delete();
    folder.create();
    const file = new File(folder, nameOnDisk(name));
    file.create();
    file.write(new Uint8Array(data));
    await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
  },
};
