import type { AnnouncementFile } from '@/domain/announcements/announcements';
import { DAY_MS } from '@/domain/common/time';
import { ATTACHMENT_FILES } from '@/domain/requests/requestRules';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import { newId } from '../../database/values';
import { found, invalid } from '../../errors';
import { removeFiles, storeFile, type StoredFile, type Upload } from '../common/files';
import { visibleEntry, type Viewer } from './viewer';

/** A form may be left open over a long weekend. */
const UNUSED_FILE_MS = 7 * DAY_MS;

const toFile = ({ id, name, mime, sizeBytes }: AnnouncementFile): AnnouncementFile => ({ id, name, mime, sizeBytes });

/** Files are stored first, so that an announcement goes out with all of its own. Those of abandoned forms go here too. */
export async function uploadFile(context: Context, companyId: string, upload: Upload): Promise<AnnouncementFile> {
  const { row, abandoned } = await storeFile(
    context,
    { upload, rule: ATTACHMENT_FILES, field: 'file' },
    async (tx, file) => {
      const row = { id: newId(), companyId, ...file, unusedSince: context.now() };
      const limit = row.unusedSince - UNUSED_FILE_MS;
      const abandoned = await tx
        .selectFrom('announcementFiles')
        .select('storagePath')
        .where('unusedSince', '<', limit)
        .forUpdate()
        .execute();
      await tx.deleteFrom('announcementFiles').where('unusedSince', '<', limit).execute();
      await tx.insertInto('announcementFiles').values(row).execute();
      return { row, abandoned: abandoned.map((unused) => unused.storagePath) };
    },
  );
  await removeFiles(context, abandoned);
  return toFile(row);
}

/** Keeps these files for good, and lists them as an announcement stores them. */
export async function attachFiles(tx: Db, companyId: string, ids: string[]): Promise<string> {
  const files: AnnouncementFile[] = [];
  for (const id of new Set(ids)) {
    await tx
      .updateTable('announcementFiles')
      .set({ unusedSince: null })
      .where((eb) => eb.and({ id, companyId }))
      .execute();
    const file = await findFile(tx, companyId, id);
    if (!file) throw invalid({ attachmentIds: 'One of the files is no longer there. Remove it and add it again.' });
    files.push(toFile(file));
  }
  return JSON.stringify(files);
}

export function findFile(db: Db, companyId: string, id: string): Promise<(AnnouncementFile & StoredFile) | undefined> {
  return db
    .selectFrom('announcementFiles')
    .selectAll()
    .where((eb) => eb.and({ id, companyId }))
    .executeTakeFirst();
}

export async function visibleFile(db: Db, viewer: Viewer, id: string, fileId: string): Promise<StoredFile> {
  const listed = visibleEntry(viewer, id)?.brief.attachments.find((file) => file.id === fileId);
  return found(listed && (await findFile(db, viewer.feed.companyId, fileId)), 'Attachment');
}
