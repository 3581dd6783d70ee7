// What is downloaded plays whatever the server later drops, so it stays in the catalogue.
import type { AudioSet, Catalog } from '@core/media';
import { joinRuns } from './coverage';
import type { AudioPack, DownloadPack } from './pack';

/** `served` itself when it has every downloaded ayah. */
function widen({ source, coverage, bytesDone }: AudioPack, served?: AudioSet): AudioSet {
  if (!served?.coverage.length) {
    return { bitrateKbps: 0, ...served, ...source, totalBytes: bytesDone, coverage };
  }
  const joined = joinRuns([...served.coverage, ...coverage]);
  return String(joined) === String(served.coverage) ? served : { ...served, coverage: joined };
}

function put<Entry extends { id: string }>(entries: Entry[], entry: Entry): Entry[] {
  const at = entries.findIndex(({ id }) => id === entry.id);
  return at < 0 ? [...entries, entry] : entries.map((one, place) => (place === at ? entry : one));
}

function keep(catalog: Catalog, pack: DownloadPack): Catalog {
  if (pack.kind === 'translationText' || pack.coverage.length === 0) return catalog;
  const { reciters, editions } = catalog;
  if (pack.kind === 'reciter') {
    const served = reciters.find(({ id }) => id === pack.refId);
    const set = widen(pack, served);
    if (set === served) return catalog;
    return { editions, reciters: put(reciters, { ...pack.listing, ...set, available: true }) };
  }
  const served = editions.find(({ id }) => id === pack.refId);
  const audio = widen(pack, served?.audio);
  if (audio === served?.audio) return catalog;
  const unlisted = { id: pack.refId, available: false, version: 1, textUrl: '', textBytes: 0 };
  const edition = served ?? { ...pack.listing, ...unlisted };
  return { reciters, editions: put(editions, { ...edition, hasAudio: true, audio }) };
}

/** `served` itself when it lacks nothing that is downloaded. */
export const keepDownloaded = (served: Catalog, packs: Record<string, DownloadPack>) =>
  Object.values(packs).reduce(keep, served);
