// Checks the server's JSON documents before anything is stored from them.
import { MEDIA_FORMAT_VERSION, type EditionText, type Manifest } from '@core/media';
import { TOTAL_AYAHS } from '@core/surahs';
import { DamagedFileError } from '@/device/transfer/Transfer';

const MEDIA_NAME = /^\d{3}(\.json|\.mp3|\d{3}\.mp3)$/;

function readVersioned<Document>(json: string): Partial<Document> {
  let document: Partial<Document & { formatVersion: unknown }> | null;
  try {
    document = JSON.parse(json);
  } catch {
    throw new DamagedFileError();
  }
  if (typeof document?.formatVersion !== 'number') throw new DamagedFileError();
  if (document.formatVersion > MEDIA_FORMAT_VERSION) {
    throw new Error('it needs a newer version of this app');
  }
  return document;
}

export function readManifest(json: string): Manifest {
  const manifest = readVersioned<Manifest>(json);
  const { revision, files } = manifest;
  const sound =
    typeof revision === 'string' &&
    Array.isArray(files) &&
    files.every(
      (file) =>
        typeof file?.name === 'string' &&
        MEDIA_NAME.test(file.name) &&
        Number.isSafeInteger(file.bytes) &&
        file.bytes > 0 &&
        typeof file.md5 === 'string',
    );
  if (!sound) throw new DamagedFileError();
  return manifest as Manifest;
}

/** An older version than the catalogue names is a stale copy from some cache. */
export function readEditionDocument(
  json: string,
  expected: Pick<EditionText, 'id' | 'version'>,
): EditionText {
  const text = readVersioned<EditionText>(json);
  const { id, version, ayahs } = text;
  const sound =
    id === expected.id &&
    typeof version === 'number' &&
    version >= expected.version &&
    Array.isArray(ayahs) &&
    ayahs.length === TOTAL_AYAHS &&
    ayahs.every((text) => typeof text === 'string');
  if (!sound) throw new DamagedFileError();
  return text as EditionText;
}
