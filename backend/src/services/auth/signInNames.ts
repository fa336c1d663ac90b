import type { SelectQueryBuilder } from 'kysely';
import { isEmailKey, nameStem } from '@/domain/people/signInName';
import type { Db, Schema } from '../../database/store';
import type { EmployeeRow } from '../../database/tables/accounts';
import { inBatches } from '../../database/values';

export const ACCOUNT = [
  'id',
  'employeeNo',
  'fullName',
  'department',
  'email',
  'signInKey',
  'status',
  'passwordHash',
] as const;
export type Account = Pick<EmployeeRow, (typeof ACCOUNT)[number]>;

/** The account with this email or sign-in name, given in lower case. */
export function accountNamed(db: Db, key: string): SelectQueryBuilder<Schema, 'employees', Account> {
  return db
    .selectFrom('employees')
    .select(ACCOUNT)
    .where(isEmailKey(key) ? 'email' : 'signInKey', '=', key);
}

/** Gives each person their email or, without one, their number, with `-2` and so on where the server has that name. */
export async function withSignInKeys<Person extends { email: string | null; employeeNo: string }>(
  tx: Db,
  people: Person[],
): Promise<(Person & { signInKey: string })[]> {
  const named = people.map((person) => ({ ...person, signInKey: person.email ?? '' }));
  const taken = new Set<string>();
  let waiting = named.filter(({ email }) => !email);
  for (let round = 1; waiting.length > 0; round++) {
    const suffix = round > 1 ? `-${round}` : '';
    for (const person of waiting) person.signInKey = nameStem(person.employeeNo).toLowerCase() + suffix;
    for (const keys of inBatches(waiting.map(({ signInKey }) => signInKey))) {
      const holders = await tx.selectFrom('employees').select('signInKey').where('signInKey', 'in', keys).execute();
      for (const { signInKey } of holders) taken.add(signInKey);
    }
    waiting = waiting.filter(({ signInKey }) => {
      const clashes = taken.has(signInKey);
      taken.add(signInKey);
      return clashes;
    });
  }
  return named;
}
