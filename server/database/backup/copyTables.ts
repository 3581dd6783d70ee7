// Copies a community, row for row, between a SQLite file and PostgreSQL.
import { sql } from 'kysely';
import { isPostgres, type Database, type Tables } from '../tables';

const ROWS_AT_ONCE = 500;

/** Each table comes after those that it refers to. */
export const TABLE_NAMES = Object.keys({
  users: true,
  sessions: true,
  avatars: true,
  suspensions: true,
  follows: true,
  blocks: true,
  posts: true,
  likes: true,
  comments: true,
  deletedComments: true,
  reports: true,
  commentReports: true,
  policies: true,
} satisfies Record<keyof Tables, true>) as (keyof Tables)[];

async function copyTable(from: Database, to: Database, table: keyof Tables): Promise<void> {
  const rows: object[] = [];
  const write = () => to.insertInto(table).values(rows.splice(0)).execute();
  for await (const row of from.selectFrom(table).selectAll().stream(ROWS_AT_ONCE)) {
    // libsql answers bytes as an ArrayBuffer, which pg would write as JSON.
    rows.push(row.jpeg ? { ...row, jpeg: Buffer.from(row.jpeg) } : row);
    if (rows.length === ROWS_AT_ONCE) await write();
  }
  if (rows.length > 0) await write();
}

/** Both are at one version, `from` does not change meanwhile, and `to` is an empty one's transaction. */
export async function copyTables(from: Database, to: Database): Promise<void> {
  const present = await to.introspection.getTables();
  for (const table of TABLE_NAMES) {
    const columns = present.find(({ name }) => name === table)?.columns;
    if (columns) await copyTable(from, to, table);
    // SQLite numbers on from the highest position by itself.
    if (isPostgres(to) && columns?.some(({ name }) => name === 'position')) {
      await sql`select setval(pg_get_serial_sequence(quote_ident(${table}), 'position'), max(position))
        from ${sql.table(table)}`.execute(to);
    }
  }
}
