import type { SelectQueryBuilder } from 'kysely';
import type { people } from '@/domain/contract/people';
import type { ParsedOf } from '@/domain/contract/route';
import { NO_LOCATION } from '@/domain/people/people';
import type { Db, Schema } from '../../database/store';
import { contains } from '../../database/values';
import { liveCodes } from '../auth/signInCodes';

export type PeopleFilter = ParsedOf<typeof people.ids>;
export type PeopleQuery = SelectQueryBuilder<Schema, 'employees', object>;

/** Those with no work location in use, leaving aside the one that is named. */
export function withoutSite(query: PeopleQuery, besides = ''): PeopleQuery {
  return query.where(({ not, exists, selectFrom }) => {
    const sites = selectFrom('employeeLocations')
      .innerJoin('workLocations', 'workLocations.id', 'locationId')
      .select('locationId')
      .whereRef('employeeId', '=', 'employees.id');
    return not(exists(sites.where('archived', '=', 0).where('locationId', '!=', besides)));
  });
}

function byAccount(db: Db, query: PeopleQuery, account: PeopleFilter['account'], now: number): PeopleQuery {
  const mails = db.selectFrom('mails').select('employeeId');
  if (account === 'mail_failed') return query.where('id', 'in', mails.where('failure', 'is not', null));
  const notSignedIn = query.where('passwordHash', 'is', null);
  if (account === 'not_signed_in') return notSignedIn;
  return notSignedIn
    .where('id', 'not in', liveCodes(db, now).where('issuedBy', 'is not', null))
    .where(
      'id',
      'not in',
      mails.where('kind', '=', 'invitation').where('dueAt', 'is not', null).where('failure', 'is', null),
    );
}

export function peopleMatching(db: Db, companyId: string, filter: PeopleFilter, now: number): PeopleQuery {
  const { search, status, department, locationId, account } = filter;
  let query: PeopleQuery = db.selectFrom('employees').where('companyId', '=', companyId);
  if (search) query = query.where(contains('searchText', search));
  if (status) query = query.where('status', '=', status);
  if (department) query = query.where('department', '=', department);
  if (account) query = byAccount(db, query, account, now);
  if (!locationId) return query;
  if (locationId === NO_LOCATION) return withoutSite(query);
  return query.where(
    'id',
    'in',
    db.selectFrom('employeeLocations').select('employeeId').where('locationId', '=', locationId),
  );
}

export async function countOf(query: PeopleQuery): Promise<number> {
  return (await query.select((eb) => eb.fn.countAll<number>().as('total')).executeTakeFirstOrThrow()).total;
}

export async function idsOf(query: PeopleQuery): Promise<string[]> {
  return (await query.select('id').execute()).map(({ id }) => id);
}
