import { MINUTE_MS } from '@/domain/common/time';
import { http } from '../api';
import { TRANSFER_TIMEOUT_MS, type DeviceFiles } from './types';

const read = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export const deviceFiles: DeviceFiles = {
  sizeOf: async (uri) => (await read(uri)).size,

  addToForm: async (form, field, { uri, name }) => form.append(field, await read(uri), name),

  async open(path, { name }) {
    const { data } = await http.get<Blob>(path, { responseType: 'blob', timeout: TRANSFER_TIMEOUT_MS });
    const link = Object.assign(document.createElement('a'), { href: URL.createObjectURL(data), download: name });
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
  },
};
