// Avatars are small enough to live in the database, where they come and go with their account.
import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { LIMITS } from '@core/community';
import { ApiError } from '../ApiError';
import type { Database } from '../database/tables';

const SIDE_PX = 256;

// Uploads reach only the decoders of ordinary photographs: not SVG, which can refer to other files.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map((format) => `VipsForeignLoad${format}Buffer`),
});

/** An upright square JPEG with none of the upload's metadata, such as where it was taken. */
export async function encodeAvatar(upload: Buffer): Promise<Buffer> {
  try {
    return await sharp(upload, { limitInputPixels: LIMITS.avatarMegapixels * 1e6 })
      .autoOrient()
      .resize(SIDE_PX, SIDE_PX)
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch {
    throw new ApiError(
      400,
      'bad_picture',
      `Choose a JPEG, PNG, WebP or GIF picture of at most ${LIMITS.avatarMegapixels} megapixels`,
    );
  }
}

export async function saveAvatar(db: Database, uid: string, jpeg: Buffer): Promise<void> {
  const avatar = { key: randomBytes(16).toString('hex'), jpeg };
  await db
    .insertInto('avatars')
    .values({ uid, ...avatar })
    .onConflict((conflict) => conflict.column('uid').doUpdateSet(avatar))
    .execute();
}

export async function readAvatar(db: Database, key: string): Promise<Buffer> {
  const row = await db
    .selectFrom('avatars')
    .select('jpeg')
    .where('key', '=', key)
    .executeTakeFirst();
  if (!row) throw new ApiError(404, 'no_such_avatar', 'This picture was replaced or removed');
  return Buffer.from(row.jpeg);
}
