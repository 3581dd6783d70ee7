// Likes are many, and each would go to every member, so their counts are gathered and sent together.
import type { FastifyInstance } from 'fastify';
import { readPartedFrom } from '../../accounts/visibility';
import type { Database } from '../../database/tables';
import { ANYONE, selectPosts } from '../feed';
import { atBest } from '../sideWork';
import { FEED, type FeedRoom } from './feedRoom';

const GATHER_MS = 500;

export function gatherLikes(app: FastifyInstance, db: Database, io: FeedRoom) {
  const changed = new Set<string>();
  let timer: NodeJS.Timeout | undefined;
  app.addHook('onClose', async () => clearTimeout(timer));

  async function send() {
    const ids = [...changed];
    changed.clear();
    const rows = await selectPosts(db, ANYONE)
      .where('posts.id', 'in', ids)
      .where('state', '=', 'published')
      .execute();
    const forAll = [];
    for (const { id: postId, likeCount, authorUid } of rows) {
      const parted = await readPartedFrom(db, authorUid);
      if (parted.length === 0) forAll.push({ postId, likeCount });
      else
        io.to(FEED)
          .except(parted)
          .emit('post:likes', { posts: [{ postId, likeCount }] });
    }
    if (forAll.length > 0) io.to(FEED).emit('post:likes', { posts: forAll });
  }

  return (postId: string) => {
    if (changed.size === 0) timer = setTimeout(() => atBest(app, send), GATHER_MS);
    changed.add(postId);
  };
}
