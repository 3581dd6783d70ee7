// Blocks, suspensions, comment reports, idle sessions, member search, and what several servers share.
import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';
import { visiblePart } from '@core/typedText';
import { toSearchName } from '../../accounts/searchName';
import { isPostgres, timestamp } from '../tables';
import { createPagedTable, ofPost, ofUser, primary, required } from './columns';

type AnyDatabase = Kysely<unknown>;

async function run(...statements: { execute(): Promise<void> }[]): Promise<void> {
  for (const statement of statements) await statement.execute();
}

/** SQLite cannot change a table's keys, so its rows move to a new one. */
async function rebuild(
  db: AnyDatabase,
  table: string,
  columns: string[],
  create: () => Promise<void>,
) {
  const list = sql.join(columns.map((column) => sql.ref(column)));
  await sql`create table moving as select * from ${sql.table(table)}`.execute(db);
  await db.schema.dropTable(table).execute();
  await create();
  await sql`insert into ${sql.table(table)} (${list})
    select ${list} from moving order by "createdAt"`.execute(db);
  await db.schema.dropTable('moving').execute();
}

/** Reports outlive their reporter's account. */
const createReports = (
  { schema }: AnyDatabase,
  table: string,
  subject: string,
  ofSubject: (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder,
) =>
  run(
    schema
      .createTable(table)
      .addColumn('id', 'text', primary)
      .addColumn(subject, 'text', ofSubject)
      .addColumn('reporterUid', 'text', (column) =>
        column.references('users.uid').onDelete('set null'),
      )
      .addColumn('reason', 'text', required)
      .addColumn('state', 'text', required)
      .addColumn('createdAt', 'text', required)
      .addUniqueConstraint(`${table}_once`, [subject, 'reporterUid'])
      .addCheckConstraint(`${table}_state`, sql`state in ('open', 'resolved')`)
      .addCheckConstraint(
        `${table}_reason`,
        sql`reason in ('spam', 'offensive', 'misquote', 'other')`,
      ),
    schema.createIndex(`${table}_by_reporter`).on(table).columns(['reporterUid', 'createdAt']),
    schema
      .createIndex(`${table}_open`)
      .on(table)
      .column(subject)
      .where(sql<boolean>`state = 'open'`),
  );

const createFollows = (db: AnyDatabase) =>
  run(
    createPagedTable(db, 'follows')
      .addColumn('followerUid', 'text', ofUser)
      .addColumn('followeeUid', 'text', ofUser)
      .addColumn('createdAt', 'text', required)
      .addUniqueConstraint('follows_once', ['followerUid', 'followeeUid'])
      .addCheckConstraint('follows_another', sql`"followerUid" <> "followeeUid"`),
    db.schema
      .createIndex('follows_by_followee')
      .on('follows')
      .columns(['followeeUid', 'position', 'followerUid']),
  );

/** A name that showed as nothing gets one that can be read, and so found, blocked and reported. */
async function fillSearchNames(db: AnyDatabase): Promise<void> {
  const { rows } = await sql<{ uid: string; name: string }>`
    select uid, "displayName" as name from users`.execute(db);
  for (const { uid, name } of rows) {
    const shown = visiblePart(name) ? name : `Member ${uid.slice(0, 4)}`;
    await sql`update users set "displayName" = ${shown}, "searchName" = ${toSearchName(shown)}
      where uid = ${uid}`.execute(db);
  }
}

/** As rate-limiter-flexible and Socket.IO's adapter want them. Neither needs to survive a crash. */
async function createSharedTables(db: AnyDatabase): Promise<void> {
  await sql`create unlogged table rate_limits (
    key varchar(255) primary key, points integer not null default 0, expire bigint)`.execute(db);
  await sql`create unlogged table socket_io_attachments (
    id bigserial unique, created_at timestamptz default now(), payload bytea)`.execute(db);
}

export async function up(db: AnyDatabase): Promise<void> {
  const { schema } = db;
  // Ordered by code point, as SQLite orders all text.
  const plainText = isPostgres(db) ? sql`text collate "C"` : sql`text`;
  await run(
    schema
      .alterTable('users')
      .addColumn('searchName', plainText, (column) => column.notNull().defaultTo('')),
    schema.createIndex('users_by_name').on('users').columns(['searchName', 'uid']),
    // Sessions from before count as used now, so the upgrade signs nobody out.
    schema
      .alterTable('sessions')
      .addColumn('lastUsedAt', 'text', (column) => column.notNull().defaultTo(timestamp())),
    schema
      .alterTable('posts')
      .addColumn('hidingSeen', 'integer', (column) => column.notNull().defaultTo(0)),

    createPagedTable(db, 'suspensions')
      .addColumn('uid', 'text', (column) => ofUser(column).unique())
      .addColumn('createdAt', 'text', required),

    createPagedTable(db, 'blocks')
      .addColumn('uid', 'text', ofUser)
      .addColumn('otherUid', 'text', ofUser)
      .addColumn('isBlocker', 'integer', required)
      .addUniqueConstraint('blocks_once', ['uid', 'otherUid', 'isBlocker'])
      .addCheckConstraint('blocks_another', sql`uid <> "otherUid"`),
    schema.createIndex('blocks_by_other').on('blocks').column('otherUid'),

    schema
      .createTable('deletedComments')
      .addColumn('id', 'text', primary)
      .addColumn('authorUid', 'text', ofUser),
    schema.createIndex('deletedComments_by_author').on('deletedComments').column('authorUid'),

    schema
      .createTable('policies')
      .addColumn('name', 'text', primary)
      .addColumn('text', 'text', required),
  );
  await fillSearchNames(db);
  await rebuild(db, 'follows', ['followerUid', 'followeeUid', 'createdAt'], () =>
    createFollows(db),
  );
  await rebuild(
    db,
    'reports',
    ['id', 'postId', 'reporterUid', 'reason', 'state', 'createdAt'],
    () => createReports(db, 'reports', 'postId', ofPost),
  );
  await createReports(db, 'commentReports', 'commentId', (column) =>
    column.notNull().references('comments.id').onDelete('cascade'),
  );
  if (isPostgres(db)) await createSharedTables(db);
}
