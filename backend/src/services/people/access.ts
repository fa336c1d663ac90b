import type { Db } from '../../database/store';
import type { EmployeeRow } from '../../database/tables/accounts';
import { inBatches } from '../../database/values';
import { invalid } from '../../errors';
import { administratorsOf } from './directory';

type Account = Pick<EmployeeRow, 'id' | 'email' | 'signInKey' | 'status' | 'isAdmin'>;
type Change = { before: Account; after: Account };

const hasHrRights = ({ isAdmin, status }: Account): boolean => !!isAdmin && status === 'active';
const losesHrRights = ({ before, after }: Change): boolean => hasHrRights(before) && !hasHrRights(after);
const returns = ({ before, after }: Change): boolean => before.status === 'inactive' && after.status === 'active';

/** A code was given for the account as it stood: under that name, to that address and with those rights. */
function outdatesCodes({ before, after }: Change): boolean {
  const readdressed = before.email !== null && before.email !== after.email;
  const renamed = before.signInKey !== after.signInKey;
  return readdressed || renamed || before.status !== after.status || after.isAdmin > before.isAdmin;
}

/** Ends the codes, mail and sessions that changes to accounts outdate, and refuses to leave a company without HR. */
export async function followAccessChanges(tx: Db, companyId: string, changes: Change[], now: number): Promise<void> {
  const batchesOf = (applies: (change: Change) => boolean): Iterable<string[]> =>
    inBatches(changes.filter(applies).map(({ after }) => after.id));
  const demoted = changes.find(losesHrRights);
  if (demoted && (await administratorsOf(tx, companyId)).length === 0) {
    const field = demoted.after.isAdmin ? 'status' : 'isAdmin';
    throw invalid({ [field]: 'This is the last active HR administrator. Appoint another first.' });
  }
  const endCodes = tx.updateTable('signInCodes').set({ endedAt: now }).where('endedAt', 'is', null);
  for (const ids of batchesOf(outdatesCodes)) {
    await tx.deleteFrom('mails').where('employeeId', 'in', ids).execute();
    await endCodes.where('employeeId', 'in', ids).execute();
  }
  for (const ids of batchesOf(losesHrRights)) {
    await tx.deleteFrom('mails').where('requestedBy', 'in', ids).execute();
    await endCodes.where('issuedBy', 'in', ids).execute();
  }
  // Sessions outlive a deactivation only to tell the person why they are signed out.
  for (const ids of batchesOf(returns)) await tx.deleteFrom('sessions').where('employeeId', 'in', ids).execute();
}
