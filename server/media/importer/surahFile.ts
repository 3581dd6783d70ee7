// Imports one surah of a set that has a file and a timing list for each surah.
import { audioFileName, MEDIA_FORMAT_VERSION, surahIndexName, type AyahAudio } from '@core/media';
import { ayahNumber } from '@core/reference';
import { hasBasmalaHeader } from '@core/surahs';
import { about, OperatorError } from '../../OperatorError';
import { normaliseTimings, parseAyahTimings } from '../formats/ayahTimings';
import { decodeJson } from '../formats/text';
import { MAX_SURAH_BYTES, MAX_TEXT_BYTES } from '../limits';
import { toConstantBitrate } from '../mp3/constantBitrate';
import { readMp3 } from '../mp3/readMp3';
import { sliceOf } from '../mp3/slices';
import { findSpeechStart } from '../mp3/speechStart';
import type { FileSet } from '../sources/FileSet';
import type { ImportContext } from './ImportContext';
import type { SetDraft } from './SetDraft';
import { fitWordMarks } from './wordMarks';

export async function importSurahFile(
  { store, wordMap }: ImportContext,
  draft: SetDraft,
  { audio, timings }: { audio: FileSet; timings: FileSet },
  surah: number,
): Promise<void> {
  const name = audioFileName('per-surah', { surah, ayah: 1 });
  const listName = surahIndexName(surah);
  const offered = audio.names?.includes(name);
  if (offered === false && !draft.has(name)) return;

  const timed = await about(listName, async () => {
    const list = await timings.read(listName, MAX_TEXT_BYTES);
    if (!list && offered) throw new OperatorError(`it is missing, and ${name} needs it`);
    return list && parseAyahTimings(decodeJson(list), surah);
  });
  if (!timed) return;

  const mp3 = await about(name, async () => {
    const file = offered || !draft.has(name) ? await audio.read(name, MAX_SURAH_BYTES) : null;
    const source = file ? readMp3(file) : undefined;
    if (source && !source.variableBitrate) return source;
    if (draft.has(name)) return draft.readStored(name);
    return source && toConstantBitrate(source, store.scratchPath());
  });
  if (!mp3) return;

  const spans = await about(listName, async () => normaliseTimings(timed, surah, mp3.durationMs));
  const ayahs: AyahAudio[] = [];
  for (const { ayah, startMs, endMs, words } of spans) {
    const span = sliceOf(mp3, startMs, endMs);
    ayahs.push({
      ayah,
      ...span,
      speechStartMs: await findSpeechStart(mp3, startMs, endMs),
      words: words && fitWordMarks(words, wordMap[ayahNumber({ surah, ayah }) - 1]!, span),
    });
  }
  // What precedes 1:1 or 9:1 is the isti'adhah, which belongs to no row and is not played.
  const openingMs = hasBasmalaHeader(surah) ? ayahs[0]!.startMs : 0;
  const basmala = openingMs > 0 ? sliceOf(mp3, 0, openingMs) : undefined;
  await about(name, () => draft.keep(name, mp3));
  draft.indexes.set(surah, { formatVersion: MEDIA_FORMAT_VERSION, surah, basmala, ayahs });
}
