// Sends JSON that is made from a file. Every listener asks for the same few, so each is compressed
// once, and then costs one `stat` until an import replaces it.
import { createHash } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { REVALIDATE } from '../cacheControl';
import { sendNotFound } from '../errors';
import { unlessMissing } from './MediaStore';

const CACHE_BYTES = 64 * 2 ** 20;

type Read = (path: string) => Promise<Buffer | undefined>;

async function prepare(plain: Buffer) {
  const etag = `W/"${createHash('md5').update(plain).digest('hex')}"`;
  return { plain, etag, gzipped: await promisify(gzip)(plain) };
}

export function createJsonSender() {
  const cache = new LRUCache<string, Awaited<ReturnType<typeof prepare>>, () => ReturnType<Read>>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ plain, gzipped }) => plain.length + gzipped.length,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: read }) {
      const plain = await read();
      return plain && prepare(plain);
    },
  });

  return async (reply: FastifyReply, path: string, read: Read) => {
    const file = await unlessMissing(stat(path));
    const version = `${path} ${file?.ino} ${file?.mtimeMs} ${file?.size}`;
    const json = await cache.fetch(version, { context: () => read(path) });
    if (!json) return sendNotFound(reply);

    const { headers } = reply.request;
    reply.headers({ etag: json.etag, 'cache-control': REVALIDATE, vary: 'accept-encoding' });
    if (headers['if-none-match'] === json.etag) return reply.code(304).send();
    reply.type('application/json; charset=utf-8');
    return negotiate(headers['accept-encoding'] ?? '', ['gzip'])
      ? reply.header('content-encoding', 'gzip').send(json.gzipped)
      : reply.send(json.plain);
  };
}
