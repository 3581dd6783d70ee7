// Turns steps of the plan into clips.
import type { AudioSpan, AyahAudio } from '@core/media';
import { silentLengthMs, silentMp3 } from '@core/mp3/silence';
import type { AyahRef } from '@core/reference';
import { mayPass } from '@/library/MediaFailure';
import { reciterAt, type PlaybackConfig } from '../config';
import { nextStep, type Step } from '../plan';
import { kindOf, Problem } from '../problem';
import { SpokenClips } from '../speech/SpokenClips';
import { phraseTimes, playsStraight } from '../timeline';
import type { Audio, Clip, ClipDevices, Need } from './Clip';
import { Recordings } from './Recordings';
import { firstByteMs, onItsOwn, restOfSurah, segmentOf, type Recording } from './segments';
import { TranslationClips } from './TranslationClips';

const FIRST_AYAH: AyahRef = { surah: 1, ayah: 1 };

export class ClipMaker {
  private readonly recordings: Recordings;
  private readonly translations: TranslationClips;

  constructor(private readonly devices: ClipDevices) {
    this.recordings = new Recordings(devices);
    const spoken = new SpokenClips(devices, (lengthMs) => this.silence(lengthMs));
    this.translations = new TranslationClips(this.recordings, spoken);
  }

  /** Fetches ahead what Play would otherwise wait a round trip for. Play reports any failure. */
  async warm(config: PlaybackConfig, ref: AyahRef, signal: AbortSignal): Promise<void> {
    const reciter = reciterAt(config, ref);
    if (!reciter) return;
    const need = { now: false, mayStream: false, signal };
    await Promise.allSettled(
      [ref, FIRST_AYAH].map((at) => this.recordings.find(reciter, at, need)),
    );
  }

  async hasWordMarks(config: PlaybackConfig, ref: AyahRef, signal: AbortSignal): Promise<boolean> {
    const reciter = reciterAt(config, ref);
    const need = { now: false, mayStream: false, signal };
    return Boolean(reciter && (await this.recordings.find(reciter, ref, need))?.audio.words);
  }

  downloadsChanged(): void {
    this.recordings.downloadsChanged();
  }

  /** iOS suspends an app that plays nothing, so a pause is a track of its own. */
  silence(lengthMs: number): Promise<Audio> {
    return this.recordings.cached(`silence-${lengthMs}.mp3`, async () => silentMp3(lengthMs));
  }

  /** The clip of the first step from `from` on that has audio; null when the plan ends first. */
  async prepare(config: PlaybackConfig, from: Step | null, need: Need): Promise<Clip | null> {
    if (!config.hasRecordings) await this.devices.refreshCatalog();
    let passedTranslation = false;
    for (let step = from; step && !need.signal.aborted; step = nextStep(config, step)) {
      const at = step;
      const clip = await this.clipOf(config, step, need).catch((error: unknown) => {
        throw new Problem(kindOf(error), at);
      });
      if (clip) return { ...clip, passedTranslation };
      passedTranslation ||= step.kind === 'translation';
    }
    return null;
  }

  private clipOf(config: PlaybackConfig, step: Step, need: Need): Promise<Clip | null> {
    if (step.kind !== 'translation') return this.recitation(config, step, need);
    return this.translations.prepare(config, step, need, () =>
      this.isInReach(config, nextStep(config, step), need.signal),
    );
  }

  /** False only when the step has to wait for the server. */
  private async isInReach(config: PlaybackConfig, step: Step | null, signal: AbortSignal) {
    if (!step) return true;
    return this.recitation(config, step, { now: false, mayStream: false, signal }).then(
      (clip) => (clip?.release(), true),
      (error: unknown) => !mayPass(kindOf(error)),
    );
  }

  private async recitation(config: PlaybackConfig, step: Step, need: Need): Promise<Clip | null> {
    const reciter = reciterAt(config, step.ref);
    const recording = reciter && (await this.recordings.find(reciter, step.ref, need));
    if (!recording) throw new Problem(config.hasRecordings ? 'notRecorded' : 'noRecordings');
    // With no word marks, as after a change of reciter, the whole ayah stands for its phrase.
    const times = step.phrase && phraseTimes(recording.audio, step.phrase);
    const heard = { ...recording.audio, ...times };
    if (step.kind === 'silence') return this.pauseAfter(heard, config, step);
    if (times) return this.phrase(recording, heard, step, need);
    const span = step.kind === 'basmala' ? recording.index.basmala : recording.audio;
    if (!span) return this.addedBasmala(recording, step, need);

    if (recording.set.layout === 'per-surah' && (need.now || span.startMs === 0)) {
      const segments = restOfSurah(step, recording, span);
      const whole =
        playsStraight(config, segments) && (await this.recordings.whole(recording, need));
      const entry = { byte: span.startByte, ms: firstByteMs(recording, span) };
      if (whole) return { ...whole, segments, entry: span.startMs > 0 ? entry : undefined };
    }
    return this.single(recording, span, step, need);
  }

  private async pauseAfter({ startMs, endMs }: AudioSpan, config: PlaybackConfig, step: Step) {
    // In media time: the player's speed shortens it along with the ayah.
    const lengthMs = silentLengthMs((endMs - startMs) * config.reciteBack);
    if (lengthMs === 0) return null;
    const segments = [{ step, startMs: 0, endMs: lengthMs, speechStartMs: 0 }];
    return { ...(await this.silence(lengthMs)), segments };
  }

  private async phrase(recording: Recording, span: AyahAudio, step: Step, need: Need) {
    const { audio, originMs, lengthMs } = await this.recordings.excerpt(recording, span, need);
    const words = span.words?.filter(([atMs]) => span.startMs <= atMs && atMs < span.endMs);
    const segment = segmentOf(step, { ...span, speechStartMs: span.startMs, words }, originMs);
    return { ...audio, segments: [{ ...segment, startMs: 0, endMs: lengthMs }] };
  }

  private async addedBasmala({ set }: Recording, step: Step, need: Need): Promise<Clip | null> {
    const first = !set.basmalaIncluded && (await this.recordings.find(set, FIRST_AYAH, need));
    return first ? this.single(first, first.audio, step, need) : null;
  }

  private async single(recording: Recording, span: AudioSpan, step: Step, need: Need) {
    const audio = await this.recordings.span(recording, span, need);
    return { ...audio, segments: [onItsOwn(step, recording, span)] };
  }
}
