// Accounts and the community as one Fastify plugin. Its hooks and limits reach no other route.
import type { FastifyInstance } from 'fastify';
import { NOT_TEXT } from '@core/typedText';
import { addMemberRoutes } from '../accounts/memberRoutes';
import { addAccountRoutes, addOpenRoutes } from '../accounts/routes';
import { bearerToken, forgetIdleSessions, resumeSession, writeAs } from '../accounts/sessions';
import { ApiError } from '../ApiError';
import type { DatabaseSettings } from '../database/openDatabase';
import { openForServing } from '../database/openForServing';
import { emptyLog } from '../database/sqlite';
import { publishedCatalog } from '../media/catalog';
import { MediaStore } from '../media/MediaStore';
import { atBest, repeat } from './sideWork';
import type { Community } from './context';
import { createAnnouncements } from './live/announcements';
import { openFeedRoom } from './live/feedRoom';
import { moderationRoutes } from './moderation/routes';
import { readPolicies } from './policies';
import { createRateLimits } from './rateLimits';
import { addCommentRoutes, addPostRoutes } from './routes';

const BODY_LIMIT_BYTES = 16 * 1024;
const MINUTE_MS = 60_000;

/** Listed is enough: a post can be written before the operator imports the recording. */
async function isReciter(dataDir: string, id: string): Promise<boolean> {
  const { reciters } = publishedCatalog(await new MediaStore(dataDir).readHoldings(), []);
  return reciters.some((reciter) => reciter.id === id);
}

async function signedInRoutes(app: FastifyInstance, community: Community) {
  app.decorateRequest('session');
  app.addHook('onRequest', async (request) => {
    const session = await resumeSession(community.db, bearerToken(request.headers.authorization));
    request.session = session;
    await community.limits.spend('requests', session.uid);
    if (session.suspended && !request.routeOptions.config.evenIfSuspended) {
      throw new ApiError('account_suspended');
    }
  });
  await addAccountRoutes(app, community);
  addMemberRoutes(app, community);
  addPostRoutes(app, community);
  addCommentRoutes(app, community);
  await app.register(moderationRoutes, community);
}

export async function communityPlugin(app: FastifyInstance, settings: DatabaseSettings) {
  const serving = await openForServing(settings);
  const { db } = serving;
  app.addHook('onClose', () => db.destroy());
  repeat(app, 60 * MINUTE_MS, () => forgetIdleSessions(db));
  // For what was erased while a backup was reading.
  repeat(app, MINUTE_MS, () => emptyLog(db));

  app.addHook('onRoute', (route) => void (route.bodyLimit = BODY_LIMIT_BYTES));
  app.addHook('onRequest', async ({ headers, params }, reply) => {
    reply.header('cache-control', 'no-store');
    // Many clients name a content type on every request, also those that have no body.
    const hasBody = headers['transfer-encoding'] || Number(headers['content-length']) > 0;
    if (!hasBody) delete headers['content-type'];
    // No id has one, and PostgreSQL refuses even to compare a NUL.
    if (NOT_TEXT.test(Object.values(params as object).join())) throw new ApiError('not_found');
  });

  const write: Community['write'] = ({ session }, change) =>
    writeAs(db, session, (within) => change(within, session.uid));
  const community: Community = {
    db,
    live: createAnnouncements(app, db, openFeedRoom(app, serving)),
    limits: createRateLimits(serving),
    isReciter: (id) => isReciter(settings.dataDir, id),
    write,
    async erase(request, change) {
      const result = await write(request, change);
      await atBest(app, () => emptyLog(db));
      return result;
    },
  };
  addOpenRoutes(app, community);
  app.get('/policies', () => readPolicies(db));
  await app.register(signedInRoutes, community);
}
