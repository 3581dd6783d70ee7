// Turns an upload into an avatar. Uploads wait on disk and are decoded one at a time, so memory
// holds one picture however many arrive.
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { LIMITS } from '@core/community';
import { ApiError } from '../ApiError';
import { isDiskFull } from '../OperatorError';
import { createWorkQueue } from '../workQueue';

const SIDE_PX = 256;

// Uploads reach only the decoders of ordinary photographs: not SVG, which can refer to other files.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map((format) => `VipsForeignLoad${format}Buffer`),
});
// No picture is decoded twice, so a cache would only keep their pixels.
sharp.cache(false);

const admit = createWorkQueue({ atOnce: 100, waiting: 0 });
const decodeInTurn = pLimit(1);

async function saveUpload(request: FastifyRequest, path: string): Promise<void> {
  const part = await request.file().catch(() => undefined);
  if (!part) throw new ApiError('no_picture');
  await writeFile(path, part.file).catch((error: unknown) => {
    throw isDiskFull(error) ? error : new ApiError('no_picture');
  });
  if (part.file.truncated) {
    throw new ApiError('picture_too_large', { maxMegabytes: LIMITS.avatarBytes / 2 ** 20 });
  }
}

/** An upright square JPEG with none of the upload's metadata, such as where it was taken. */
async function encode(path: string): Promise<Buffer> {
  const upload = await readFile(path);
  try {
    return await sharp(upload, { limitInputPixels: LIMITS.avatarMegapixels * 1e6 })
      .autoOrient()
      .resize(SIDE_PX, SIDE_PX)
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch {
    throw new ApiError('bad_picture', { maxMegapixels: LIMITS.avatarMegapixels });
  }
}

export const receiveAvatar = (request: FastifyRequest) =>
  admit(async () => {
    const folder = await mkdtemp(join(tmpdir(), 'quran-audio-upload-'));
    try {
      const path = join(folder, 'picture');
      await saveUpload(request, path);
      return await decodeInTurn(encode, path);
    } finally {
      await rm(folder, { recursive: true, force: true });
    }
  });
