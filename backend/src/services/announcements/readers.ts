import { sql, type NotNull, type Nullable, type SelectQueryBuilder } from 'kysely';
import { stillToRemind, type Reader, type ReaderState } from '@/domain/announcements/managed';
import { toInstant } from '@/domain/common/time';
import type { Contract } from '@/domain/contract';
import type { CountedPage } from '@/domain/contract/api';
import type { ParsedOf } from '@/domain/contract/route';
import type { Context } from '../../context';
import type { Db, Schema } from '../../database/store';
import type { AnnouncementRow, ReadRow } from '../../database/tables/announcements';
import { contains, inBatches } from '../../database/values';
import { conflict } from '../../errors';
import { giveWay } from '../../giveWay';
import { pageOf } from '../common/paging';
import { amongSql, parseAudience } from './audience';
import { getRecord } from './overview';
import { READING_COLUMNS, toReading } from './readings';
import { notifyAudience } from './release';

export type ReaderOptions = ParsedOf<Contract['announcements']['readers']>;
type ReaderQuery = SelectQueryBuilder<Schema & { mark: Nullable<ReadRow> }, 'employees' | 'mark', object>;

const STATE = sql<ReaderState>`case
  when mark.confirmedAt is not null then 'confirmed'
  when mark.openedAt is not null then 'opened'
  when mark.readAt is not null then 'marked'
  else 'unread' end`;

function withMarks(db: Db, { position }: AnnouncementRow): ReaderQuery {
  return db
    .selectFrom('employees')
    .leftJoin('announcementReads as mark', (join) =>
      join.onRef('mark.employeeId', '=', 'id').on('mark.position', '=', position ?? 0),
    );
}

function chosen(db: Db, announcement: AnnouncementRow, { read, state, search }: ReaderOptions): ReaderQuery {
  let query = withMarks(db, announcement)
    .where('companyId', '=', announcement.companyId)
    .where(amongSql(db, parseAudience(announcement.audience)));
  if (read !== undefined) query = query.where('readAt', read ? 'is not' : 'is', null);
  if (state) query = query.where(STATE, '=', state);
  return search ? query.where(contains('searchText', search)) : query;
}

const byName = (query: ReaderQuery): ReaderQuery => query.orderBy('searchText').orderBy('id');

async function describeAll(db: Db, { id, position }: AnnouncementRow, query: ReaderQuery): Promise<Reader[]> {
  const rows = await byName(query)
    .select(['id', 'fullName', 'employeeNo', 'department', 'openedVersion', 'confirmedVersion'])
    .select([...READING_COLUMNS, STATE.as('state')])
    .execute();
  if (rows.length === 0) return [];
  const formerPositions = db
    .selectFrom('announcementVersions')
    .select('position')
    .where('announcementId', '=', id)
    .where('position', '<', position ?? 0);
  const confirmations = await db
    .selectFrom('announcementReads')
    .select(['employeeId', 'confirmedAt as at', 'confirmedVersion as version'])
    .where(
      'employeeId',
      'in',
      rows.map((row) => row.id),
    )
    .where('position', 'in', formerPositions)
    .where('confirmedAt', 'is not', null)
    .$narrowType<{ at: NotNull; version: NotNull }>()
    .orderBy('position')
    .execute();
  const earlier = new Map(
    confirmations.map(({ employeeId, at, version }) => [employeeId, { version, at: toInstant(at) }]),
  );
  return rows.map((row) => ({ ...row, ...toReading(row), earlierConfirmation: earlier.get(row.id) ?? null }));
}

/** The audience by name, each with how far they have got. */
export async function listReaders(
  db: Db,
  announcement: AnnouncementRow,
  options: ReaderOptions,
): Promise<CountedPage<Reader>> {
  const query = chosen(db, announcement, options);
  const readers = await describeAll(db, announcement, query.limit(options.limit).offset(options.cursor));
  if (options.cursor === 0 && readers.length < options.limit) return pageOf(readers, options, readers.length);
  await giveWay();
  const { total } = await query.select(db.fn.countAll<number>().as('total')).executeTakeFirstOrThrow();
  return pageOf(readers, options, total);
}

/** The same, all of them. */
export async function* readerBatches(
  db: Db,
  announcement: AnnouncementRow,
  options: ReaderOptions,
): AsyncGenerator<Reader[]> {
  const people = await byName(chosen(db, announcement, options))
    .select('id')
    .execute();
  for (const ids of inBatches(people.map((person) => person.id))) {
    yield describeAll(db, announcement, withMarks(db, announcement).where('id', 'in', ids));
  }
}

/** Returns how many are reminded. Someone who has done it by the time their phone next looks hears nothing. */
export async function remind(context: Context, companyId: string, id: string): Promise<number> {
  const record = await getRecord(context, companyId, id);
  if (record.status !== 'published')
    throw conflict(`This announcement is ${record.status}, so nobody can be reminded.`);
  const reminded = stillToRemind(record);
  if (reminded > 0) await context.store.write((tx) => notifyAudience(tx, record, 'reminder'));
  return reminded;
}
