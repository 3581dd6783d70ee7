import helmet from '@fastify/helmet';
import fastify, { type FastifyInstance } from 'fastify';
import { communityPlugin } from './community/plugin';
import { isLocalProxy } from './community/trustedProxies';
import { refuseConnection, sendError } from './errors';
import { mediaRoutes } from './media/routes';
import { packagePath } from './paths';
import { SECURITY_HEADERS } from './securityHeaders';
import type { Settings } from './settings';
import { webApp } from './webApp';

/** For a request to arrive, the largest picture over a slow connection included. */
const REQUEST_TIMEOUT_MS = 120_000;

export async function buildApp(
  { dataDir, databaseUrl, trustProxy }: Pick<Settings, 'dataDir' | 'databaseUrl' | 'trustProxy'>,
  webRoot = packagePath('dist/web'),
): Promise<FastifyInstance> {
  const app = fastify({
    logger: { level: 'error', stream: process.stderr },
    frameworkErrors: sendError,
    clientErrorHandler: refuseConnection,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Requests that are already on their way are answered, each closing its connection.
    return503OnClosing: false,
    trustProxy: trustProxy ?? isLocalProxy,
  });
  app.setErrorHandler(sendError);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('x-content-type-options', 'nosniff');
    done();
  });
  app.get('/health', () => ({ status: 'ok' }));

  await app.register(mediaRoutes, { dataDir });
  // Audio is no page, and is asked for too often to carry a page's headers.
  await app.register(async (pages) => {
    await pages.register(helmet, SECURITY_HEADERS);
    await pages.register(communityPlugin, { dataDir, databaseUrl });
    await pages.register(webApp, { root: webRoot });
  });
  return app;
}
