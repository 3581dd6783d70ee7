// The lines of detail under the names of sets and packs.
import type { AudioSet } from '@core/media';
import { TOTAL_AYAHS } from '@core/surahs';
import { t } from '@/messages';
import { formatBytes, joinDetails } from '@/messages/format';
import type { DownloadPack, Hold } from './pack';

/** "1.7 GB", or "24 MB for 78 ayahs" when the server has only some. */
export function describeSize({ totalBytes, coverage }: AudioSet): string {
  const count = coverage.reduce((sum, [first, last]) => sum + last - first + 1, 0);
  const size = formatBytes(totalBytes);
  return count === 0 || count === TOTAL_AYAHS ? size : t('library.sizeForAyahs', { size, count });
}

/** `hold` is why queued packs cannot start now. */
export function describePack(pack: DownloadPack, hold?: Hold): string {
  const { state, bytesDone, bytesTotal } = pack;
  const size = bytesTotal > 0 && formatBytes(bytesTotal);
  if (state === 'notStarted') return joinDetails(size);
  const status =
    state === 'queued' && hold ? t(`library.holds.${hold}`) : t(`library.states.${state}`);
  if (state === 'complete') {
    const surahs =
      pack.kind !== 'translationText' && t('library.surahs', { count: pack.surahsDone.length });
    return joinDetails(status, surahs, size);
  }
  const part = size && bytesDone > 0 && t('library.partOf', { done: formatBytes(bytesDone), size });
  return joinDetails(status, part || size);
}
