// A released migration never changes, so it spells out its limits instead of importing them.
import { sql, type Kysely } from 'kysely';
import { createPagedTable, ofPost, ofUser, primary, required, unique } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  const statements = [
    schema
      .createTable('users')
      .addColumn('uid', 'text', primary)
      .addColumn('username', 'text', unique)
      .addColumn('passwordHash', 'text', required)
      .addColumn('displayName', 'text', required)
      .addColumn('bio', 'text', (column) => column.notNull().defaultTo(''))
      .addColumn('role', 'text', (column) => column.notNull().defaultTo('member'))
      .addColumn('createdAt', 'text', required)
      .addCheckConstraint('users_name', sql`length("displayName") between 2 and 40`)
      .addCheckConstraint('users_bio', sql`length(bio) <= 160`)
      .addCheckConstraint('users_role', sql`role in ('member', 'moderator')`),

    schema
      .createTable('sessions')
      .addColumn('tokenHash', 'text', primary)
      .addColumn('uid', 'text', ofUser)
      .addColumn('createdAt', 'text', required),
    schema.createIndex('sessions_by_user').on('sessions').column('uid'),

    schema
      .createTable('avatars')
      .addColumn('uid', 'text', (column) => ofUser(column).primaryKey())
      .addColumn('key', 'text', unique)
      .addColumn('jpeg', 'bytea', required),

    schema
      .createTable('follows')
      .addColumn('followerUid', 'text', ofUser)
      .addColumn('followeeUid', 'text', ofUser)
      .addColumn('createdAt', 'text', required)
      .addPrimaryKeyConstraint('follows_once', ['followerUid', 'followeeUid'])
      .addCheckConstraint('follows_another', sql`"followerUid" <> "followeeUid"`),
    schema.createIndex('follows_by_followee').on('follows').column('followeeUid'),

    createPagedTable(db, 'posts')
      .addColumn('id', 'text', unique)
      .addColumn('authorUid', 'text', ofUser)
      .addColumn('surah', 'integer')
      .addColumn('ayahFrom', 'integer')
      .addColumn('ayahTo', 'integer')
      .addColumn('reciterId', 'text')
      .addColumn('caption', 'text', required)
      .addColumn('state', 'text', required)
      .addColumn('createdAt', 'text', required)
      .addCheckConstraint('posts_caption', sql`length(caption) <= 500`)
      .addCheckConstraint('posts_range', sql`"ayahTo" - "ayahFrom" between 0 and 19`)
      .addCheckConstraint('posts_state', sql`state in ('published', 'hidden', 'deleted')`)
      .addCheckConstraint(
        'posts_content',
        sql`state = 'deleted' or caption <> ''
          or (surah + "ayahFrom" + "ayahTo" is not null and "reciterId" is not null)`,
      ),
    schema.createIndex('posts_by_author').on('posts').columns(['authorUid', 'state', 'position']),
    schema.createIndex('posts_by_day').on('posts').columns(['authorUid', 'createdAt']),
    schema
      .createIndex('posts_hidden')
      .on('posts')
      .column('id')
      .where(sql<boolean>`state = 'hidden'`),

    schema
      .createTable('likes')
      .addColumn('postId', 'text', ofPost)
      .addColumn('uid', 'text', ofUser)
      .addPrimaryKeyConstraint('likes_once', ['postId', 'uid']),
    schema.createIndex('likes_by_user').on('likes').column('uid'),

    createPagedTable(db, 'comments')
      .addColumn('id', 'text', unique)
      .addColumn('postId', 'text', ofPost)
      .addColumn('authorUid', 'text', ofUser)
      .addColumn('body', 'text', required)
      .addColumn('createdAt', 'text', required)
      .addCheckConstraint('comments_body', sql`length(body) between 1 and 300`),
    schema.createIndex('comments_by_post').on('comments').columns(['postId', 'position']),
    schema.createIndex('comments_by_author').on('comments').column('authorUid'),

    schema
      .createTable('reports')
      .addColumn('id', 'text', primary)
      .addColumn('postId', 'text', ofPost)
      .addColumn('reporterUid', 'text', ofUser)
      .addColumn('reason', 'text', required)
      .addColumn('state', 'text', required)
      .addColumn('createdAt', 'text', required)
      .addUniqueConstraint('reports_once', ['postId', 'reporterUid'])
      .addCheckConstraint('reports_state', sql`state in ('open', 'resolved')`)
      .addCheckConstraint(
        'reports_reason',
        sql`reason in ('spam', 'offensive', 'misquote', 'other')`,
      ),
    schema.createIndex('reports_by_reporter').on('reports').column('reporterUid'),
    schema
      .createIndex('reports_open')
      .on('reports')
      .column('postId')
      .where(sql<boolean>`state = 'open'`),
  ];
  for (const statement of statements) await statement.execute();
}
