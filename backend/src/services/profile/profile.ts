import { PHOTO_FILES } from '@/domain/requests/requestRules';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import type { EmployeeRow } from '../../database/tables/accounts';
import { found } from '../../errors';
import { lockEmployee } from '../clock/ledger';
import { findEmployee } from '../people/directory';
import { removeFiles, storeFile, type Upload } from '../common/files';
import type { Actor } from '../auth/sessions';

export async function updateProfile(
  context: Context,
  actor: Actor,
  { phone, photo }: { phone?: string | null; photo?: Upload },
): Promise<void> {
  async function update(tx: Db, photoFile?: string): Promise<EmployeeRow> {
    await lockEmployee(tx, actor.id);
    const before = await findEmployee(tx, actor.company.id, actor.id);
    await tx.updateTable('employees').set({ phone, photoFile }).where('id', '=', actor.id).execute();
    return before;
  }

  if (photo) {
    const sent = { upload: photo, rule: PHOTO_FILES, field: 'photo' };
    const before = await storeFile(context, sent, (tx, file) => update(tx, file.storagePath));
    if (before.photoFile) await removeFiles(context, [before.photoFile]);
  } else if (phone !== undefined) {
    await context.store.write((tx) => update(tx));
  }
}

/** The stored name of a photo, if it is that of someone in the company. */
export async function findPhoto(db: Db, companyId: string, name: string): Promise<string> {
  const row = await db
    .selectFrom('employees')
    .select('photoFile')
    .where('companyId', '=', companyId)
    .where('photoFile', '=', name)
    .executeTakeFirst();
  return found(row?.photoFile ?? undefined, 'Photo');
}
