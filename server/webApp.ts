// Serves the built web app, and answers whatever no route has claimed.
import { existsSync } from 'node:fs';
import { basename, extname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from './ApiError';
import { CACHE_FOR_EVER, REVALIDATE } from './cacheControl';
import { sendNotFound } from './errors';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const APP_PAGES = /^\/(read\/.*|search\/?)?$/;
const FILE_FOLDERS = /^\/(media|assets|_expo)\//;

function asksForPage({ method, url, headers }: FastifyRequest): boolean {
  const [path = ''] = url.split('?');
  if (method !== 'GET' && method !== 'HEAD') return false;
  if (APP_PAGES.test(path)) return true;
  return !!headers.accept?.includes('text/html') && !extname(path) && !FILE_FOLDERS.test(path);
}

export async function webApp(app: FastifyInstance, { root }: { root: string }): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    acceptRanges: false,
    dotfiles: 'ignore',
    setHeaders(response, path) {
      const hashed = HASHED_NAME.test(basename(path));
      response.setHeader('cache-control', hashed ? CACHE_FOR_EVER : REVALIDATE);
      response.setHeader('vary', 'accept-encoding');
    },
  });
  app.setNotFoundHandler((request, reply) => {
    if (!asksForPage(request)) return sendNotFound(reply);
    if (existsSync(join(root, 'index.html'))) return reply.sendFile('index.html');
    throw new ApiError('web_app_missing');
  });
}
