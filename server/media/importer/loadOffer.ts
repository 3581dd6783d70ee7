// An offered file as the MP3 that would be published.
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { constantEncodingFor, encodeMp3 } from '../mp3/encode';
import { convertToMp3, needsConverting } from '../mp3/otherFormats';
import { readMp3, type Mp3 } from '../mp3/readMp3';
import type { ImportContext } from './ImportContext';
import type { Offer } from './offers';
import { md5, type SetDraft } from './SetDraft';

export interface Audio {
  mp3: Mp3;
  md5: string;
}

export const hashed = (mp3: Mp3): Audio => ({ mp3, md5: md5(mp3.bytes) });

async function md5OfFile(path: string): Promise<string> {
  const hash = createHash('md5');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

export async function loadOffer({ store, ears }: ImportContext, draft: SetDraft, offer: Offer) {
  /** Encoding is slow, and another ffmpeg may give other bytes, so what it made before is reused. */
  async function encodedOnce(source: Buffer | string, encode: () => Promise<Mp3>): Promise<Audio> {
    const key = `encoded-${typeof source === 'string' ? await md5OfFile(source) : md5(source)}`;
    const held = draft.fileWith((await ears.recall<string>(key)) ?? '');
    const audio = hashed(held ? readMp3(await draft.read(held.name)) : await encode());
    await ears.remember(key, audio.md5);
    return audio;
  }

  const { label, localPath } = offer;
  // Hours of WAV are not read into memory: ffmpeg takes them from where they lie.
  const source = localPath ?? (await offer.read());
  if (!source) return undefined;
  if (await needsConverting(label, source)) {
    return encodedOnce(source, () => convertToMp3(source, store.scratchPath()));
  }
  const mp3 = readMp3(typeof source === 'string' ? (await offer.read())! : source);
  if (!mp3.variableBitrate || draft.facts.layout === 'per-ayah') return hashed(mp3);
  const options = { scratchPath: store.scratchPath(), why: 'its bitrate is variable' };
  return encodedOnce(mp3.bytes, () => encodeMp3(mp3.bytes, constantEncodingFor(mp3), options));
}
