// Reads one offered file, listens to it, and says which ayahs lie where in it.
import { surahIndexName } from '@core/media';
import { ayahNumber } from '@core/reference';
import { describeHearing } from '../../alignment/describe';
import { about, OperatorError } from '../../OperatorError';
import { parseAyahTimings } from '../formats/ayahTimings';
import { decodeJson } from '../formats/text';
import { MAX_TEXT_BYTES } from '../limits';
import { CutShort } from '../mp3/readMp3';
import { findSpeechStart } from '../mp3/speechStart';
import { ArchiveFailure } from '../sources/download';
import { describeParts, HeardParts } from './heardParts';
import { judgeLongFile } from './judge';
import { hashed, loadOffer } from './loadOffer';
import type { Offer } from './offers';
import type { Part, Source } from './Part';
import type { SetImport } from './SetImport';
import { believedAyah, believedSurah } from './unheardParts';

export interface Taken {
  parts: Part[];
  /** For the report. */
  heardAs?: string;
}

async function readList({ timings }: SetImport, surah: number) {
  const list = await timings?.read(surahIndexName(surah), MAX_TEXT_BYTES);
  return list && parseAyahTimings(decodeJson(list), surah);
}

async function believe(job: SetImport, { claim, stored }: Offer, source: Source): Promise<Part[]> {
  const { wordMap, words, check } = job;
  const { ayah: ref, surahs } = claim;
  if (ref) {
    const speechStartMs = await findSpeechStart(source.mp3, 0, source.mp3.durationMs);
    if (speechStartMs === undefined && check === 'sound') {
      throw new OperatorError(`${source.label}: it is silent`);
    }
    return [believedAyah(source, ref, speechStartMs ?? 0, wordMap, words?.get(ayahNumber(ref)))];
  }
  return about(surahIndexName(surahs[0]!), async () => {
    const list = await readList(job, surahs[0]!);
    if (!list && !stored) throw new OperatorError(`it is missing, and ${source.label} needs it`);
    return list ? [await believedSurah(source, surahs[0]!, wordMap, list)] : [];
  });
}

async function listen(
  job: SetImport,
  { claim, stored }: Offer,
  source: Source,
  onProgress: (share: number) => void,
): Promise<Taken> {
  const hearing = await job.ears.hear(source.mp3, source.md5, claim.expected, onProgress);
  const heard = new HeardParts(job.wordMap, job.tally);
  const { ayah: ref, surahs: named } = claim;
  if (ref)
    return { parts: [heard.ofAyahFile(source, hearing, ref, job.words?.get(ayahNumber(ref)))] };

  const takesAny = job.loose && !stored;
  const held = judgeLongFile(hearing, takesAny ? claim : { surahs: named }, source.mp3.durationMs);
  const passages = takesAny ? held : held.filter(({ surah }) => named.includes(surah));
  const parts: Part[] = [];
  for (const passage of passages.filter(({ surah }) => job.surahs.includes(surah))) {
    // A list that cannot be read costs nothing, since what is heard takes its place.
    const list = await readList(job, passage.surah).catch((error: unknown) => {
      if (!(error instanceof OperatorError) || error instanceof ArchiveFailure) throw error;
      return job.tally.leaveOut('faulty', `${surahIndexName(passage.surah)} (${error.message})`);
    });
    const fillsFile = !takesAny || passages.every(({ surah }) => surah === passage.surah);
    parts.push(heard.ofPassage(source, passage, fillsFile, list));
  }
  return { parts, heardAs: describeParts(parts, hearing) };
}

export async function takeOffer(
  job: SetImport,
  offer: Offer,
  onProgress: (share: number) => void,
): Promise<Taken> {
  const { label, claim } = offer;
  const listens = job.check === 'recitation';
  const audio = await about(label, () =>
    loadOffer(job, job.draft, offer).catch(async (error: unknown) => {
      if (!(error instanceof CutShort) || !listens) throw error;
      const { mp3, md5 } = hashed(error.remains);
      const hearing = await job.ears.hear(mp3, md5, claim.expected);
      throw new OperatorError(`${error.message}; up to there, ${describeHearing(hearing)}`);
    }),
  );
  if (!audio) return { parts: [] };
  job.tried.add(audio.md5);
  const source = { ...audio, label };
  if (!listens) return { parts: await believe(job, offer, source) };
  const subject = offer.stored ? `${label}, which stays published until it is replaced` : label;
  return about(subject, () => listen(job, offer, source, onProgress));
}
