import type { ColumnChoice } from '@/domain/import/employeeFile';
import type { Db } from '../../database/store';
import { newId } from '../../database/values';
import type { Hints } from './header';

const MAX_REMEMBERED = 50;

export async function rememberedChoices(db: Db, companyId: string): Promise<Hints['remembered']> {
  const rows = await db
    .selectFrom('columnChoices')
    .select(['signature', 'choice'])
    .where('companyId', '=', companyId)
    .orderBy('id', 'desc')
    .limit(MAX_REMEMBERED)
    .execute();
  return new Map(rows.map(({ signature, choice }) => [signature, JSON.parse(choice) as ColumnChoice]));
}

export async function rememberChoice(
  tx: Db,
  companyId: string,
  signature: string,
  choice: ColumnChoice,
): Promise<void> {
  await tx.deleteFrom('columnChoices').where('companyId', '=', companyId).where('signature', '=', signature).execute();
  await tx
    .insertInto('columnChoices')
    .values({ id: newId(), companyId, signature, choice: JSON.stringify(choice) })
    .execute();
}
