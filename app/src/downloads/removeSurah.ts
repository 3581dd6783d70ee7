// Deletes one surah of an audio pack. It needs no server.
import { pad3, surahIndexName } from '@core/media';
import type { Job } from './job';
import { lendsBasmala, removalOf, without, type AudioPack } from './pack';
import { BASMALA_FILES, readStoredSet } from './storedSet';

type Work = Omit<Job<AudioPack>, 'signal' | 'fail'>;

async function removeFiles(work: Work, surah: number): Promise<void> {
  const { id } = work.pack().source;
  const stored = await readStoredSet(work, id);
  const { audio } = stored.surah(surah);
  const [before, filesBefore] = [stored.holdings(), audio.size];
  const kept = lendsBasmala(work.pack()) ? BASMALA_FILES : [];
  // The index goes last, since only it tells which audio is left after a kill.
  for (const name of without([...audio.keys(), surahIndexName(surah)], kept)) {
    await stored.remove(name);
  }
  const after = stored.holdings();
  const bytes = (before.surahBytes[surah] ?? 0) - (after.surahBytes[surah] ?? 0);
  const files = filesBefore - audio.size;
  const { bytesDone, bytesTotal, filesDone, filesTotal } = work.pack();
  work.update({
    ...after,
    bytesDone: Math.max(0, bytesDone - bytes),
    bytesTotal: Math.max(0, bytesTotal - bytes),
    filesDone: Math.max(0, filesDone - files),
    filesTotal: Math.max(0, filesTotal - files),
    ...removalOf(work.pack(), surah),
  });
}

export async function removeSurah(work: Work, surah: number): Promise<void> {
  const { surahsWanted, surahsQueued, surahsFirst, surahsDone, source } = work.pack();
  // Said first, so that the surah does not count as downloaded after a kill in mid-delete.
  work.update({
    surahsWanted: without(surahsWanted, [surah]),
    surahsQueued: without(surahsQueued, [surah]),
    surahsFirst: without(surahsFirst, [surah]),
    surahsDone: without(surahsDone, [surah]),
    uncounted: true,
  });
  work.transfer.discardPartial(`${source.id}/${pad3(surah)}`);
  await removeFiles(work, surah);
  const pack = work.pack();
  const basmalaIsSpare = !pack.surahsWanted.includes(1) && !lendsBasmala(pack);
  if (basmalaIsSpare && pack.surahBytes[1]) {
    work.update({ surahsDone: without(pack.surahsDone, [1]) });
    await removeFiles(work, 1);
  }
  work.update({ uncounted: undefined });
}
