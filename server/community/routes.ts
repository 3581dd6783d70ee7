import type { FastifyInstance } from 'fastify';
import {
  feedQuerySchema,
  newCommentSchema,
  newPostSchema,
  newReportSchema,
  postIdSchema,
} from '@core/communitySchemas';
import { readAccount, readProfile } from '../accounts/profiles';
import { addComment, deleteComment, readComments } from './comments';
import { DO_AND_UNDO, type ById, type Community } from './context';
import { noSuchPost, readFeed, readShownPost } from './feed';
import { markHiddenPostsSeen, readHiddenPosts } from './moderation/hiddenPosts';
import { reportComment, reportPost } from './moderation/reports';
import { cursorOf, parseInput } from './parseInput';
import { deletePost, publishPost, setLiked, withdrawPost } from './posts';

export function addPostRoutes(app: FastifyInstance, community: Community): void {
  const { db, live, isReciter, write, erase } = community;

  app.get('/feed', ({ query, session }) => {
    const { tab, cursor } = parseInput(feedQuerySchema, query);
    return readFeed(db, session.uid, tab, cursor);
  });

  app.get<ById>('/users/:id/posts', async ({ params, query, session }) => {
    const { uid } = await readProfile(db, params.id, session.uid);
    return readFeed(db, session.uid, { authorUid: uid }, cursorOf(query));
  });

  app.post('/posts', async (request, reply) => {
    const content = parseInput(newPostSchema, request.body);
    const isKnown = content.reciterId === null || (await isReciter(content.reciterId));
    const { post, isNew } = await write(request, (db, uid) =>
      publishPost(db, uid, content, isKnown),
    );
    if (isNew) await live.postPublished(post.id);
    return reply.code(isNew ? 201 : 200).send(post);
  });

  app.get<ById>('/posts/:id', ({ params, session }) => readShownPost(db, params.id, session.uid));

  app.delete<ById>('/posts/:id', async (request, reply) => {
    const postId = request.params.id;
    await erase(request, (db, uid) => deletePost(db, uid, postId));
    await live.postRemoved(postId, request.session.uid);
    return reply.code(204).send();
  });

  app.post<ById>('/posts/:id/withdraw', async (request, reply) => {
    const postId = postIdSchema.safeParse(request.params.id).data;
    if (!postId) throw noSuchPost();
    const hadArrived = await erase(request, (db, uid) => withdrawPost(db, uid, postId));
    if (hadArrived) await live.postRemoved(postId, request.session.uid);
    return reply.code(204).send();
  });

  app.route<ById>({
    method: DO_AND_UNDO,
    url: '/posts/:id/like',
    async handler(request) {
      const liked = request.method === 'POST';
      const { post, changed } = await write(request, (db, uid) =>
        setLiked(db, uid, request.params.id, liked),
      );
      if (changed) live.likesChanged(post.id);
      return post;
    },
  });

  app.post<ById>('/posts/:id/report', async (request, reply) => {
    const { reason } = parseInput(newReportSchema, request.body);
    const { report, hidden } = await write(request, (db, uid) =>
      reportPost(db, uid, request.params.id, reason),
    );
    if (hidden) await live.postModerated(hidden);
    return reply.code(201).send(report);
  });

  app.get('/me/hidden-posts', ({ query, session }) =>
    readHiddenPosts(db, session.uid, cursorOf(query)),
  );

  app.post('/me/hidden-posts/seen', (request) =>
    write(request, async (db, uid) => {
      await markHiddenPostsSeen(db, uid);
      return readAccount(db, uid);
    }),
  );
}

interface ByComment {
  Params: { id: string; commentId: string };
}

export function addCommentRoutes(app: FastifyInstance, community: Community): void {
  const { db, live, limits, write, erase } = community;

  app.get<ById>('/posts/:id/comments', ({ params, query, session }) =>
    readComments(db, session.uid, params.id, cursorOf(query)),
  );

  app.post<ById>('/posts/:id/comments', async (request, reply) => {
    const sent = parseInput(newCommentSchema, request.body);
    await limits.spend('comments', request.session.uid);
    const { comment, commentCount, isNew } = await write(request, (db, uid) =>
      addComment(db, uid, request.params.id, sent),
    );
    if (isNew) await live.commentAdded(comment);
    return reply.code(isNew ? 201 : 200).send({ ...comment, commentCount });
  });

  app.delete<ByComment>('/posts/:id/comments/:commentId', async (request, reply) => {
    const { id, commentId } = request.params;
    await live.commentDeleted(
      await erase(request, (db) => deleteComment(db, request.session, id, commentId)),
    );
    return reply.code(204).send();
  });

  app.post<ByComment>('/posts/:id/comments/:commentId/report', async (request, reply) => {
    const { reason } = parseInput(newReportSchema, request.body);
    const { id, commentId } = request.params;
    const report = await write(request, (db, uid) => reportComment(db, uid, id, commentId, reason));
    return reply.code(201).send(report);
  });
}
