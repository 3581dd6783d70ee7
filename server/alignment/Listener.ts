// Listens to recordings on every core.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import type { Mp3 } from '../media/mp3/readMp3';
import { packagePath } from '../paths';
import { joinFrames, type Frames } from './acoustics/Frames';
import { blocksOf } from './blocks';
import type { Expectation, Hearing } from './Hearing';

const WORKER = packagePath('dist/listen.js');

/** Changes with the model and with the code that listens. */
export const listenerVersion = () =>
  createHash('md5')
    .update(readFileSync(WORKER))
    .update(readFileSync(packagePath('dist/alignment/parameters.bin')))
    .digest('hex')
    .slice(0, 12);

export const THREADS = availableParallelism();
/** Each thread holds about 120 MB, and one file gains little from more, since its search takes one. */
const BLOCKS_AT_ONCE = 4;
const IDLE_MS = 3000;

export class Listener {
  private pool?: Piscina;

  /** Threads start as work arrives: an import that listens to nothing starts none. */
  private run<Result>(
    name: 'score' | 'search',
    task: object,
    handedOver: Uint8Array,
  ): Promise<Result> {
    this.pool ??= new Piscina({
      filename: WORKER,
      minThreads: 0,
      maxThreads: THREADS,
      idleTimeout: IDLE_MS,
    });
    return this.pool.run(task, { name, transferList: [handedOver.buffer as ArrayBuffer] });
  }

  /** `onProgress` is given the share of the recording that has been listened to. */
  async hear(mp3: Mp3, expected?: Expectation, onProgress?: (share: number) => void) {
    const blocks = blocksOf(mp3);
    const inHand = pLimit(BLOCKS_AT_ONCE);
    let done = 0;
    const scoring = blocks.map((takeBlock) =>
      inHand(async () => {
        const block = takeBlock();
        const frames = await this.run<Frames>('score', block, block.bytes);
        onProgress?.(++done / blocks.length);
        return frames;
      }),
    );
    const frames = joinFrames(await Promise.all(scoring.splice(0)));
    return this.run<Hearing>('search', { frames, expected }, frames.costs);
  }

  async close(): Promise<void> {
    await this.pool?.destroy();
  }
}
