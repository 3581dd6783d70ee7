// What authors are told of their hidden posts: why, and never by whom.
import type { HiddenPostPage } from '@core/community';
import { readPage } from '../../database/paging';
import type { Database } from '../../database/tables';
import { selectPosts, toPost } from '../feed';

export async function readHiddenPosts(
  db: Database,
  authorUid: string,
  cursor: number,
): Promise<HiddenPostPage> {
  const query = selectPosts(db, authorUid).where((where) =>
    where.and({ authorUid, state: 'hidden' }),
  );
  const { rows, nextCursor } = await readPage(query, 'posts.position', cursor);
  const items = [];
  for (const row of rows) {
    const reports = await db
      .selectFrom('reports')
      .select(['reason', 'state'])
      .where('postId', '=', row.id)
      .orderBy('reason')
      .execute();
    items.push({
      post: toPost(row),
      reviewed: reports.every(({ state }) => state === 'resolved'),
      reasons: [...new Set(reports.map(({ reason }) => reason))],
      seen: row.hidingSeen === 1,
    });
  }
  return { items, nextCursor };
}

export const markHiddenPostsSeen = (db: Database, authorUid: string) =>
  db
    .updateTable('posts')
    .set({ hidingSeen: 1 })
    .where((where) => where.and({ authorUid, state: 'hidden' }))
    .execute();
