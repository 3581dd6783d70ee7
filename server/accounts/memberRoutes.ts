// Other members: finding, following and blocking them.
import type { FastifyInstance } from 'fastify';
import { memberSearchSchema } from '@core/communitySchemas';
import { DO_AND_UNDO, type ById, type Community } from '../community/context';
import { cursorOf, parseInput } from '../community/parseInput';
import { readBlocked, readFollows, searchMembers } from './memberLists';
import { readProfile } from './profiles';
import { setBlocked, setFollowing } from './relations';

export function addMemberRoutes(app: FastifyInstance, { db, live, limits, write }: Community) {
  app.get('/users', async ({ query, session }) => {
    const search = parseInput(memberSearchSchema, query);
    await limits.spend('searches', session.uid);
    return searchMembers(db, session.uid, search);
  });

  app.get<ById>('/users/:id', ({ params, session }) => readProfile(db, params.id, session.uid));

  for (const list of ['followers', 'following'] as const) {
    app.get<ById>(`/users/:id/${list}`, async ({ params, query, session }) => {
      const { uid } = await readProfile(db, params.id, session.uid);
      return readFollows(db, session.uid, uid, list, cursorOf(query));
    });
  }

  app.route<ById>({
    method: DO_AND_UNDO,
    url: '/users/:id/follow',
    async handler(request) {
      const [followerUid, followeeUid] = [request.session.uid, request.params.id];
      const follows = request.method === 'POST';
      if (await write(request, (db) => setFollowing(db, followerUid, followeeUid, follows))) {
        live.followChanged({ followerUid, followeeUid, follows });
      }
      return readProfile(db, followeeUid, followerUid);
    },
  });

  app.get('/me/blocks', ({ query, session }) => readBlocked(db, session.uid, cursorOf(query)));

  app.route<ById>({
    method: DO_AND_UNDO,
    url: '/users/:id/block',
    async handler(request, reply) {
      const [uid, otherUid] = [request.session.uid, request.params.id];
      const blocks = request.method === 'POST';
      if (await write(request, (db) => setBlocked(db, uid, otherUid, blocks))) {
        live.blockChanged(uid, otherUid, blocks);
      }
      return reply.code(204).send();
    },
  });
}
