// What moderators do about reports. Each function runs inside one transaction.
import { readRole } from '../../accounts/profiles';
import type { Database } from '../../database/tables';
import { lock } from '../../database/transactions';
import { noSuchComment } from '../comments';
import { noSuchPost, readPost } from '../feed';
import { hasEnoughReports, setPostState, type ModeratedPost } from './reports';

const RESOLVED = { state: 'resolved' } as const;

/** Hide and Restore both resolve the open reports. */
export async function rulePost(
  db: Database,
  moderatorUid: string,
  id: string,
  state: ModeratedPost['state'],
) {
  await lock(db, 'post', id);
  const post = await readPost(db, id, moderatorUid);
  if (post.state === 'deleted') throw noSuchPost();
  await db.updateTable('reports').set(RESOLVED).where('postId', '=', id).execute();
  if (post.state === state) return { post: { ...post, state }, changed: false };
  return { post: await setPostState(db, post, state), changed: true };
}

export async function keepComment(db: Database, id: string): Promise<void> {
  await db
    .selectFrom('comments')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(noSuchComment);
  await db.updateTable('commentReports').set(RESOLVED).where('commentId', '=', id).execute();
}

/**
 * Resolves all of a member's open reports, and restores the posts that were hidden only with their
 * help. A post that a moderator hid has no open reports, so it stays hidden.
 */
export async function undoReports(db: Database, moderatorUid: string, reporterUid: string) {
  await readRole(db, reporterUid);
  const theirs = { reporterUid, state: 'open' } as const;
  const reports = await db
    .selectFrom('reports')
    .select(['id', 'postId'])
    .where((where) => where.and(theirs))
    .orderBy('postId')
    .execute();
  const restored: ModeratedPost[] = [];
  let undone = 0;
  for (const { id, postId } of reports) {
    await lock(db, 'post', postId);
    const { numUpdatedRows } = await db
      .updateTable('reports')
      .set(RESOLVED)
      .where((where) => where.and({ id, ...theirs }))
      .executeTakeFirstOrThrow();
    // Another moderator has ruled on it meanwhile.
    if (!numUpdatedRows) continue;
    undone++;
    const post = await readPost(db, postId, moderatorUid);
    if (post.state === 'hidden' && !(await hasEnoughReports(db, postId))) {
      restored.push(await setPostState(db, post, 'published'));
    }
  }
  const ofComments = await db
    .updateTable('commentReports')
    .set(RESOLVED)
    .where((where) => where.and(theirs))
    .executeTakeFirstOrThrow();
  return { undone: undone + Number(ofComments.numUpdatedRows), restored };
}
