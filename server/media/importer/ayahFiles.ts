// Imports one surah of a set that has a file for each ayah.
import pLimit from 'p-limit';
import { audioFileName, MEDIA_FORMAT_VERSION, type AyahAudio } from '@core/media';
import { ayahNumber } from '@core/reference';
import { getSurah } from '@core/surahs';
import { about } from '../../OperatorError';
import type { WordTimings } from '../formats/wordTimings';
import { FILES_AT_ONCE, MAX_AYAH_BYTES } from '../limits';
import { readMp3 } from '../mp3/readMp3';
import { findSpeechStart } from '../mp3/speechStart';
import type { FileSet } from '../sources/FileSet';
import { skipFile, type ImportContext } from './ImportContext';
import type { SetDraft } from './SetDraft';
import { fitWordMarks } from './wordMarks';

interface AyahSources {
  audio: FileSet;
  words?: Map<number, WordTimings>;
  onFile(): void;
}

export async function importAyahFiles(
  { report, wordMap }: ImportContext,
  draft: SetDraft,
  { audio, words, onFile }: AyahSources,
  surah: number,
): Promise<void> {
  const held = new Map(draft.indexes.get(surah)?.ayahs.map((entry) => [entry.ayah, entry]));

  async function takeAudio(ayah: number, name: string): Promise<AyahAudio | undefined> {
    const known = draft.isPublished(name) ? held.get(ayah) : undefined;
    // Nothing is downloaded twice, but a local file is read again to see that it is the same.
    const file = audio.names || !draft.has(name) ? await audio.read(name, MAX_AYAH_BYTES) : null;
    if (!file && (known || !draft.has(name))) return known;
    const mp3 = file ? readMp3(file) : await draft.readStored(name);
    await draft.keep(name, mp3);
    if (known) return known;
    const { durationMs: endMs, bytes } = mp3;
    const speechStartMs = await findSpeechStart(mp3, 0, endMs);
    return { ayah, startMs: 0, endMs, startByte: 0, endByte: bytes.length, speechStartMs };
  }

  let failure: unknown;
  async function importAyah(ayah: number): Promise<void> {
    if (failure) return;
    const name = audioFileName('per-ayah', { surah, ayah });
    const entry = await about(name, () => takeAudio(ayah, name)).catch(skipFile(report));
    onFile();
    if (!entry) return;
    const number = ayahNumber({ surah, ayah });
    const timings = words?.get(number);
    const marks = timings ? fitWordMarks(timings, wordMap[number - 1]!, entry) : entry.words;
    held.set(ayah, { ...entry, words: marks });
  }

  // After a failure the files in hand are finished, so that none is written behind our back.
  const limit = pLimit(FILES_AT_ONCE);
  await Promise.all(
    Array.from({ length: getSurah(surah).ayahCount }, (_, index) =>
      limit(() => importAyah(index + 1).catch((error: unknown) => (failure ??= error))),
    ),
  );
  const ayahs = [...held.values()].sort((a, b) => a.ayah - b.ayah);
  draft.indexes.set(surah, { formatVersion: MEDIA_FORMAT_VERSION, surah, ayahs });
  if (failure) throw failure;
}
