import { sql, type NotNull } from 'kysely';
import { LRUCache } from 'lru-cache';
import {
  beginningOf,
  BRIEF_BODY_LENGTH,
  newestFirst,
  type Rank,
  type ShownAnnouncement,
} from '@/domain/announcements/announcements';
import type { Audience } from '@/domain/announcements/managed';
import type { Db } from '../../database/store';
import type { AnnouncementRow, FeedRow } from '../../database/tables/announcements';
import { parseAudience } from './audience';
import { FIELD_COLUMNS, fieldsOf, ofCompany } from './rows';

export interface Entry
  extends Rank, Pick<AnnouncementRow, 'id' | 'shownAt' | 'revision' | 'releasedRevision' | 'audienceRevision'> {
  withdrawn: boolean;
  audience: Audience | null;
  brief: ShownAnnouncement;
}

/** All that a company has sent out, to whomever, with only the beginning of each long text. */
export interface Board {
  revision: number;
  byId: Map<string, Entry>;
  newestFirst: Entry[];
  lastChangedFirst: Entry[];
}

async function changedAfter(db: Db, companyId: string, after: number): Promise<Entry[]> {
  const rows = await ofCompany(db, companyId)
    .select([...FIELD_COLUMNS, 'position', 'archived', 'audience', 'shownAt'])
    .select(['revision', 'releasedRevision', 'audienceRevision'])
    .select([
      sql<string>`substr(body, 1, ${BRIEF_BODY_LENGTH})`.as('body'),
      sql<number>`octet_length(body)`.as('bytes'),
    ])
    .where('revision', '>', after)
    .where('position', 'is not', null)
    .$narrowType<{ position: NotNull }>()
    .execute();
  return rows.map((row) => {
    const { id, position, publishedAt, shownAt, revision, releasedRevision, audienceRevision } = row;
    const brief: ShownAnnouncement = { ...fieldsOf(row), position, body: beginningOf(row.body, BRIEF_BODY_LENGTH) };
    if (Buffer.byteLength(brief.body) < row.bytes) brief.truncated = true;
    const reach = { withdrawn: !!row.archived, audience: parseAudience(row.audience) };
    return { id, position, publishedAt, shownAt, revision, releasedRevision, audienceRevision, brief, ...reach };
  });
}

const boards = new LRUCache<string, Board, { db: Db; revision: number }>({
  max: 500,
  ignoreFetchAbort: true,
  async fetchMethod(companyId, kept, { context: { db, revision } }) {
    const byId = new Map(kept?.byId);
    for (const entry of await changedAfter(db, companyId, kept?.revision ?? -1)) byId.set(entry.id, entry);
    const lastChangedFirst = [...byId.values()].sort((a, b) => b.revision - a.revision);
    return {
      revision: Math.max(revision, lastChangedFirst[0]?.revision ?? 0),
      byId,
      newestFirst: [...lastChangedFirst].sort(newestFirst),
      lastChangedFirst,
    };
  },
});

/** A process keeps each board. When the feed's revision moves, those who ask together share one read of the changes. */
export async function boardOf(db: Db, { companyId, revision }: FeedRow): Promise<Board> {
  let board = boards.get(companyId);
  while (!board || board.revision < revision) {
    board = await boards.forceFetch(companyId, { forceRefresh: true, context: { db, revision } });
  }
  return board;
}

const wholeTexts = new LRUCache<ShownAnnouncement, ShownAnnouncement, Db>({
  maxSize: 4_000_000,
  sizeCalculation: ({ body }) => body.length,
  ignoreFetchAbort: true,
  async fetchMethod(brief, _kept, { context: db }) {
    const { id, version } = brief;
    const replaced = db
      .selectFrom('announcementVersions')
      .select('body')
      .where((eb) => eb.and({ announcementId: id, version }));
    const current = db
      .selectFrom('announcements')
      .select('body')
      .where((eb) => eb.and({ id, version }));
    return { ...brief, ...(await current.unionAll(replaced).executeTakeFirstOrThrow()), truncated: undefined };
  },
});

/** With the whole text of this very version, even if HR has just replaced it. */
export async function wholeOf(db: Db, { brief }: Entry): Promise<ShownAnnouncement> {
  return brief.truncated ? wholeTexts.forceFetch(brief, { context: db }) : brief;
}
