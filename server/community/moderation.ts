// Reports, and what moderators do about them.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { LIMITS, type ModerationPage, type Report, type ReportReason } from '@core/community';
import { ApiError } from '../ApiError';
import { timestamp, type Database } from '../database/tables';
import { noSuchPost, readPost, readPublishedPost } from './feed';
import { ROWS_TO_READ, toPage } from './paging';

/** Added to the position of a post with open reports, so that one cursor pages those first. */
const AWAITING_REVIEW = 1e12;

const readReports = (db: Database, postId: string) =>
  db.selectFrom('reports').selectAll().where('postId', '=', postId).orderBy('createdAt').execute();

export async function reportPost(
  db: Database,
  reporterUid: string,
  postId: string,
  reason: ReportReason,
) {
  if ((await readPublishedPost(db, postId, reporterUid)).authorUid === reporterUid) {
    throw new ApiError(403, 'own_post', 'You cannot report your own post, but you can delete it');
  }
  const earlier = await readReports(db, postId);
  if (earlier.some((report) => report.reporterUid === reporterUid)) {
    throw new ApiError(409, 'already_reported', 'You have already reported this post');
  }
  const id = randomUUID();
  const report: Report = { id, postId, reporterUid, reason, state: 'open', createdAt: timestamp() };
  await db.insertInto('reports').values(report).execute();

  const open = [...earlier, report].filter(({ state }) => state === 'open');
  const hidesPost = open.length >= LIMITS.reportsToHide;
  if (hidesPost) {
    await db.updateTable('posts').set({ state: 'hidden' }).where('id', '=', postId).execute();
  }
  return { report, hidesPost };
}

/** Hide and Restore both resolve the open reports. */
export async function rulePost(
  db: Database,
  moderatorUid: string,
  id: string,
  state: 'hidden' | 'published',
) {
  const post = await readPost(db, id, moderatorUid);
  if (post.state === 'deleted') throw noSuchPost();
  await db.updateTable('posts').set({ state }).where('id', '=', id).execute();
  await db.updateTable('reports').set({ state: 'resolved' }).where('postId', '=', id).execute();
  return { post: { ...post, state }, changed: post.state !== state };
}

/** Posts with open reports, then the other hidden ones; newest first within each. */
export async function readQueue(
  db: Database,
  moderatorUid: string,
  cursor: number,
): Promise<ModerationPage> {
  // Literals, so that the partial indexes apply.
  const reported = db
    .selectFrom('reports')
    .select('postId as id')
    .where('state', '=', sql.lit('open'));
  const hidden = db.selectFrom('posts').select('id').where('state', '=', sql.lit('hidden'));
  const queue = db
    .selectFrom('posts')
    .select((row) => {
      const lift = row.case().when('id', 'in', reported).then(AWAITING_REVIEW).else(0).end();
      return ['id', row('position', '+', lift).as('position')];
    })
    .where('id', 'in', reported.union(hidden));
  const { rows, nextCursor } = toPage(
    await db
      .selectFrom(queue.as('queue'))
      .selectAll()
      .where('position', '<', cursor)
      .orderBy('position', 'desc')
      .limit(ROWS_TO_READ)
      .execute(),
  );
  const items = [];
  for (const { id } of rows) {
    items.push({ post: await readPost(db, id, moderatorUid), reports: await readReports(db, id) });
  }
  return { items, nextCursor };
}
