// Checks the server's JSON documents before anything is stored from them.
import {
  array,
  integer,
  is,
  literal,
  min,
  number,
  pattern,
  size,
  string,
  type,
  type Struct,
} from 'superstruct';
import { MEDIA_FORMAT_VERSION, type EditionText, type Manifest } from '@core/media';
import { TOTAL_AYAHS } from '@core/surahs';
import { DamagedFileError } from '@/device/transfer/Transfer';
import { CodedError } from '@/failures/Failure';

const versioned = type({ formatVersion: number() });

const manifest = type({
  revision: string(),
  files: array(
    type({
      name: pattern(string(), /^\d{3}(\.json|\.mp3|\d{3}\.mp3)$/),
      bytes: size(integer(), 1, Number.MAX_SAFE_INTEGER),
      md5: string(),
    }),
  ),
});

function readDocument<Checked>(json: string, schema: Struct<Checked>) {
  let document: unknown;
  try {
    document = JSON.parse(json);
  } catch {
    throw new DamagedFileError();
  }
  if (!is(document, versioned)) throw new DamagedFileError();
  if (document.formatVersion > MEDIA_FORMAT_VERSION) throw new CodedError('formatTooNew');
  if (!is(document, schema)) throw new DamagedFileError();
  return document;
}

export const readManifest = (json: string): Manifest => readDocument(json, manifest);

/** An older version than the catalogue names is a stale copy from some cache. */
export const readEditionDocument = (
  json: string,
  { id, version }: Pick<EditionText, 'id' | 'version'>,
): EditionText =>
  readDocument(
    json,
    type({
      id: literal(id),
      version: min(number(), version),
      ayahs: size(array(string()), TOTAL_AYAHS),
    }),
  );
