// An audio element's Media Source, on which MP3 frames are written and erased by time.
import pLimit from 'p-limit';

const TYPE = 'audio/mpeg';
const A_YEAR_S = 31_536_000;

const nextEvent = (target: EventTarget, ...names: string[]) =>
  new Promise<void>((resolve) => {
    const heard = new AbortController();
    for (const name of names)
      target.addEventListener(name, () => (heard.abort(), resolve()), { signal: heard.signal });
  });

export interface Placing {
  /** Where the first frame goes. Without it, straight after the frames last written. */
  atMs?: number;
  /** Audio outside these is trimmed, to the sample. */
  fromMs: number;
  toMs: number;
}

export class Tape {
  static isSupported = () =>
    typeof MediaSource !== 'undefined' && MediaSource.isTypeSupported(TYPE);

  private readonly source = new MediaSource();
  private readonly inTurn = pLimit(1);
  private readonly buffer: Promise<SourceBuffer | null>;

  constructor(private readonly element: HTMLAudioElement) {
    const url = (element.src = URL.createObjectURL(this.source));
    this.buffer = nextEvent(this.source, 'sourceopen').then(() => {
      URL.revokeObjectURL(url);
      // The element may have been given another tape since the event was queued.
      if (this.source.readyState === 'closed') return null;
      // Lets the element seek to audio that is still on its way.
      this.source.setLiveSeekableRange(0, A_YEAR_S);
      return this.source.addSourceBuffer(TYPE);
    });
  }

  get positionMs(): number {
    return this.element.currentTime * 1000;
  }

  /** Browsers drop what has been played once they hold enough. */
  get oldestMs(): number {
    const { buffered } = this.element;
    return buffered.length > 0 ? buffered.start(0) * 1000 : 0;
  }

  /** Resolves when the position may have changed, or the tape has been replaced. */
  moved(): Promise<void> {
    return nextEvent(this.element, 'timeupdate', 'seeking', 'emptied');
  }

  write(frames: Uint8Array, { atMs, fromMs, toMs }: Placing, signal: AbortSignal): Promise<void> {
    return this.change((buffer) => {
      signal.throwIfAborted();
      if (atMs !== undefined) buffer.timestampOffset = atMs / 1000;
      buffer.appendWindowEnd = Infinity;
      buffer.appendWindowStart = fromMs / 1000;
      buffer.appendWindowEnd = toMs / 1000;
      buffer.appendBuffer(frames as Uint8Array<ArrayBuffer>);
    });
  }

  eraseFrom(fromMs: number): Promise<void> {
    return this.change((buffer) => {
      if (fromMs / 1000 < this.source.duration) buffer.remove(fromMs / 1000, Infinity);
    });
  }

  /** Until it is told that nothing follows, the element holds back its last moments. */
  close(): Promise<void> {
    return this.change(() => this.source.readyState === 'open' && this.source.endOfStream());
  }

  private change(apply: (buffer: SourceBuffer) => unknown): Promise<void> {
    return this.inTurn(async () => {
      const buffer = await this.buffer;
      if (!buffer || this.source.readyState === 'closed') return;
      apply(buffer);
      if (buffer.updating) await nextEvent(buffer, 'updateend');
    });
  }
}
