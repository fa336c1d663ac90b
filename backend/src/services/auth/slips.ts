import type { people } from '@/domain/contract/people';
import type { ParsedOf } from '@/domain/contract/route';
import type { Onboarding, SignInCode } from '@/domain/people/people';
import { plainLine } from '@/domain/people/rules';
import type { Context } from '../../context';
import type { Db } from '../../database/store';
import { inBatches } from '../../database/values';
import { conflict, found, notAllowed } from '../../errors';
import { countOf, peopleMatching, type PeopleFilter, type PeopleQuery } from '../people/filters';
import { forgetAllAttempts } from './attempts';
import { queueMail, wakeMailer } from './outbox';
import type { Actor } from './sessions';
import { endCodes, makeCodes } from './signInCodes';
import { ACCOUNT, accountNamed, type Account } from './signInNames';

type Newcomers = ParsedOf<typeof people.issueFirstCodes>;

/** A demotion that overtakes this request must not leave its codes behind. */
function asIssuer<Result>({ store }: Context, admin: Actor, job: (tx: Db) => Promise<Result>): Promise<Result> {
  return store.write(async (tx) => {
    const issuer = await tx
      .selectFrom('employees')
      .select(['isAdmin', 'status'])
      .where('id', '=', admin.id)
      .forUpdate()
      .executeTakeFirst();
    if (!issuer?.isAdmin || issuer.status !== 'active') throw notAllowed();
    return job(tx);
  });
}

function requireActive(row: Account | undefined): Account {
  const account = found(row, 'Employee');
  if (account.status !== 'active') throw conflict('This employee is inactive. Activate them first.');
  return account;
}

async function lockAccount(tx: Db, companyId: string, id: string): Promise<Account> {
  const employee = tx
    .selectFrom('employees')
    .select(ACCOUNT)
    .where((eb) => eb.and({ id, companyId }));
  return requireActive(await employee.forUpdate().executeTakeFirst());
}

/** Replaces the codes that HR gave this person before, as a lost slip needs. */
export function issueCode(context: Context, admin: Actor, employeeId: string): Promise<SignInCode> {
  return asIssuer(context, admin, async (tx) => {
    const [account, now] = [await lockAccount(tx, admin.company.id, employeeId), context.now()];
    await endCodes(tx, account.id, now, ['slip', 'invitation']);
    await forgetAllAttempts(tx, account.id);
    return found((await makeCodes(tx, [account], { kind: 'slip', issuedBy: admin.id, now }))[0], 'Code');
  });
}

/** For whoever runs the server, when no administrator can sign in. */
export function issueOperatorCode({ store, now }: Context, name: string): Promise<SignInCode> {
  return store.write(async (tx) => {
    const account = requireActive(await accountNamed(tx, plainLine(name).toLowerCase()).forUpdate().executeTakeFirst());
    await endCodes(tx, account.id, now(), ['operator']);
    await forgetAllAttempts(tx, account.id);
    return found((await makeCodes(tx, [account], { kind: 'operator', issuedBy: null, now: now() }))[0], 'Code');
  });
}

function newcomers(db: Db, admin: Actor, { onlyNew, ...filter }: Newcomers, now: number): PeopleQuery {
  const account: PeopleFilter['account'] = onlyNew ? 'no_code' : 'not_signed_in';
  return peopleMatching(db, admin.company.id, { ...filter, status: 'active', account }, now);
}

/** Each batch is a write of its own, so that a whole company's codes hold up nobody's clocking. */
async function forNewcomers<Result>(
  context: Context,
  admin: Actor,
  filter: Newcomers,
  job: (tx: Db, accounts: Account[]) => Promise<Result[]>,
): Promise<Result[]> {
  const inOrder = (query: PeopleQuery): PeopleQuery => query.orderBy('department').orderBy('searchText');
  const chosen = await inOrder(newcomers(context.store.read, admin, filter, context.now()))
    .select('id')
    .execute();
  const results: Result[] = [];
  for (const ids of inBatches(
    chosen.map(({ id }) => id),
    250,
  )) {
    const done = await asIssuer(context, admin, async (tx) => {
      const still = tx
        .selectFrom('employees')
        .where('id', 'in', ids)
        .where('status', '=', 'active')
        .where('passwordHash', 'is', null);
      return job(tx, await inOrder(still).select(ACCOUNT).forUpdate().execute());
    });
    results.push(...done);
  }
  return results;
}

/** Codes for active employees who have no password yet, by department and name. */
export function issueFirstCodes(context: Context, admin: Actor, filter: Newcomers): Promise<SignInCode[]> {
  return forNewcomers(context, admin, filter, (tx, accounts) =>
    makeCodes(tx, accounts, { kind: 'slip', issuedBy: admin.id, now: context.now() }),
  );
}

/** Queues an invitation for one person, or for the newcomers who have an email. */
export async function invite(
  context: Context,
  admin: Actor,
  { origin, employeeId, ...filter }: ParsedOf<typeof people.invite>,
): Promise<{ queued: number }> {
  if (!context.settings.mail) throw conflict('This server has no mail server. Print slips instead.');
  async function queue(tx: Db, accounts: Account[]): Promise<string[]> {
    const ids = accounts.filter(({ email }) => email).map(({ id }) => id);
    if (employeeId && ids.length === 0) throw conflict('This employee has no email. Print a slip instead.');
    await queueMail(tx, ids, { kind: 'invitation', requestedBy: admin.id, origin }, context.now());
    return ids;
  }
  const queued = employeeId
    ? await asIssuer(context, admin, async (tx) => queue(tx, [await lockAccount(tx, admin.company.id, employeeId)]))
    : await forNewcomers(context, admin, filter, queue);
  wakeMailer();
  return { queued: queued.length };
}

export async function describeOnboarding(context: Context, admin: Actor, filter: Newcomers): Promise<Onboarding> {
  const among = (onlyNew?: boolean): PeopleQuery =>
    newcomers(context.store.read, admin, { ...filter, onlyNew }, context.now());
  return {
    notSignedIn: await countOf(among(false)),
    chosen: await countOf(among(filter.onlyNew)),
    chosenWithEmail: await countOf(among(filter.onlyNew).where('email', 'is not', null)),
  };
}
