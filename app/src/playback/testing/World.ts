// Real playback among fakes, on Vitest's fake clock.
import { vi } from 'vitest';
import { formatRef, parseRef } from '@core/reference';
import { createMemoryFiles } from '@/device/files/testing/memoryFiles';
import { FakePlayer } from '@/device/player/testing/FakePlayer';
import { createFakeSpeech } from '@/device/speech/testing/fakeSpeech';
import { fetchMedia } from '@/library/fetchMedia';
import { MediaFailure } from '@/library/MediaFailure';
import { ClipMaker } from '../clips/ClipMaker';
import { setOf, type PlaybackConfig } from '../config';
import { DEFAULT_OPTIONS, type Place } from '../options';
import type { Step } from '../plan';
import { Playback } from '../Playback';
import { withSpeech } from '../speech/withSpeech';
import type { PlaybackState } from '../state';
import { decode, fakeSet, fileOf, FRAME_MS, md5, type FakeSet, type FakeSound } from './fakeMedia';
import { FakeServer } from './FakeServer';

export const ref = (text: string) => parseRef(text)!;
export const range = (from: string, to: string) => ({ from: ref(from), to: ref(to) });

export const nameStep = ({ kind, ref }: Step) =>
  ({
    basmala: 'B',
    silence: 'silence',
    recitation: formatRef(ref),
    translation: `${formatRef(ref)} translated`,
  })[kind];

/** The most of a neighbouring ayah that may be heard at a cut. */
export const LEAK_MS = 30;

interface Heard {
  label: string;
  voice: number;
  words: number[];
  loading: number;
  ms: number;
  wallMs: number;
}

export class World {
  readonly server = new FakeServer();
  readonly cache = createMemoryFiles();
  readonly downloads = createMemoryFiles();
  readonly player = new FakePlayer<FakeSound>((url) => this.open(url));
  readonly speech = createFakeSpeech('tr-TR');
  readonly clips: ClipMaker;
  readonly playback: Playback;
  config: PlaybackConfig & { reciter?: FakeSet; translationAudio?: FakeSet };
  state: PlaybackState = { phase: { is: 'paused' }, step: null, word: null };
  /** Each step as it was highlighted. */
  readonly shown: Step[] = [];
  place: Place | null = null;
  notices = 0;
  finished = 0;
  private online = true;
  private readonly log: Heard[] = [];

  constructor(config: Partial<World['config']> = {}) {
    vi.stubGlobal('fetch', this.server.fetch);
    this.config = {
      ...DEFAULT_OPTIONS,
      phrase: null,
      hasRecordings: true,
      reciter: fakeSet('reciter'),
      translationAudio: fakeSet('english'),
      ...config,
    };
    this.clips = new ClipMaker({
      cache: this.cache,
      downloads: this.downloads,
      fetchMedia,
      speech: this.speech,
      translationOf: async (_, ref) => `Ayet ${formatRef(ref)}`,
      isOnline: () => this.online,
      resolveUrl: (url) => url,
      md5Of: async (bytes) => md5(bytes),
      refreshCatalog: async () => {
        if (!this.server.reachable) throw new MediaFailure('offline');
      },
    });
    const owner = {
      captionOf: (step, phase) => ({
        title: nameStep(step),
        artist: phase.problem ?? setOf(this.config, step)?.name,
      }),
      onState: (state: PlaybackState) => {
        if (state.step && state.step !== this.state.step) this.shown.push(state.step);
        this.state = state;
      },
      onPlace: (place: Place) => void (this.place = place),
      onTranslationPassed: () => void this.notices++,
      onSleep: () => this.configure({ sleepAt: null }),
      onFinished: () => void this.finished++,
    };
    this.playback = new Playback(
      withSpeech(this.player, this.speech),
      this.clips,
      owner,
      this.config,
    );
    this.configure({});
    this.player.engine.onHeard = ({ sound, loading, fromMs, toMs, wallMs }) => {
      for (let at = fromMs, end; at < toMs; at = end) {
        end = Math.min(toMs, (Math.floor(at / FRAME_MS) + 1) * FRAME_MS);
        const { label, word, voice } = sound.frameAt(at);
        const last = this.log.at(-1);
        if (last?.label !== label || last.loading !== loading)
          this.log.push({ label, voice, loading, words: [], ms: 0, wallMs: 0 });
        const heard = this.log.at(-1)!;
        if (heard.words.at(-1) !== word) heard.words.push(word);
        heard.ms += end - at;
        heard.wallMs += (wallMs * (end - at)) / (toMs - fromMs);
      }
    };
  }

  configure(change: Partial<World['config']>): void {
    this.config = { ...this.config, ...change };
    const { reciter, translationAudio, standIn } = this.config;
    for (const set of [reciter, translationAudio, standIn?.reciter])
      if (set) this.server.sets.set(set.id, set);
    this.playback.configure(this.config);
  }

  async playFrom(text: string, forMs = 0): Promise<this> {
    this.playback.moveTo(ref(text));
    this.playback.play();
    return this.wait(forMs);
  }

  async wait(ms: number): Promise<this> {
    await vi.advanceTimersByTimeAsync(ms);
    return this;
  }

  /** A stream in progress breaks with the connection. */
  setOnline(online: boolean): void {
    this.online = this.server.reachable = online;
    if (!online) this.breakStream();
  }

  breakStream(): void {
    const { engine } = this.player;
    if (engine.phase === 'ready' && !engine.track!.url.startsWith('memory:')) engine.fail();
  }

  download(set: FakeSet, ...names: string[]): void {
    for (const name of names) this.downloads.contents.set(`${set.id}/${name}`, fileOf(set, name));
  }

  /** Everything that came out of the speaker, with its length in the recording and on the clock. */
  get heardInFull() {
    this.player.engine.change();
    return this.log.map((one) => ({
      ...one,
      ms: Math.round(one.ms),
      wallMs: Math.round(one.wallMs),
    }));
  }

  get heard(): string[] {
    return this.heardInFull.filter(({ wallMs }) => wallMs > LEAK_MS).map(({ label }) => label);
  }

  get spoken(): string[] {
    return this.heard.filter((label) => label !== 'silence');
  }

  totalMs(label: string): number {
    return this.heardInFull.reduce((sum, one) => sum + (one.label === label ? one.ms : 0), 0);
  }

  get sounding(): string | null {
    const { running, sound, positionMs } = this.player.engine;
    return running ? sound!.frameAt(positionMs).label : null;
  }

  get highlighted(): string | null {
    return this.state.step && nameStep(this.state.step);
  }

  /** The phase, or the problem that it is stuck on. */
  get status(): string {
    const { phase } = this.state;
    return phase.is === 'stuck' ? phase.problem : phase.is;
  }

  private async open(url: string): Promise<FakeSound> {
    if (!url.startsWith('memory:'))
      return decode(new Uint8Array(await (await this.server.fetch(url)).arrayBuffer()));
    const files = this.cache.openUrls.has(url) ? this.cache : this.downloads;
    return decode(files.contents.get(files.openUrls.get(url)!)!);
  }
}
