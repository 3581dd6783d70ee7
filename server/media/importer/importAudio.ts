// Imports an audio set, a reciter's or a translation's.
import { basename } from 'node:path';
import type { AudioSet } from '@core/media';
import { THREADS } from '../../alignment/Listener';
import { OperatorError } from '../../OperatorError';
import type { RecordingEntry } from '../formats/libraryFile';
import { readWordTimings } from '../formats/wordTimings';
import { REQUESTS_AT_ONCE } from '../limits';
import type { HoldingsChange } from '../MediaStore';
import type { FileSet } from '../sources/FileSet';
import { isPerAyahPattern } from '../sources/Sources';
import { AyahShelf } from './AyahShelf';
import { describeSet } from './describeSet';
import { reportTo, type ImportContext } from './ImportContext';
import {
  archiveOffers,
  listedOffers,
  namedOffers,
  offersFor,
  leftoverOffers,
  type Offer,
} from './offers';
import { SetDraft } from './SetDraft';
import { SurahShelf } from './SurahShelf';
import { takeAll } from './takeAll';
import type { SetImport } from './SetImport';
import { Tally } from './Tally';

export interface AudioEntry extends Pick<
  RecordingEntry,
  'id' | 'audio' | 'timings' | 'words' | 'basmalaIncluded' | 'verify'
> {
  /** A translation, which is not aligned. */
  spoken?: boolean;
  /** Files named in any way, in any subfolder, as against a library entry's orderly ones. */
  loose?: boolean;
}

/** Listeners get a long import's first surahs while the rest arrive. */
const PUBLISH_EVERY_MS = 10_000;

function checkOf({ verify, spoken }: AudioEntry): SetImport['check'] {
  if (verify === false) return 'nothing';
  return spoken ? 'sound' : 'recitation';
}

/** `offers` is undefined for a URL pattern. */
function layoutOf(entry: AudioEntry, offers?: Offer[], held?: AudioSet): AudioSet['layout'] {
  const claims = offers?.map(({ claim }) => claim);
  if (entry.loose && claims) {
    if (claims.length === 0) throw new OperatorError(`${entry.audio} holds no audio files`);
    const isMostlyAyahs = claims.filter(({ ayah }) => ayah).length >= claims.length / 2;
    return held?.layout ?? (isMostlyAyahs ? 'per-ayah' : 'per-surah');
  }
  const perAyah = claims?.some(({ ayah }) => ayah) ?? isPerAyahPattern(entry.audio);
  const perSurah = claims?.some(({ ayah, surahs }) => !ayah && surahs.length > 0) ?? !perAyah;
  if (!perAyah && !perSurah) {
    throw new OperatorError(`${entry.audio} holds no files named SSSAAA.mp3 or SSS.mp3`);
  }
  if (entry.timings && !perSurah) {
    throw new OperatorError('"timings" is for per-surah files; word timings go in "words"');
  }
  const layout = perAyah && !entry.timings ? 'per-ayah' : 'per-surah';
  if (layout === 'per-surah' && entry.words)
    throw new OperatorError('"words" is for per-ayah files');
  if (layout === 'per-surah' && !entry.timings && checkOf(entry) !== 'recitation') {
    throw new OperatorError('per-surah files that are not listened to need "timings"');
  }
  if (held && held.layout !== layout) {
    throw new OperatorError(`this id holds ${held.layout} files; use a new id for ${layout} ones`);
  }
  return layout;
}

export async function importAudio(
  context: ImportContext,
  entry: AudioEntry,
  held: AudioSet | undefined,
  announce: (set: AudioSet) => HoldingsChange,
): Promise<void> {
  const { store, sources, report } = context;
  const { loose = false } = entry;
  const audio = await sources.openFiles(entry.audio, loose);
  const tally = new Tally();
  let timings: FileSet | undefined;
  try {
    const listed =
      audio.files && listedOffers(audio.files, loose ? basename(entry.audio) : '', tally);
    const layout = layoutOf(entry, listed, held);
    if (entry.timings) timings = await sources.openFiles(entry.timings);
    const words = entry.words
      ? await sources.readOne(entry.words, readWordTimings).catch(reportTo(report))
      : undefined;
    const mayOpen = layout === 'per-ayah';
    const basmalaIncluded = mayOpen && (entry.basmalaIncluded ?? held?.basmalaIncluded ?? false);
    const draft = await SetDraft.open(store, { id: entry.id, layout, basmalaIncluded });
    const check = checkOf(entry);
    const job: SetImport = {
      ...context,
      draft,
      tally,
      check,
      loose,
      timings,
      words,
      tried: new Set(),
    };

    function publish() {
      const { openings } = tally;
      if (mayOpen && entry.basmalaIncluded === undefined && openings.length > 0) {
        draft.facts.basmalaIncluded = openings.filter(Boolean).length > openings.length / 2;
      }
      return draft.publish(announce);
    }
    let publishedAt = Date.now();
    async function pause() {
      if (Date.now() - publishedAt < PUBLISH_EVERY_MS) return;
      await publish();
      publishedAt = Date.now();
    }

    const offers = listed
      ? offersFor(job, loose ? listed : namedOffers(listed, layout, audio, tally))
      : archiveOffers(context, draft, audio);
    const pace = { filesAtOnce: listed ? 3 * THREADS : REQUESTS_AT_ONCE, pause };
    const shelf = layout === 'per-ayah' ? new AyahShelf(job) : new SurahShelf(job);
    await takeAll(job, shelf, offers, pace)
      .then(() => takeAll(job, shelf, leftoverOffers(job, offers), pace))
      .catch(reportTo(report));
    await shelf.settle();

    const set = await publish();
    tally.tell(report);
    (set ? describeSet(set, [...draft.indexes.values()]) : ['Holds nothing.']).forEach(report.say);
    // A folder may fairly lack the surahs asked for; an address that yields nothing is wrong.
    if (!set && !listed) throw new OperatorError(`nothing could be taken from ${entry.audio}`);
  } finally {
    await audio.close();
    await timings?.close();
  }
}
