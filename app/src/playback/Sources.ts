// Turns steps of the plan into clips: whole files for the player, each with its timeline.
import type { AudioSet, AudioSpan, AyahAudio, SurahIndex, WordMark } from '@core/media';
import type { AyahRef } from '@core/reference';
import type { PlaybackConfig } from './config';
import { nextStep, sameStep, type PlanOptions, type Step } from './plan';
import { kindOf, Problem } from './problem';
import { Recordings, type Audio, type Storage } from './Recordings';
import { SurahIndexes } from './SurahIndexes';
import type { Segment } from './timeline';

export interface Clip extends Audio {
  /** One, or in a whole surah's file each that follows in it. */
  segments: Segment[];
  /** A translation with no audio was passed over on the way to this clip. */
  passedTranslation?: boolean;
}

export interface Need {
  /** It plays at once and can be sought in; a queued clip always starts at its beginning. */
  now: boolean;
  mayStream: boolean;
}

const FIRST_AYAH: AyahRef = { surah: 1, ayah: 1 };

/** The span's segment in a file that starts `originMs` into the recording. */
function segmentOf(step: Step, span: AudioSpan & Partial<AyahAudio>, originMs: number): Segment {
  return {
    step,
    startMs: span.startMs - originMs,
    endMs: span.endMs - originMs,
    speechStartMs: (span.speechStartMs ?? span.startMs) - originMs,
    words: span.words?.map(([startMs, first, last]): WordMark => [startMs - originMs, first, last]),
  };
}

/** A slice starts a few frames early, since an MP3 frame borrows bits from those before it. */
function onItsOwn(set: AudioSet, span: AudioSpan, { ayahs }: SurahIndex): AudioSpan {
  if (set.layout === 'per-ayah') return span;
  const [first, last] = [ayahs[0]!, ayahs[ayahs.length - 1]!];
  const msPerByte = (last.endMs - first.startMs) / (last.endByte - first.startByte);
  return { ...span, startMs: Math.round(span.endMs - (span.endByte - span.startByte) * msPerByte) };
}

function restOfSurah(step: Step, span: AudioSpan, { surah, ayahs }: SurahIndex): Segment[] {
  const later = ayahs
    .filter(({ ayah }) => step.kind === 'basmala' || ayah > step.ref.ayah)
    .map((audio) =>
      segmentOf({ kind: 'recitation', ref: { surah, ayah: audio.ayah }, play: 1 }, audio, 0),
    );
  return [segmentOf(step, span, 0), ...later];
}

/** Whether the plan wants the segments one after another, just as the file has them. */
export const playsStraight = (options: PlanOptions, segments: Segment[]) =>
  segments.every(
    ({ step }, index) =>
      index === 0 || sameStep(step, nextStep(options, segments[index - 1]!.step)),
  );

export class Sources {
  private readonly indexes: SurahIndexes;
  private readonly recordings: Recordings;

  constructor(storage: Storage) {
    this.indexes = new SurahIndexes(storage.downloads, storage.cache, storage.request);
    this.recordings = new Recordings(storage);
  }

  /** Fetches ahead what Play would otherwise wait a round trip for. */
  warm({ reciter }: PlaybackConfig, ref: AyahRef): void {
    if (!reciter) return;
    for (const wanted of [ref, FIRST_AYAH]) this.indexes.find(reciter, wanted).catch(() => {});
  }

  /** The clip of the first step from `from` on that has audio; null when the plan ends first. */
  async prepare(config: PlaybackConfig, from: Step | null, need: Need): Promise<Clip | null> {
    let passedTranslation = false;
    for (let step = from; step; step = nextStep(config, step)) {
      const at = step;
      const source =
        step.kind === 'translation'
          ? this.translation(config, step, need)
          : this.recitation(config, step, need);
      const clip = await source.catch((error: unknown) => {
        throw new Problem(kindOf(error), at);
      });
      if (clip) return { ...clip, passedTranslation };
      passedTranslation ||= step.kind === 'translation';
    }
    return null;
  }

  private async recitation(config: PlaybackConfig, step: Step, need: Need): Promise<Clip | null> {
    const { reciter } = config;
    if (!reciter) throw new Problem(config.hasRecordings ? 'notRecorded' : 'noRecordings');
    const found = await this.indexes.find(reciter, step.ref);
    if (!found) throw new Problem('notRecorded');
    const { index, audio } = found;

    if (step.kind === 'silence') {
      // In media time: the player's speed shortens it along with the ayah.
      const endMs = Math.round((audio.endMs - audio.startMs) * config.reciteBack);
      if (endMs === 0) return null;
      const segments = [{ step, startMs: 0, endMs, speechStartMs: 0 }];
      return { ...(await this.recordings.silence(endMs)), segments };
    }
    const span = step.kind === 'basmala' ? index.basmala : audio;
    if (!span) return this.addedBasmala(reciter, step, need);

    if (reciter.layout === 'per-surah' && (need.now || span.startMs === 0)) {
      const segments = restOfSurah(step, span, index);
      if (playsStraight(config, segments)) {
        const downloaded = await this.recordings.downloaded(reciter, step.ref);
        if (downloaded) return { ...downloaded, segments };
        if (need.mayStream) return { ...this.recordings.stream(reciter, step.ref), segments };
      }
    }
    return this.single(reciter, step.ref, onItsOwn(reciter, span, index), step, need);
  }

  private async addedBasmala(reciter: AudioSet, step: Step, need: Need): Promise<Clip | null> {
    const found = !reciter.basmalaIncluded && (await this.indexes.find(reciter, FIRST_AYAH));
    return found
      ? this.single(reciter, FIRST_AYAH, onItsOwn(reciter, found.audio, found.index), step, need)
      : null;
  }

  private async translation(config: PlaybackConfig, step: Step, need: Need): Promise<Clip | null> {
    const set = config.translationAudio;
    const alone = config.mode === 'translation';
    try {
      const found = set && (await this.indexes.find(set, step.ref));
      if (!set || !found) throw new Problem('noTranslation');
      return await this.single(set, step.ref, { ...found.audio, words: undefined }, step, need);
    } catch (error) {
      // A downloaded recitation goes on without its translation; a streamed one waits with it.
      if (alone || (kindOf(error) === 'offline' && !(await this.isDownloaded(config, step.ref))))
        throw error;
      return null;
    }
  }

  private async isDownloaded({ reciter }: PlaybackConfig, ref: AyahRef): Promise<boolean> {
    const file = reciter && (await this.recordings.downloaded(reciter, ref));
    file?.release();
    return Boolean(file);
  }

  private async single(
    set: AudioSet,
    ref: AyahRef,
    span: AudioSpan | AyahAudio,
    step: Step,
    need: Need,
  ): Promise<Clip> {
    const audio = await this.recordings.span(set, ref, span, need.now && need.mayStream);
    return { ...audio, segments: [segmentOf(step, span, span.startMs)] };
  }
}
