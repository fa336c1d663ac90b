import { ATTACHMENT_FILES, ATTACHMENT_MESSAGES, MAX_ATTACHMENTS } from '@/domain/requests/requestRules';
import type { Attachment } from '@/domain/requests/requests';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import { newId } from '../../database/values';
import { found, invalid } from '../../errors';
import { removeFiles, storeFile, type Upload } from '../common/files';
import type { Actor } from '../auth/sessions';
import { lockEmployee } from '../clock/ledger';
import { ownRequest, readableRequest } from './access';

export async function addAttachment(
  context: Context,
  actor: Actor,
  { requestId, clientId = newId() }: { requestId: string; clientId?: string },
  upload: Upload,
): Promise<{ attachment: Attachment; repeated: boolean }> {
  const result = await storeFile(context, { upload, rule: ATTACHMENT_FILES, field: 'file' }, async (tx, file) => {
    await lockEmployee(tx, actor.id);
    const draft = await ownRequest(tx, actor, requestId, 'draft');
    if (draft.kind === 'permission') throw invalid({ requestId: ATTACHMENT_MESSAGES.permission });
    const present = await tx.selectFrom('attachments').selectAll().where('requestId', '=', requestId).execute();
    const earlier = present.find((attachment) => attachment.clientId === clientId);
    if (earlier) return { attachment: earlier, spare: file.storagePath };
    if (present.length >= MAX_ATTACHMENTS) throw invalid({ file: ATTACHMENT_MESSAGES.tooMany });
    const attachment = { id: newId(), requestId, clientId, ...file };
    await tx.insertInto('attachments').values(attachment).execute();
    return { attachment };
  });
  if (result.spare) await removeFiles(context, [result.spare]);
  return { attachment: result.attachment, repeated: !!result.spare };
}

export async function readableAttachment(db: Db, actor: Actor, id: string): Promise<Attachment> {
  const row = await db
    .selectFrom('attachments')
    .innerJoin('requests', 'requests.id', 'attachments.requestId')
    .selectAll('attachments')
    .where('attachments.id', '=', id)
    .where('companyId', '=', actor.company.id)
    .executeTakeFirst();
  const attachment = found(row, 'Attachment');
  await readableRequest(db, actor, attachment.requestId);
  return attachment;
}

export async function removeAttachment(context: Context, actor: Actor, id: string): Promise<Attachment> {
  const removed = await context.store.write(async (tx) => {
    await lockEmployee(tx, actor.id);
    const attachment = await readableAttachment(tx, actor, id);
    await ownRequest(tx, actor, attachment.requestId, 'draft');
    await tx.deleteFrom('attachments').where('id', '=', attachment.id).execute();
    return attachment;
  });
  await removeFiles(context, [removed.storagePath]);
  return removed;
}
