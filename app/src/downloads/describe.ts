// The lines of detail under the names of sets and packs.
import prettyBytes from 'pretty-bytes';
import type { AudioSet } from '@core/media';
import { TOTAL_AYAHS } from '@core/surahs';
import type { DownloadPack } from './pack';

const LEFT_TO_RIGHT = '\u200e';

/** The marks keep the parts in order when one of them is a right-to-left name. */
export const joinDetails = (...parts: (string | false | undefined)[]) =>
  LEFT_TO_RIGHT + parts.filter(Boolean).join(`${LEFT_TO_RIGHT} · `);

export const formatBytes = (bytes: number) => prettyBytes(bytes).replace(' ', '\u00a0');

const countOf = (count: number, noun: string) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

/** "1.7 GB", or "24 MB for 78 ayahs" when the server has only some. */
export function describeSize({ totalBytes, coverage }: AudioSet): string {
  const ayahs = coverage.reduce((sum, [first, last]) => sum + last - first + 1, 0);
  const size = formatBytes(totalBytes);
  return ayahs === 0 || ayahs === TOTAL_AYAHS ? size : `${size} for ${countOf(ayahs, 'ayah')}`;
}

/** `hold` is why queued packs cannot start now. */
export function describePack(pack: DownloadPack, hold?: string): string {
  const { state, bytesDone, bytesTotal } = pack;
  const size = bytesTotal > 0 && formatBytes(bytesTotal);
  if (state === 'notStarted') return joinDetails(size);
  if (state === 'complete') {
    const surahs = pack.kind !== 'translationText' && countOf(pack.surahsDone.length, 'surah');
    return joinDetails('Downloaded', surahs, size);
  }
  const status = {
    queued: hold ?? 'Queued',
    downloading: 'Downloading',
    paused: 'Paused',
    failed: 'Failed',
  }[state];
  return joinDetails(status, size && bytesDone > 0 ? `${formatBytes(bytesDone)} of ${size}` : size);
}
