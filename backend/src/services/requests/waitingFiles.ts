import { DAY_MS } from '@/domain/common/time';
import { ATTACHMENT_FILES } from '@/domain/requests/requestRules';
import type { WaitingFile } from '@/domain/requests/requests';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import { newId } from '../../database/values';
import { invalid } from '../../errors';
import type { Actor } from '../auth/sessions';
import { lockEmployee } from '../clock/ledger';
import { removeFiles, storeFile, type Upload } from '../common/files';

/** Beyond this many, a person's oldest files make room. */
const MAX_WAITING_FILES = 20;
const SWEEP_BATCH = 500;

const pathsOf = (files: { storagePath: string }[]): string[] => files.map(({ storagePath }) => storagePath);

function waitingFor(db: Db, employeeId: string): Promise<WaitingFile[]> {
  return db
    .selectFrom('waitingFiles')
    .select(['clientId', 'name', 'storagePath', 'mime', 'sizeBytes'])
    .where('employeeId', '=', employeeId)
    .orderBy('createdAt', 'desc')
    .execute();
}

async function forget(tx: Db, employeeId: string, files: WaitingFile[]): Promise<void> {
  for (const { clientId } of files) {
    await tx
      .deleteFrom('waitingFiles')
      .where((eb) => eb.and({ employeeId, clientId }))
      .execute();
  }
}

/** Keeps a file for a request that is still to be saved, so that the save itself is one step. */
export async function addWaitingFile(
  context: Context,
  { id: employeeId }: Actor,
  clientId: string,
  upload: Upload,
): Promise<{ file: WaitingFile; repeated: boolean }> {
  const sent = { upload, rule: ATTACHMENT_FILES, field: 'file' };
  const { unused, ...result } = await storeFile(context, sent, async (tx, stored) => {
    await lockEmployee(tx, employeeId);
    const waiting = await waitingFor(tx, employeeId);
    const earlier = waiting.find((file) => file.clientId === clientId);
    if (earlier) return { file: earlier, repeated: true, unused: [stored] };
    const oldest = waiting.slice(MAX_WAITING_FILES - 1);
    await forget(tx, employeeId, oldest);
    const file = { clientId, ...stored };
    await tx
      .insertInto('waitingFiles')
      .values({ ...file, employeeId, createdAt: context.now() })
      .execute();
    return { file, repeated: false, unused: oldest };
  });
  await removeFiles(context, pathsOf(unused));
  return result;
}

/** Leaves a draft with exactly these files, and lists those to remove after the commit. The caller holds the lock. */
export async function setFiles(tx: Db, employeeId: string, requestId: string, clientIds: string[]): Promise<string[]> {
  const attachments = await tx.selectFrom('attachments').selectAll().where('requestId', '=', requestId).execute();
  const waiting = await waitingFor(tx, employeeId);
  for (const clientId of new Set(clientIds)) {
    if (attachments.some((kept) => kept.clientId === clientId)) continue;
    const file = waiting.find((sent) => sent.clientId === clientId);
    if (!file) throw invalid({ attachments: 'The server no longer has one of these files. Send it again.' });
    await forget(tx, employeeId, [file]);
    await tx
      .insertInto('attachments')
      .values({ id: newId(), requestId, ...file })
      .execute();
  }
  const dropped = attachments.filter(({ clientId }) => !clientIds.includes(clientId));
  for (const { id } of dropped) await tx.deleteFrom('attachments').where('id', '=', id).execute();
  return pathsOf(dropped);
}

/** Removes the files of forms that were given up. */
export async function sweepWaitingFiles(context: Context): Promise<void> {
  const unused = await context.store.write(async (tx) => {
    const old = await tx
      .selectFrom('waitingFiles')
      .selectAll()
      .where('createdAt', '<', context.now() - DAY_MS)
      .limit(SWEEP_BATCH)
      .forUpdate()
      .execute();
    for (const file of old) await forget(tx, file.employeeId, [file]);
    return old;
  });
  await removeFiles(context, pathsOf(unused));
}
