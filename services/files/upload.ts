import { api } from '../api';
import { deviceFiles } from './deviceFiles';
import { TRANSFER_TIMEOUT_MS, type LocalFile } from './types';

interface Upload {
  method: 'post' | 'put';
  url: string;
  field: string;
  file: LocalFile;
  fields?: Record<string, string>;
  onProgress?(fraction: number): void;
}

export async function upload<Reply>({ method, url, field, file, fields = {}, onProgress }: Upload): Promise<Reply> {
  const data = new FormData();
  for (const [name, value] of Object.entries(fields)) data.append(name, value);
  await deviceFiles.addToForm(data, field, file);
  const reply = await api.request<Reply>({
    method,
    url,
    data,
    // Without it axios labels the body as URL-encoded, which Android refuses to send.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
  return reply.data;
}
