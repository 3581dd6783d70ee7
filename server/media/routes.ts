// The catalogue and the imported files. Nothing here fetches on a listener's behalf.
import { createHash } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import fastifyCompress from '@fastify/compress';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { CACHE_FOR_EVER, REVALIDATE } from '../cacheControl';
import { sendNotFound } from '../errors';
import { publishedCatalog, readStarterEditions, STARTER_FOLDER } from './catalog';
import { ID_PATTERN } from './ids';
import { MediaStore, unlessMissing } from './MediaStore';

const SET_FILE = /^(\d{3}|\d{6})\.mp3$|^(\d{3}|manifest)\.json$/;

/** Costs one `stat` until an import replaces the holdings. */
async function catalogReader(store: MediaStore) {
  const starters = await readStarterEditions();
  let last: { stamp: string; json: string; etag: string } | undefined;
  return async () => {
    const file = await unlessMissing(stat(store.holdingsPath));
    const stamp = `${file?.ino} ${file?.mtimeMs} ${file?.size}`;
    if (last?.stamp !== stamp) {
      const json = JSON.stringify(publishedCatalog(await store.readHoldings(), starters));
      last = { stamp, json, etag: `W/"${createHash('md5').update(json).digest('hex')}"` };
    }
    return last;
  };
}

// JSON is compressed on the way out, so byte ranges of it would mean nothing.
const sendFile = (reply: FastifyReply, folder: string, name: string) =>
  reply.sendFile(name, folder, { acceptRanges: name.endsWith('.mp3') });

export async function mediaRoutes(app: FastifyInstance, { dataDir }: { dataDir: string }) {
  const store = new MediaStore(dataDir);
  const readCatalog = await catalogReader(store);
  await readCatalog();

  await app.register(fastifyCompress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(fastifyStatic, {
    serve: false,
    cacheControl: false,
    setHeaders: (response, path) =>
      response.setHeader('cache-control', path.endsWith('.mp3') ? CACHE_FOR_EVER : REVALIDATE),
  });

  app.get('/catalog', async (request, reply) => {
    const { json, etag } = await readCatalog();
    reply.headers({ etag, 'cache-control': REVALIDATE });
    if (request.headers['if-none-match'] === etag) return reply.code(304).send();
    return reply.type('application/json').send(json);
  });

  app.route<{ Params: { id: string; name: string } }>({
    method: ['GET', 'HEAD'],
    url: '/media/audio/:id/:name',
    handler: ({ params: { id, name } }, reply) =>
      ID_PATTERN.test(id) && SET_FILE.test(name)
        ? sendFile(reply, store.audioPath(id), name)
        : sendNotFound(reply),
  });

  const textFolders = { text: join(store.root, 'text'), starter: STARTER_FOLDER };
  for (const [kind, folder] of Object.entries(textFolders)) {
    app.route<{ Params: { name: string } }>({
      method: ['GET', 'HEAD'],
      url: `/media/${kind}/:name`,
      handler: ({ params: { name } }, reply) =>
        ID_PATTERN.test(name) ? sendFile(reply, folder, name) : sendNotFound(reply),
    });
  }
}
