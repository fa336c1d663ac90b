import { parseAmount } from '@/domain/requests/money';
import type { Attachment, EmployeeRequest, RequestInput } from '@/domain/requests/requests';
import { api, describeFailure } from './api';
import type { LocalFile } from './files/types';
import { upload } from './files/upload';

/** A file in a form: one that the draft already has, or one that was just picked. */
export type FormFile = Attachment | (LocalFile & { clientId: string });

export interface UploadProgress {
  name: string;
  fraction: number;
}

export interface Saving {
  /** The draft that is being edited, or the form's own id for a new request. */
  target: { id: string } | { clientId: string };
  input: RequestInput;
  files: FormFile[];
  /** The form's files that have reached the server, which a further try need not send again. */
  uploaded: Set<string>;
  submit: boolean;
  onProgress(progress: UploadProgress | null): void;
}

async function uploadFiles({ files, uploaded, onProgress }: Saving): Promise<void> {
  for (const file of files) {
    const { clientId, name } = file;
    if (!('uri' in file) || uploaded.has(clientId)) continue;
    onProgress({ name, fraction: 0 });
    await upload(api.requests.upload, { clientId }, file, (fraction) => onProgress({ name, fraction }));
    uploaded.add(clientId);
  }
  onProgress(null);
}

/**
 * Sends the files ahead, and then saves all in one call, so a failure leaves a draft as it was. Gives the request as
 * the server has it: if an earlier try was submitted and its reply lost, that one stands.
 */
export async function saveRequest(saving: Saving): Promise<EmployeeRequest> {
  const { target, input, files, submit } = saving;
  await uploadFiles(saving);
  const whole = { ...input, submit, files: files.map(({ clientId }) => clientId) };
  try {
    return await ('id' in target
      ? api.requests.edit({ ...whole, ...target })
      : api.requests.create({ ...whole, ...target }));
  } catch (error) {
    const { code, fields } = describeFailure(error);
    if (code === 'conflict' && 'id' in target) return api.requests.get(target);
    if (fields.attachments) saving.uploaded.clear();
    throw error;
  }
}

/** Whether the stored request is the one that was to be saved, and not an earlier try with other content. */
export function isAsSent(stored: EmployeeRequest, { input, files, submit }: Saving): boolean {
  const plain = (name: string, value: unknown): unknown =>
    name === 'amount' ? parseAmount(String(value)).cents : String(value).trim();
  const idsOf = (list: FormFile[]): string => String(list.map(({ clientId }) => clientId).sort());
  const held = new Map<string, unknown>(Object.entries(stored));
  return (
    stored.status === (submit ? 'pending' : 'draft') &&
    idsOf(stored.attachments) === idsOf(files) &&
    Object.entries(input).every(([name, value]) => plain(name, value) === plain(name, held.get(name)))
  );
}
