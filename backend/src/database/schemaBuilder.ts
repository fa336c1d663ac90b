import { sql, type ColumnDefinitionBuilder, type CreateTableBuilder } from 'kysely';
import { codeOf } from './failures';
import type { Db, Dialect } from './store';

/** Types that both databases store and return alike: instants are epoch milliseconds and flags are 0 or 1. */
const TYPES = {
  id: 'varchar(36)',
  hash: 'varchar(64)',
  date: 'varchar(10)',
  time: 'varchar(5)',
  word: 'varchar(20)',
  line: 'varchar(255)',
  text: 'mediumtext',
  flag: 'smallint',
  small: 'integer',
  integer: 'bigint',
  instant: 'bigint',
  real: 'double precision',
} as const;

/** A trailing `?` allows null. */
type ColumnType = `${keyof typeof TYPES}${'' | '?'}`;

interface TableSpec<Column extends string> {
  columns: Record<Column, ColumnType>;
  key: NoInfer<Column>[];
  /** Column to the table whose `id` it holds. */
  references?: Partial<Record<NoInfer<Column>, string>>;
  unique?: NoInfer<Column>[][];
  indexes?: NoInfer<Column>[][];
  /** Stores rows in key order on SQLite too, as MySQL always does. Suits small rows that are read by key. */
  clustered?: boolean;
}

function unlessDoneBefore(error: unknown): void {
  if (!['ER_DUP_KEYNAME', 'ER_DUP_FIELDNAME'].includes(codeOf(error))) throw error;
}

/** MySQL cannot roll a schema change back, so each step here may be run again after an interrupted migration. */
export class SchemaBuilder {
  constructor(
    readonly db: Db,
    readonly dialect: Dialect,
  ) {}

  /** On SQLite the whole migration is one transaction already. */
  atomically(job: (tx: Db) => Promise<void>): Promise<void> {
    return this.dialect === 'mysql' ? this.db.transaction().execute(job) : job(this.db);
  }

  async table<Column extends string>(name: string, spec: TableSpec<Column>): Promise<void> {
    let table: CreateTableBuilder<string, string> = this.db.schema.createTable(name).ifNotExists();
    for (const [column, type] of Object.entries<ColumnType>(spec.columns)) {
      const nullability = (builder: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
        type.endsWith('?') ? builder : builder.notNull();
      table = table.addColumn(column, sql.raw(TYPES[type.replace('?', '') as keyof typeof TYPES]), nullability);
    }
    table = table.addPrimaryKeyConstraint(`${name}_key`, spec.key);
    for (const columns of spec.unique ?? []) table = table.addUniqueConstraint([name, ...columns].join('_'), columns);
    for (const [column, target] of Object.entries(spec.references ?? {})) {
      table = table.addForeignKeyConstraint(`${name}_${column}_of`, [column], String(target), ['id']);
    }
    // MySQL would otherwise compare text without regard to case or accents.
    if (this.dialect === 'mysql') table = table.modifyEnd(sql`engine = InnoDB charset = utf8mb4 collate = utf8mb4_bin`);
    else if (spec.clustered) table = table.modifyEnd(sql`without rowid`);
    await table.execute();
    for (const columns of spec.indexes ?? []) await this.index(name, columns);
  }

  /** Adds a column that allows null, which neither database has to rewrite the table for. */
  async column(table: string, name: string, type: keyof typeof TYPES): Promise<void> {
    await this.db.schema.alterTable(table).addColumn(name, sql.raw(TYPES[type])).execute().catch(unlessDoneBefore);
  }

  /** On SQLite, `onlyWith` leaves out the rows where that column is null, which makes writing them cheaper. */
  async index(table: string, columns: string[], { onlyWith }: { onlyWith?: string } = {}): Promise<void> {
    const name = [table, 'by', ...columns].join('_').slice(0, 64);
    let index = this.db.schema.createIndex(name).on(table).columns(columns);
    if (onlyWith && this.dialect === 'sqlite') index = index.where(sql.ref(onlyWith), 'is not', null);
    await index.execute().catch(unlessDoneBefore);
  }
}
