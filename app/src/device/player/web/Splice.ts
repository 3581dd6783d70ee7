// One track's stretch of the tape. It is written after the one before it, a little ahead of play.
import type { Track } from '../Player';
import { FrameSplitter } from './FrameSplitter';
import { readTrack } from './readTrack';
import type { Tape } from './Tape';

const AHEAD_MS = 60_000;
const RETRY_WHILE_MS = 2500;

/** A cut starts a few frames before the end of the one that it follows in their file. */
function sharedBytes(before: Track | undefined, { cutFrom: later }: Track): number {
  const earlier = before?.cutFrom;
  if (!earlier || earlier.file !== later?.file || later.endByte <= earlier.endByte) return 0;
  return Math.max(0, earlier.endByte - later.startByte);
}

export class Splice {
  /** On the tape. Null until the track before has been written. */
  startMs: number | null = null;
  /** On the tape: how far it has been written. */
  endMs = 0;
  state: 'writing' | 'whole' | 'failed' = 'writing';
  private readonly written: Promise<void>;
  private readonly dropping = new AbortController();
  private readonly splitter: FrameSplitter;
  private cutMs = Infinity;

  constructor(
    readonly track: Track,
    private readonly tape: Tape,
    before: Splice | undefined,
    onSettled: () => void,
  ) {
    this.splitter = new FrameSplitter(sharedBytes(before?.track, track));
    this.written = this.startAfter(before)
      .then(() => this.write())
      .then(
        () => (this.state = 'whole'),
        // The owner fetches the file itself, and so learns the cause.
        () => (this.state = this.endMs >= this.cutMs ? 'whole' : 'failed'),
      )
      .then(onSettled);
  }

  /** Where on the tape the track's own time zero is. */
  get zeroMs(): number {
    const { sharedMs, droppedMs } = this.splitter;
    return (this.startMs ?? 0) - (this.track.entry?.ms ?? sharedMs) - droppedMs;
  }

  drop(): void {
    this.dropping.abort();
  }

  async cutAt(trackMs: number): Promise<void> {
    this.cutMs = this.zeroMs + trackMs;
    if (this.endMs < this.cutMs) return;
    this.endMs = this.cutMs;
    this.state = 'whole';
    this.drop();
    await this.tape.eraseFrom(this.cutMs);
  }

  private async startAfter(before?: Splice): Promise<void> {
    await before?.written;
    if (before?.state === 'failed') throw new Error('The track before it failed');
    this.startMs = this.endMs = before?.endMs ?? 0;
  }

  private async write(): Promise<void> {
    await readTrack(this.track, {
      signal: this.dropping.signal,
      take: (chunk) => this.take(chunk),
      mayRetry: () => this.endMs - this.tape.positionMs > RETRY_WHILE_MS,
    });
    if (this.endMs === this.startMs) throw new Error('No audio');
  }

  private async take(chunk: Uint8Array): Promise<boolean> {
    const { splitter, tape } = this;
    const { signal } = this.dropping;
    const fromMs = this.startMs!;
    const isFirst = splitter.framesMs === 0;
    const frames = splitter.take(chunk);
    if (frames.length === 0) return true;

    const firstFrameMs = fromMs - splitter.skippedMs;
    const toMs = Math.min(this.cutMs, fromMs + splitter.lengthMs);
    this.endMs = Math.max(fromMs, Math.min(toMs, firstFrameMs + splitter.framesMs));
    await tape
      .write(frames, { atMs: isFirst ? firstFrameMs : undefined, fromMs, toMs }, signal)
      .catch((error: unknown) => this.dropping.abort(error));
    while (!signal.aborted && this.endMs - tape.positionMs > AHEAD_MS) await tape.moved();
    signal.throwIfAborted();
    return this.endMs < this.cutMs;
  }
}
