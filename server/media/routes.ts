// The catalogue and the imported files. Nothing here fetches on a listener's behalf.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { CACHE_FOR_EVER } from '../cacheControl';
import { sendNotFound } from '../errors';
import { publishedCatalog, readStarterEditions, STARTER_FOLDER } from './catalog';
import { ID_PATTERN } from './ids';
import { MediaStore, unlessMissing } from './MediaStore';
import { createJsonSender } from './sendJson';

const SET_FILE = /^(\d{3}|\d{6})\.mp3$|^(\d{3}|manifest)\.json$/;
/** Most ayahs then take one read, and a surah a quarter of the reads that the default would. */
const READ_BYTES = 256 * 1024;

const readStored = (path: string) => unlessMissing(readFile(path));

export async function mediaRoutes(app: FastifyInstance, { dataDir }: { dataDir: string }) {
  const store = new MediaStore(dataDir);
  const starters = await readStarterEditions();
  const readCatalog = async () =>
    Buffer.from(JSON.stringify(publishedCatalog(await store.readHoldings(), starters)));
  await readCatalog();
  const sendJson = createJsonSender();

  const sending = { cacheControl: false, highWaterMark: READ_BYTES };
  await app.register(fastifyStatic, {
    serve: false,
    setHeaders: (response) => response.setHeader('cache-control', CACHE_FOR_EVER),
  });

  app.get('/catalog', (_request, reply) => sendJson(reply, store.holdingsPath, readCatalog));

  app.route<{ Params: { id: string; name: string } }>({
    method: ['GET', 'HEAD'],
    url: '/media/audio/:id/:name',
    handler({ params: { id, name } }, reply) {
      if (!ID_PATTERN.test(id) || !SET_FILE.test(name)) return sendNotFound(reply);
      return name.endsWith('.mp3')
        ? reply.sendFile(name, store.audioPath(id), sending)
        : sendJson(reply, store.audioPath(id, name), readStored);
    },
  });

  const textFolders = { text: join(store.root, 'text'), starter: STARTER_FOLDER };
  for (const [kind, folder] of Object.entries(textFolders)) {
    app.get<{ Params: { name: string } }>(`/media/${kind}/:name`, ({ params: { name } }, reply) =>
      ID_PATTERN.test(name) ? sendJson(reply, join(folder, name), readStored) : sendNotFound(reply),
    );
  }
}
