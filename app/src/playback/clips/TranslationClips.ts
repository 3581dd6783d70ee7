// The clip of a translation step. Beside a recitation, one that cannot be had is passed over.
import { mayPass } from '@/library/MediaFailure';
import type { PlaybackConfig } from '../config';
import type { Step } from '../plan';
import { kindOf, Problem } from '../problem';
import type { SpokenClips } from '../speech/SpokenClips';
import type { Clip, Need } from './Clip';
import type { Recordings } from './Recordings';
import { onItsOwn } from './segments';

/** The longest that a recitation waits in silence for a server to answer with its translation. */
const BRIEF_WAIT_MS = 2000;

export class TranslationClips {
  /** While the server is away, only what is on the device is used, and one request looks for it. */
  private serverAway = false;
  private looking = false;

  constructor(
    private readonly recordings: Recordings,
    private readonly spoken: SpokenClips,
  ) {}

  /** Null to pass it over. `canGoOn` says whether the recitation after it can be had. */
  async prepare(config: PlaybackConfig, step: Step, need: Need, canGoOn: () => Promise<boolean>) {
    if (config.mode === 'translation') return this.clipOf(config, step, need);
    const wasAway = this.serverAway;
    const answerWithinMs = wasAway ? 0 : need.now ? BRIEF_WAIT_MS : undefined;
    try {
      return await this.clipOf(config, step, { ...need, mayStream: false, answerWithinMs });
    } catch (error) {
      if (!mayPass(kindOf(error))) return null;
      if (need.signal.aborted) throw error;
      // There is time to try again for a queued clip, and nothing to gain if all audio is out.
      if (!(wasAway || need.now) || !(await canGoOn())) throw error;
      this.serverAway = true;
      void this.lookForServer(config, step);
      return null;
    }
  }

  private async clipOf(config: PlaybackConfig, step: Step, need: Need): Promise<Clip> {
    if (config.translationVoice) return this.spoken.prepare(config, step);
    const set = config.translationAudio;
    const recording = set && (await this.recordings.find(set, step.ref, need));
    if (!recording) throw new Problem('noTranslation');
    const segment = { ...onItsOwn(step, recording, recording.audio), words: undefined };
    return {
      ...(await this.recordings.span(recording, recording.audio, need)),
      segments: [segment],
    };
  }

  private async lookForServer(config: PlaybackConfig, step: Step): Promise<void> {
    if (this.looking) return;
    this.looking = true;
    const need = { now: false, mayStream: false, signal: new AbortController().signal };
    this.serverAway = await this.clipOf(config, step, need).then(
      (clip) => (clip.release(), false),
      (error: unknown) => mayPass(kindOf(error)),
    );
    this.looking = false;
  }
}
