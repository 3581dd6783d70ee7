// Accounts and the community as one Fastify plugin. Its hooks and limits reach no other route.
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { addAccountRoutes, addOpenRoutes } from '../accounts/routes';
import { bearerToken, findSession, signedOut, writeAs } from '../accounts/sessions';
import { openDatabase } from '../database/openDatabase';
import { publishedCatalog } from '../media/catalog';
import { MediaStore } from '../media/MediaStore';
import type { Community } from './context';
import { openFeedRoom } from './feedRoom';
import { createRateLimits } from './rateLimits';
import { addPostRoutes, moderationRoutes } from './routes';

const BODY_LIMIT_BYTES = 16 * 1024;

/** Listed is enough: a post can be written before the operator imports the recording. */
async function isReciter(dataDir: string, id: string): Promise<boolean> {
  const { reciters } = publishedCatalog(await new MediaStore(dataDir).readHoldings(), []);
  return reciters.some((reciter) => reciter.id === id);
}

async function memberRoutes(app: FastifyInstance, community: Community) {
  app.decorateRequest('session');
  app.addHook('onRequest', async (request, reply) => {
    const session = await findSession(community.db, bearerToken(request.headers.authorization));
    if (!session) throw signedOut();
    request.session = session;
    await community.limits.requests.spend(request, reply);
  });
  await addAccountRoutes(app, community);
  addPostRoutes(app, community);
  await app.register(moderationRoutes, community);
}

export async function communityPlugin(app: FastifyInstance, { dataDir }: { dataDir: string }) {
  const db = await openDatabase(dataDir);
  app.addHook('onClose', () => db.destroy());
  await app.register(rateLimit, { global: false });

  app.addHook('onRoute', (route) => void (route.bodyLimit = BODY_LIMIT_BYTES));
  app.addHook('onRequest', async ({ headers }, reply) => {
    reply.header('cache-control', 'no-store');
    // Many clients name a content type on every request, also those that have no body.
    const hasBody = headers['transfer-encoding'] || Number(headers['content-length']) > 0;
    if (!hasBody) delete headers['content-type'];
  });

  const community: Community = {
    db,
    room: openFeedRoom(app, db),
    limits: createRateLimits(app),
    isReciter: (id) => isReciter(dataDir, id),
    write: ({ session }, change) => writeAs(db, session, (within) => change(within, session.uid)),
  };
  addOpenRoutes(app, community);
  await app.register(memberRoutes, community);
}
