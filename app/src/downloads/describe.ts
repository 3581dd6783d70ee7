// The lines of detail under the names of sets and packs.
import type { AudioSet } from '@core/media';
import { TOTAL_AYAHS } from '@core/surahs';
import { t } from '@/messages';
import { formatBytes, joinDetails } from '@/messages/format';
import { ayahsHeld, holdsWhole } from './coverage';
import { storedBytes, type AudioPack, type DownloadPack, type Hold } from './pack';

/** "1.7 GB", or "24 MB for 78 ayahs" when the server has only some. */
export function describeSize({ totalBytes, coverage }: AudioSet): string {
  const count = coverage.reduce((sum, [first, last]) => sum + last - first + 1, 0);
  const size = formatBytes(totalBytes);
  return count === 0 || count === TOTAL_AYAHS ? size : t('library.sizeForAyahs', { size, count });
}

/** "2 surahs", and "part of 1 surah" for those that the set does not hold whole. */
function describeSurahs({ surahsDone, coverage }: AudioPack) {
  const held = surahsDone.filter((surah) => ayahsHeld(coverage, surah) > 0);
  const whole = held.filter((surah) => holdsWhole(coverage, surah)).length;
  return [
    whole > 0 && t('library.surahs', { count: whole }),
    held.length > whole && t('library.surahsInPart', { count: held.length - whole }),
  ];
}

/** `hold` is why queued packs cannot start now. */
export function describePack(pack: DownloadPack, hold?: Hold): string {
  const { state, bytesDone, bytesTotal } = pack;
  const size = bytesTotal > 0 && formatBytes(bytesTotal);
  if (state === 'notStarted') return joinDetails(size);
  const status =
    state === 'queued' && hold ? t(`library.holds.${hold}`) : t(`library.states.${state}`);
  if (state === 'complete') {
    const surahs = pack.kind === 'translationText' ? [] : describeSurahs(pack);
    return joinDetails(status, ...surahs, formatBytes(storedBytes(pack)));
  }
  const part = size && bytesDone > 0 && t('library.partOf', { done: formatBytes(bytesDone), size });
  return joinDetails(status, part || size);
}
