import type { Attachment, EmployeeRequest, RequestInput } from '@/domain/requests/requests';
import { api } from './api';
import type { LocalFile } from './files/types';
import { upload } from './files/upload';

/** A file in a form: one that the draft already has, or one that was just picked. */
export type FormFile = Attachment | (LocalFile & { clientId: string });

export interface UploadProgress {
  name: string;
  fraction: number;
}

interface Saving {
  /** The draft that is being edited, or the form's own id for a new request. */
  target: { draftId: string } | { clientId: string };
  input: RequestInput;
  /** Null for a form that has never held a file, whose request goes in one call. */
  files: FormFile[] | null;
  submit: boolean;
  onProgress(progress: UploadProgress | null): void;
}

export type SaveOutcome = 'saved' | 'submitted' | 'already sent';

async function saveFields({
  target,
  input,
  files,
  submit,
}: Saving): Promise<{ request: EmployeeRequest; isNew: boolean }> {
  if ('clientId' in target) {
    let isNew = false;
    const validateStatus = (status: number): boolean => (isNew = status === 201) || status === 200;
    const request = await api.requests.create({ ...input, ...target, submit: submit && !files }, { validateStatus });
    return { request, isNew };
  }
  const id = target.draftId;
  const current = await api.requests.get({ id });
  const request = current.status === 'draft' ? await api.requests.edit({ ...input, id }) : current;
  return { request, isNew: false };
}

async function matchFiles(
  { id, attachments }: EmployeeRequest,
  files: FormFile[],
  onProgress: Saving['onProgress'],
): Promise<void> {
  const isAmong = (list: FormFile[], file: FormFile): boolean =>
    list.some(({ clientId }) => clientId === file.clientId);
  for (const attachment of attachments) {
    if (!isAmong(files, attachment)) await api.requests.detach({ id: attachment.id });
  }
  for (const file of files) {
    if (!('uri' in file) || isAmong(attachments, file)) continue;
    const report = (fraction: number): void => onProgress({ name: file.name, fraction });
    const fields = { requestId: id, clientId: file.clientId };
    report(0);
    await upload(api.requests.attach, fields, file, report);
  }
  onProgress(null);
}

/**
 * Brings the server's copy of a request in line with its form. It starts from what the server has, so after a failure
 * or a lost reply at any step it can simply be run again.
 */
export async function saveRequest(saving: Saving): Promise<SaveOutcome> {
  const { request, isNew } = await saveFields(saving);
  if (request.status !== 'draft') return isNew ? 'submitted' : 'already sent';
  await matchFiles(request, saving.files ?? [], saving.onProgress);
  if (!saving.submit) return 'saved';
  await api.requests.submit({ id: request.id });
  return 'submitted';
}
