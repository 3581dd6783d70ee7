// The clip of a translation that a voice on the device reads.
import { silentLengthMs } from '@core/mp3/silence';
import { voiceFor } from '@/device/speech/Speech';
import type { Audio, Clip, ClipDevices } from '../clips/Clip';
import type { PlaybackConfig } from '../config';
import type { Step } from '../plan';
import { Problem } from '../problem';
import { speakableParts } from './speakable';

/** The silent file outlasts any voice. Its lengths are few, so that the files are shared. */
const SILENCE_STEP_MS = 60_000;
const SLOWEST_MS = 300;
/** A voice that hangs costs seconds of silence, so it is not tried again at every ayah. */
const REST_MS = 60_000;

export class SpokenClips {
  private failedAt = -Infinity;

  constructor(
    private readonly devices: Pick<ClipDevices, 'speech' | 'translationOf'>,
    private readonly silence: (lengthMs: number) => Promise<Audio>,
  ) {}

  async prepare({ mode, translationVoice }: PlaybackConfig, step: Step): Promise<Clip> {
    const { editionId, language } = translationVoice!;
    if (Date.now() < this.failedAt + REST_MS) {
      // On its own the failure pauses playback, and Play is to try the voice again.
      if (mode === 'translation') this.failedAt = -Infinity;
      throw new Problem('noTranslation');
    }
    const [voices, text] = await Promise.all([
      this.devices.speech.voices(),
      this.devices.translationOf(editionId, step.ref),
    ]).catch(() => [[], ''] as [never[], string]);
    const voice = voiceFor(voices, language);
    if (!voice) this.failedAt = mode === 'both' ? Date.now() : -Infinity;
    if (!voice || !text) throw new Problem('noTranslation');
    const parts = speakableParts(text, language);
    const steps = Math.ceil((parts.join().length * SLOWEST_MS + 1) / SILENCE_STEP_MS);
    const endMs = silentLengthMs(steps * SILENCE_STEP_MS);
    return {
      ...(await this.silence(endMs)),
      script: { parts, voice },
      segments: [{ step, startMs: 0, endMs, speechStartMs: 0 }],
      discard: () => void (this.failedAt = Date.now()),
    };
  }
}
