import type { FastifyInstance } from 'fastify';
import type { UndoneReports } from '@core/community';
import { readSuspended } from '../../accounts/memberLists';
import { setSuspended } from '../../accounts/relations';
import { ApiError } from '../../ApiError';
import { DO_AND_UNDO, type ById, type Community } from '../context';
import { cursorOf } from '../parseInput';
import { readCommentQueue, readPostQueue } from './queue';
import { keepComment, rulePost, undoReports } from './rulings';

export async function moderationRoutes(app: FastifyInstance, { db, live, write }: Community) {
  app.addHook('onRequest', async ({ session }) => {
    if (session.role !== 'moderator') throw new ApiError('moderators_only');
  });

  app.get('/moderation/reports', ({ query, session }) =>
    readPostQueue(db, session.uid, cursorOf(query)),
  );

  for (const [action, state] of [
    ['hide', 'hidden'],
    ['restore', 'published'],
  ] as const) {
    app.post<ById>(`/moderation/posts/:id/${action}`, async (request) => {
      const { post, changed } = await write(request, (db, uid) =>
        rulePost(db, uid, request.params.id, state),
      );
      if (changed) await live.postModerated(post);
      return post;
    });
  }

  app.get('/moderation/comments', ({ query }) => readCommentQueue(db, cursorOf(query)));

  app.post<ById>('/moderation/comments/:id/keep', async (request, reply) => {
    await write(request, (db) => keepComment(db, request.params.id));
    return reply.code(204).send();
  });

  app.post<ById>('/moderation/users/:id/undo-reports', async (request): Promise<UndoneReports> => {
    const { undone, restored } = await write(request, (db, uid) =>
      undoReports(db, uid, request.params.id),
    );
    for (const post of restored) await live.postModerated(post);
    return { undone, restoredPostIds: restored.map(({ id }) => id) };
  });

  app.get('/moderation/suspensions', ({ query, session }) =>
    readSuspended(db, session.uid, cursorOf(query)),
  );

  app.route<ById>({
    method: DO_AND_UNDO,
    url: '/moderation/users/:id/suspend',
    async handler(request, reply) {
      const suspends = request.method === 'POST';
      if (await write(request, (db) => setSuspended(db, request.params.id, suspends))) {
        await live.suspensionChanged(request.params.id, suspends);
      }
      return reply.code(204).send();
    },
  });
}
