// Audio that is not MP3, which is known by its name or by how it opens.
import { open } from 'node:fs/promises';
import { encodeMp3, USUAL_ENCODING } from './encode';
import type { Mp3 } from './readMp3';

export const AUDIO_EXTENSION =
  /\.(mp3|m4a|m4b|mp4|aac|opus|ogg|oga|wav|flac|wma|webm|mka|amr|3gp|aiff?|caf)$/i;

/** How other formats open. Downloaders often give them the extension ".mp3". */
const OTHER_FORMAT =
  /^(....ftyp|RIFF|RF64|OggS|fLaC|FORM|caff|#!AMR|.E\xdf\xa3|0&\xb2u|\xff[\xf1\xf9])/s;
const OPENING_BYTES = 8;

async function openingOf(source: Buffer | string): Promise<Buffer> {
  if (typeof source !== 'string') return source.subarray(0, OPENING_BYTES);
  const file = await open(source);
  const { buffer } = await file.read(Buffer.alloc(OPENING_BYTES)).finally(() => file.close());
  return buffer;
}

/** `source` is a file's content or its path. */
export const needsConverting = async (name: string, source: Buffer | string) =>
  (AUDIO_EXTENSION.test(name) && !/\.mp3$/i.test(name)) ||
  OTHER_FORMAT.test((await openingOf(source)).toString('latin1'));

export const convertToMp3 = (source: Buffer | string, scratchPath: string): Promise<Mp3> =>
  encodeMp3(source, USUAL_ENCODING, { scratchPath, why: 'it is not MP3' });
