// Members' reports. Each function runs inside one transaction.
import { randomUUID } from 'node:crypto';
import type { Subject } from '@core/apiErrors';
import {
  LIMITS,
  type CommentReport,
  type Post,
  type Report,
  type ReportReason,
} from '@core/community';
import { ApiError } from '../../ApiError';
import { timestamp, type Database } from '../../database/tables';
import { readShownComment } from '../comments';
import { secondsUntilAllowed, secondsUntilDayAfter } from '../dailyLimit';
import { holdShownPost } from '../posts';

const TABLES = { post: 'reports', comment: 'commentReports' } as const;

/** So that a few new accounts cannot empty the feed, or fill the queue. */
async function checkAllowance(db: Database, uid: string, subject: Subject): Promise<void> {
  const { createdAt } = await db
    .selectFrom('users')
    .select('createdAt')
    .where('uid', '=', uid)
    .executeTakeFirstOrThrow();
  const newForSeconds = secondsUntilDayAfter(createdAt);
  const max = newForSeconds ? LIMITS.reportsOnFirstDay : LIMITS.reportsPerDay;
  const wait = await secondsUntilAllowed(db, TABLES[subject], uid, max);
  if (!wait) return;
  const code = newForSeconds ? 'newcomer_report_limit' : 'daily_report_limit';
  throw new ApiError(code, { max, subject, retryAfterSeconds: newForSeconds || wait });
}

/** The fields of a report that the member may file. */
async function draftReport(
  db: Database,
  reporterUid: string,
  subject: Subject,
  subjectId: string,
  reason: ReportReason,
) {
  const earlier = await db
    .selectFrom(TABLES[subject])
    .select('id')
    .where(`${subject}Id`, '=', subjectId)
    .where('reporterUid', '=', reporterUid)
    .executeTakeFirst();
  if (earlier) throw new ApiError('already_reported', { subject });
  await checkAllowance(db, reporterUid, subject);
  return { id: randomUUID(), reporterUid, reason, state: 'open', createdAt: timestamp() } as const;
}

export async function hasEnoughReports(db: Database, postId: string): Promise<boolean> {
  const open = await db
    .selectFrom('reports')
    .select('id')
    .where((where) => where.and({ postId, state: 'open' }))
    .execute();
  return open.length >= LIMITS.reportsToHide;
}

export async function setPostState(db: Database, post: Post, state: 'hidden' | 'published') {
  await db.updateTable('posts').set({ state, hidingSeen: 0 }).where('id', '=', post.id).execute();
  return { ...post, state };
}

export type ModeratedPost = Awaited<ReturnType<typeof setPostState>>;

/** `hidden` is the post, if this report hides it. */
export async function reportPost(db: Database, uid: string, postId: string, reason: ReportReason) {
  const post = await holdShownPost(db, postId, uid);
  if (post.authorUid === uid) throw new ApiError('own_post');
  const report: Report = { ...(await draftReport(db, uid, 'post', postId, reason)), postId };
  await db.insertInto('reports').values(report).execute();
  const hides = await hasEnoughReports(db, postId);
  return { report, hidden: hides ? await setPostState(db, post, 'hidden') : undefined };
}

export async function reportComment(
  db: Database,
  uid: string,
  postId: string,
  commentId: string,
  reason: ReportReason,
) {
  await holdShownPost(db, postId, uid);
  const comment = await readShownComment(db, postId, commentId, uid);
  if (comment.authorUid === uid) throw new ApiError('own_comment');
  const report: CommentReport = {
    ...(await draftReport(db, uid, 'comment', commentId, reason)),
    commentId,
  };
  await db.insertInto('commentReports').values(report).execute();
  return report;
}
