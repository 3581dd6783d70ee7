// Imports an audio set, a reciter's or a translation's, surah by surah.
import type { AudioSet } from '@core/media';
import { getSurah } from '@core/surahs';
import { OperatorError } from '../../OperatorError';
import type { RecordingEntry } from '../formats/libraryFile';
import { readWordTimings } from '../formats/wordTimings';
import type { HoldingsChange } from '../MediaStore';
import type { FileSet } from '../sources/FileSet';
import { isPerAyahPattern } from '../sources/Sources';
import { importAyahFiles } from './ayahFiles';
import { describeSet } from './describeSet';
import { reportTo, skipFile, type ImportContext } from './ImportContext';
import { SetDraft } from './SetDraft';
import { importSurahFile } from './surahFile';

type AudioEntry = Pick<RecordingEntry, 'id' | 'audio' | 'timings' | 'words' | 'basmalaIncluded'>;

/** Listeners get a long import's first surahs while the rest arrive. */
const PUBLISH_EVERY_MS = 10_000;

function layoutOf(entry: AudioEntry, { names }: FileSet): AudioSet['layout'] {
  const offers = (name: RegExp) => names?.some((listed) => name.test(listed));
  const perAyah = offers(/^\d{6}\.mp3$/) ?? isPerAyahPattern(entry.audio);
  const perSurah = offers(/^\d{3}\.mp3$/) ?? !perAyah;
  if (!perAyah && !perSurah) {
    throw new OperatorError(`${entry.audio} holds no files named SSSAAA.mp3 or SSS.mp3`);
  }
  if (entry.timings) {
    if (!perSurah)
      throw new OperatorError('"timings" is for per-surah files; word timings go in "words"');
    if (entry.words) throw new OperatorError('"words" is for per-ayah files');
    return 'per-surah';
  }
  if (!perAyah) throw new OperatorError('per-surah files suit only a recording that has "timings"');
  return 'per-ayah';
}

export async function importAudio(
  context: ImportContext,
  entry: AudioEntry,
  held: AudioSet | undefined,
  announce: (set: AudioSet) => HoldingsChange,
): Promise<void> {
  const { store, sources, report, surahs } = context;
  const audio = await sources.openFiles(entry.audio);
  let timings: FileSet | undefined;
  try {
    const layout = layoutOf(entry, audio);
    if (held && held.layout !== layout) {
      throw new OperatorError(
        `this id holds ${held.layout} files; use a new id for ${layout} ones`,
      );
    }
    if (entry.timings) timings = await sources.openFiles(entry.timings);
    const words = entry.words
      ? await sources.readOne(entry.words, readWordTimings).catch(reportTo(report))
      : undefined;
    const basmalaIncluded = !timings && (entry.basmalaIncluded ?? held?.basmalaIncluded ?? false);
    const draft = await SetDraft.open(store, { id: entry.id, layout, basmalaIncluded });

    const total = surahs.reduce((sum, surah) => sum + (timings ? 1 : getSurah(surah).ayahCount), 0);
    let done = 0;
    const onFile = () => report.progress(++done, total);
    let publishedAt = Date.now();
    const importSurahs = async () => {
      for (const surah of surahs) {
        if (timings) {
          await importSurahFile(context, draft, { audio, timings }, surah).catch(skipFile(report));
          onFile();
        } else {
          await importAyahFiles(context, draft, { audio, words, onFile }, surah);
        }
        if (Date.now() - publishedAt < PUBLISH_EVERY_MS) continue;
        await draft.publish(announce);
        publishedAt = Date.now();
      }
    };
    await importSurahs().catch(reportTo(report));

    const set = await draft.publish(announce);
    const lines = set ? describeSet(set, [...draft.indexes.values()]) : ['Holds nothing.'];
    lines.forEach(report.say);
    // A folder may fairly lack the surahs asked for; an address that yields nothing is wrong.
    if (!set && !audio.names) throw new OperatorError(`nothing could be taken from ${entry.audio}`);
  } finally {
    await audio.close();
    await timings?.close();
  }
}
