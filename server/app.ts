import fastify, { type FastifyInstance } from 'fastify';
import { communityPlugin } from './community/plugin';
import { sendError } from './errors';
import { mediaRoutes } from './media/routes';
import { packagePath } from './paths';
import type { Settings } from './settings';
import { webApp } from './webApp';

export async function buildApp(
  { dataDir, trustProxy }: Pick<Settings, 'dataDir' | 'trustProxy'>,
  webRoot = packagePath('dist/web'),
): Promise<FastifyInstance> {
  const app = fastify({
    logger: { level: 'error', stream: process.stderr },
    frameworkErrors: sendError,
    trustProxy,
  });
  app.setErrorHandler(sendError);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('x-content-type-options', 'nosniff');
    done();
  });
  app.get('/health', () => ({ status: 'ok' }));

  await app.register(mediaRoutes, { dataDir });
  await app.register(communityPlugin, { dataDir });
  await app.register(webApp, { root: webRoot });
  return app;
}
