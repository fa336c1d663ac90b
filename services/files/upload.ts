import type { Call } from '@/domain/contract/client';
import { deviceFiles } from './deviceFiles';
import { TRANSFER_TIMEOUT_MS, type LocalFile } from './types';

/** Calls a route that takes a file. */
export async function upload<Input, Output>(
  call: Call<Input, Output>,
  input: NoInfer<Input>,
  file: LocalFile,
  onProgress?: (fraction: number) => void,
): Promise<Output> {
  const data = new FormData();
  await deviceFiles.addToForm(data, call.route.upload?.field ?? 'file', file);
  return call(input, {
    data,
    // Without it axios labels the body as URL-encoded, which Android refuses to send.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
}
