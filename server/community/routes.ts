import type { FastifyInstance } from 'fastify';
import {
  feedQuerySchema,
  newCommentSchema,
  newPostSchema,
  newReportSchema,
  pageQuerySchema,
} from '@core/communitySchemas';
import { readProfile } from '../accounts/profiles';
import { ApiError } from '../ApiError';
import { addComment, deleteComment, readComments } from './comments';
import type { ById, Community } from './context';
import { readFeed, readPublishedPost } from './feed';
import { readQueue, reportPost, rulePost } from './moderation';
import { parseInput } from './parseInput';
import { deletePost, publishPost, setLiked } from './posts';

export function addPostRoutes(app: FastifyInstance, community: Community): void {
  const { db, room, limits, isReciter, write } = community;

  app.get('/feed', ({ query, session }) => {
    const { tab, cursor } = parseInput(feedQuerySchema, query);
    return readFeed(db, session.uid, tab, cursor);
  });

  app.get<ById>('/users/:id/posts', async ({ params, query, session }) => {
    const { cursor } = parseInput(pageQuerySchema, query);
    const { uid } = await readProfile(db, params.id, session.uid);
    return readFeed(db, session.uid, { authorUid: uid }, cursor);
  });

  app.post('/posts', async (request, reply) => {
    const content = parseInput(newPostSchema, request.body);
    if (content.reciterId !== null && !(await isReciter(content.reciterId))) {
      throw new ApiError(400, 'no_such_reciter', 'This server does not list that reciter');
    }
    const { post, isNew } = await write(request, (db, uid) => publishPost(db, uid, content));
    if (isNew) await room.announcePost(post);
    return reply.code(isNew ? 201 : 200).send(post);
  });

  app.get<ById>('/posts/:id', ({ params, session }) =>
    readPublishedPost(db, params.id, session.uid),
  );

  app.delete<ById>('/posts/:id', async (request, reply) => {
    const postId = request.params.id;
    await write(request, (db, uid) => deletePost(db, uid, postId));
    room.emit('post:hidden', { postId });
    return reply.code(204).send();
  });

  app.route<ById>({
    method: ['POST', 'DELETE'],
    url: '/posts/:id/like',
    handler: (request) =>
      write(request, (db, uid) => setLiked(db, uid, request.params.id, request.method === 'POST')),
  });

  app.get<ById>('/posts/:id/comments', ({ params, query, session }) =>
    readComments(db, session.uid, params.id, parseInput(pageQuerySchema, query).cursor),
  );

  app.post<ById>('/posts/:id/comments', async (request, reply) => {
    const { body } = parseInput(newCommentSchema, request.body);
    await limits.comments.spend(request, reply);
    const comment = await write(request, (db, uid) => addComment(db, uid, request.params.id, body));
    room.emit('comment:new', comment);
    return reply.code(201).send(comment);
  });

  app.delete<{ Params: { id: string; commentId: string } }>(
    '/posts/:id/comments/:commentId',
    async (request, reply) => {
      const { id, commentId } = request.params;
      await write(request, (db, uid) => deleteComment(db, uid, id, commentId));
      return reply.code(204).send();
    },
  );

  app.post<ById>('/posts/:id/report', async (request, reply) => {
    const { reason } = parseInput(newReportSchema, request.body);
    const postId = request.params.id;
    const { report, hidesPost } = await write(request, (db, uid) =>
      reportPost(db, uid, postId, reason),
    );
    if (hidesPost) room.emit('post:hidden', { postId });
    return reply.code(201).send(report);
  });
}

export async function moderationRoutes(app: FastifyInstance, { db, room, write }: Community) {
  app.addHook('onRequest', async ({ session }) => {
    if (session.role === 'moderator') return;
    throw new ApiError(403, 'moderators_only', 'Only moderators can review reports');
  });

  app.get('/moderation/reports', ({ query, session }) => {
    const { cursor } = parseInput(pageQuerySchema, query);
    return db.transaction().execute((snapshot) => readQueue(snapshot, session.uid, cursor));
  });

  for (const [action, state] of [
    ['hide', 'hidden'],
    ['restore', 'published'],
  ] as const) {
    app.post<ById>(`/moderation/posts/:id/${action}`, async (request) => {
      const postId = request.params.id;
      const { post, changed } = await write(request, (db, uid) => rulePost(db, uid, postId, state));
      if (changed && state === 'hidden') room.emit('post:hidden', { postId });
      if (changed && state === 'published') await room.announcePost(post);
      return post;
    });
  }
}
