// The moderators' queues. Blocks and suspensions hide nothing here.
import { sql } from 'kysely';
import type { CommentModerationPage, ModerationPage } from '@core/community';
import { readPage } from '../../database/paging';
import type { Database } from '../../database/tables';
import { selectComments, toComment } from '../comments';
import { selectPosts, toPost } from '../feed';

/** Added to the position of a post with open reports, so that one cursor pages those first. */
const AWAITING_REVIEW = 1e12;

// Literals, so that the partial indexes apply.
const OPEN = sql.lit('open' as const);
const HIDDEN = sql.lit('hidden' as const);

/** What a page's items need beside the post or comment: their reports, and who filed them. */
async function readCases<Filed extends { reporterUid: string | null }>(
  db: Database,
  authorUids: string[],
  filed: Filed[],
) {
  const uids = [
    ...new Set([...authorUids, ...filed.flatMap(({ reporterUid }) => reporterUid ?? [])]),
  ];
  const members = await db
    .selectFrom('users')
    .leftJoin('avatars', 'avatars.uid', 'users.uid')
    .leftJoin('suspensions', 'suspensions.uid', 'users.uid')
    .select([
      'users.uid',
      'displayName',
      'key as avatarKey',
      'suspensions.createdAt as suspendedAt',
    ])
    .where('users.uid', 'in', uids)
    .execute();
  const named = new Map(members.map(({ suspendedAt, ...author }) => [author.uid, author]));
  return (authorUid: string, isAbout: (report: Filed) => boolean) => ({
    reports: filed
      .filter(isAbout)
      .map((report) => ({ ...report, reporter: named.get(report.reporterUid ?? '') ?? null })),
    authorSuspended: members.some(({ uid, suspendedAt }) => uid === authorUid && suspendedAt),
  });
}

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);
const authorsOf = (rows: { authorUid: string }[]) => rows.map(({ authorUid }) => authorUid);

/** Posts with open reports, then the other hidden ones; newest first within each. */
export async function readPostQueue(
  db: Database,
  moderatorUid: string,
  cursor: number,
): Promise<ModerationPage> {
  const reported = db.selectFrom('reports').select('postId as id').where('state', '=', OPEN);
  const hidden = db.selectFrom('posts').select('id').where('state', '=', HIDDEN);
  const queue = db
    .selectFrom('posts')
    .select((row) => {
      const lift = row.case().when('id', 'in', reported).then(AWAITING_REVIEW).else(0).end();
      return ['id', row('position', '+', lift).as('rank')];
    })
    .where('id', 'in', reported.union(hidden));
  const query = selectPosts(db, moderatorUid).innerJoin(queue.as('queue'), 'queue.id', 'posts.id');
  const { rows, nextCursor } = await readPage(query, 'queue.rank', cursor);
  if (rows.length === 0) return { items: [], nextCursor };
  const filed = await db
    .selectFrom('reports')
    .selectAll()
    .where('postId', 'in', idsOf(rows))
    .orderBy('createdAt')
    .execute();
  const caseOf = await readCases(db, authorsOf(rows), filed);
  const items = rows.map((row) => ({
    post: toPost(row),
    ...caseOf(row.authorUid, ({ postId }) => postId === row.id),
  }));
  return { items, nextCursor };
}

/** Comments with open reports, newest first. */
export async function readCommentQueue(
  db: Database,
  cursor: number,
): Promise<CommentModerationPage> {
  const reported = db.selectFrom('commentReports').select('commentId').where('state', '=', OPEN);
  const query = selectComments(db).where('id', 'in', reported);
  const { rows, nextCursor } = await readPage(query, 'comments.position', cursor);
  if (rows.length === 0) return { items: [], nextCursor };
  const filed = await db
    .selectFrom('commentReports')
    .selectAll()
    .where('commentId', 'in', idsOf(rows))
    .orderBy('createdAt')
    .execute();
  const caseOf = await readCases(db, authorsOf(rows), filed);
  const items = rows.map((row) => ({
    comment: toComment(row),
    ...caseOf(row.authorUid, ({ commentId }) => commentId === row.id),
  }));
  return { items, nextCursor };
}
