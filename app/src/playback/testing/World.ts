// A real session among fakes, on Vitest's fake clock.
import { vi } from 'vitest';
import { formatRef, parseRef } from '@core/reference';
import { createMemoryFiles } from '@/device/files/testing/memoryFiles';
import { createFakeNetwork } from '@/device/network/testing/fakeNetwork';
import { FakePlayer } from '@/device/player/testing/FakePlayer';
import { BadAnswer } from '@/library/BadAnswer';
import type { PlaybackConfig } from '../config';
import { DEFAULT_OPTIONS, type Place } from '../options';
import type { Step } from '../plan';
import { Session, type SessionState } from '../Session';
import { Sources } from '../Sources';
import { decode, fakeSet, fileOf, type FakeSet, type FakeSound } from './fakeMedia';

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

export class World {
  readonly network = createFakeNetwork();
  readonly cache = createMemoryFiles();
  readonly downloads = createMemoryFiles();
  readonly player = new FakePlayer<FakeSound>((url) => this.open(url));
  readonly session: Session;
  config: PlaybackConfig & { reciter?: FakeSet; translationAudio?: FakeSet };
  state: SessionState = { step: null, word: null, playing: false, loading: false, problem: null };
  /** Each step as it was highlighted. */
  readonly shown: Step[] = [];
  place: Place | null = null;
  notices = 0;
  finished = 0;
  reachable = true;
  latencyMs: (url: string) => number = () => 40;
  /** Replaces a file's bytes; null is a 404. */
  tamper: (url: string, bytes: Uint8Array) => Uint8Array | null = (_, bytes) => bytes;
  /** Delivers half of the body and no error, as Android's fetch does when the connection breaks. */
  breaksOff: (url: string) => boolean = () => false;
  private readonly log: { label: string; loading: number; ms: number; wallMs: number }[] = [];
  private readonly sets = new Map<string, FakeSet>();

  constructor(config: Partial<World['config']> = {}) {
    this.config = {
      ...DEFAULT_OPTIONS,
      once: false,
      hasRecordings: true,
      reciter: fakeSet('reciter'),
      translationAudio: fakeSet('english'),
      ...config,
    };
    const { cache, downloads } = this;
    const sources = new Sources({
      cache,
      downloads,
      request: this.request,
      resolveUrl: (url) => url,
    });
    const owner = {
      refreshCatalog: async () => this.reachable,
      onState: (state: SessionState) => {
        if (state.step && JSON.stringify(state.step) !== JSON.stringify(this.state.step))
          this.shown.push(state.step);
        this.state = state;
      },
      onPlace: (place: Place) => void (this.place = place),
      onTranslationPassed: () => void this.notices++,
      onSleep: () => this.configure({ sleepAt: null }),
      onFinished: () => void this.finished++,
    };
    this.session = new Session(this.player, sources, this.network, owner, this.config);
    this.configure({});
    this.player.engine.onHeard = ({ sound, loading, fromMs, toMs, wallMs }) => {
      for (let at = fromMs; at < toMs; at = sound.frameEnd(at)) {
        const label = sound.labelAt(at);
        const ms = Math.min(toMs, sound.frameEnd(at)) - at;
        const last = this.log.at(-1);
        if (last?.label !== label || last.loading !== loading)
          this.log.push({ label, loading, ms: 0, wallMs: 0 });
        this.log.at(-1)!.ms += ms;
        this.log.at(-1)!.wallMs += (wallMs * ms) / (toMs - fromMs);
      }
    };
  }

  configure(change: Partial<World['config']>): void {
    this.config = { ...this.config, ...change };
    for (const set of [this.config.reciter, this.config.translationAudio])
      if (set) this.sets.set(set.id, set);
    this.session.configure(this.config);
  }

  async playFrom(text: string, forMs = 0): Promise<this> {
    this.session.moveTo(ref(text));
    this.session.play();
    return this.wait(forMs);
  }

  async wait(ms: number): Promise<this> {
    await vi.advanceTimersByTimeAsync(ms);
    return this;
  }

  /** A stream in progress breaks with the connection. */
  setOnline(online: boolean): void {
    this.reachable = online;
    this.network.set({ online });
    const { engine } = this.player;
    if (!online && engine.phase === 'ready' && !engine.track!.url.startsWith('memory:'))
      engine.fail();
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

  get sounding(): string | null {
    const { running, sound, positionMs } = this.player.engine;
    return running ? sound!.labelAt(positionMs) : null;
  }

  get highlighted(): string | null {
    return this.state.step && nameStep(this.state.step);
  }

  private async serve(url: string): Promise<Uint8Array> {
    if (this.reachable) await new Promise((resolve) => setTimeout(resolve, this.latencyMs(url)));
    if (!this.reachable) throw new TypeError('Network request failed');
    const [, id, name] = url.split('/');
    const bytes = this.tamper(url, fileOf(this.sets.get(id!)!, name!));
    if (!bytes) throw new BadAnswer('404');
    return bytes;
  }

  private readonly request = async (url, { range } = { range: undefined }) => {
    const bytes = (await this.serve(url)).slice(range?.startByte, range?.endByte);
    const headers = new Headers(
      url.endsWith('.mp3') ? { 'content-length': `${bytes.length}` } : {},
    );
    const arrived = this.breaksOff(url) ? bytes.slice(0, bytes.length / 2) : bytes;
    return { headers, arrayBuffer: async () => arrived.buffer } as Response;
  };

  private async open(url: string): Promise<FakeSound> {
    if (!url.startsWith('memory:')) return decode(await this.serve(url));
    const files = this.cache.openUrls.has(url) ? this.cache : this.downloads;
    return decode(files.contents.get(files.openUrls.get(url)!)!);
  }
}
