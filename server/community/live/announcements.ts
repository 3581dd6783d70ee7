// Who is told of each change. Nothing of a member's reaches those whom a block parts from them.
import type { FastifyInstance } from 'fastify';
import type { Comment, CommunityEvents } from '@core/community';
import type { Session } from '../../accounts/sessions';
import { readPartedFrom } from '../../accounts/visibility';
import type { Database } from '../../database/tables';
import { ANYONE, readFeed } from '../feed';
import type { ModeratedPost } from '../moderation/reports';
import { atBest } from '../sideWork';
import { readAudiences } from './audiences';
import { FEED, type FeedRoom } from './feedRoom';
import { gatherLikes } from './likes';

export function createAnnouncements(app: FastifyInstance, db: Database, io: FeedRoom) {
  /** The change is already stored, so its request succeeds whether or not this does. */
  const afterwards =
    <Args extends unknown[]>(announce: (...args: Args) => Promise<void>) =>
    (...args: Args) =>
      atBest(app, () => announce(...args));

  const toThoseWhoSee = async (uid: string) => io.to(FEED).except(await readPartedFrom(db, uid));

  async function postPublished(postId: string) {
    const audiences = await readAudiences(db, io, postId, { byFollowing: true });
    for (const { sockets, post } of audiences) sockets.emit('post:new', post);
  }

  async function postRemoved(postId: string, authorUid: string) {
    (await toThoseWhoSee(authorUid)).emit('post:hidden', { postId });
  }

  const readCommentAudiences = ({ postId, authorUid }: Comment) =>
    readAudiences(db, io, postId, { commenterUid: authorUid });

  return {
    postPublished: afterwards(postPublished),
    postRemoved: afterwards(postRemoved),
    likesChanged: gatherLikes(app, db, io),

    postModerated: afterwards(async ({ id: postId, authorUid, state }: ModeratedPost) => {
      await (state === 'hidden' ? postRemoved(postId, authorUid) : postPublished(postId));
      io.to(authorUid).emit('post:moderated', { postId, state });
    }),

    commentAdded: afterwards(async (comment: Comment) => {
      for (const { sockets, post } of await readCommentAudiences(comment)) {
        sockets.emit('comment:new', { ...comment, commentCount: post.commentCount });
      }
    }),

    commentDeleted: afterwards(async (comment: Comment) => {
      const { postId, id: commentId } = comment;
      for (const { sockets, post } of await readCommentAudiences(comment)) {
        sockets.emit('comment:deleted', { postId, commentId, commentCount: post.commentCount });
      }
    }),

    followChanged(event: Parameters<CommunityEvents['follow:changed']>[0]) {
      io.to([event.followerUid, event.followeeUid]).emit('follow:changed', event);
    },

    blockChanged(uid: string, otherUid: string, areParted: boolean) {
      const event = areParted ? 'member:hidden' : 'member:shown';
      io.to(uid).emit(event, { uid: otherUid });
      io.to(otherUid).emit(event, { uid });
    },

    suspensionChanged: afterwards(async (uid: string, isSuspended: boolean) => {
      if (isSuspended) io.in(uid).disconnectSockets(true);
      (await toThoseWhoSee(uid)).emit(isSuspended ? 'member:hidden' : 'member:shown', { uid });
    }),

    /** Reads what goes with an account, and answers the way to announce that it has gone. */
    async prepareDeparture(uid: string) {
      const sockets = await toThoseWhoSee(uid);
      const { posts } = await readFeed(db, ANYONE, { authorUid: uid }, Number.MAX_SAFE_INTEGER);
      return () => {
        io.in(uid).disconnectSockets(true);
        for (const { id } of posts) sockets.emit('post:hidden', { postId: id });
        sockets.emit('member:hidden', { uid });
      };
    },

    dropSession: ({ tokenHash }: Session) => io.in(tokenHash).disconnectSockets(true),
    dropOtherSessions: ({ uid, tokenHash }: Session) =>
      io.in(uid).except(tokenHash).disconnectSockets(true),
  };
}

export type Live = ReturnType<typeof createAnnouncements>;
