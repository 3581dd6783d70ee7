// Keeps the player's queue filled ahead of what is sounding.
import { childOf, wait } from '@/device/signals';
import { mayPass } from '@/library/MediaFailure';
import type { ClipQueue } from './ClipQueue';
import { nextStep } from './plan';
import { kindOf } from './problem';
import { RETRY_MS } from './Recovery';
import { trackOf, type RunHost } from './RunHost';

export class QueueFiller {
  /** One that has met the plan's end or a lasting problem stays here, and is not started again. */
  private filling: AbortController | null = null;

  constructor(
    private readonly host: RunHost,
    private readonly queue: ClipQueue,
    private readonly signal: AbortSignal,
  ) {}

  topUp(positionMs: number): void {
    if (this.filling || !this.queue.wantsMore(positionMs, this.host.config().speed)) return;
    void this.fill((this.filling = childOf(this.signal)).signal, positionMs);
  }

  /** Drops the work under way, so that the next top-up starts afresh. */
  reset(): void {
    this.filling?.abort();
    this.filling = null;
  }

  private async fill(signal: AbortSignal, positionMs: number): Promise<void> {
    const { host, queue } = this;
    try {
      while (!signal.aborted && queue.wantsMore(positionMs, host.config().speed)) {
        const config = host.config();
        const need = { now: false, mayStream: true, signal };
        const clip = await host.clips.prepare(config, nextStep(config, queue.lastStep), need);
        if (!clip) return;
        await host.deck.use(async (player) =>
          signal.aborted ? clip.release() : player.append(trackOf(host, queue.add(clip))),
        );
      }
    } catch (error) {
      // A lasting problem is met again, and shown, when the queue runs out at that step.
      if (!mayPass(kindOf(error))) return;
      await wait(RETRY_MS, signal);
    }
    if (!signal.aborted) this.reset();
  }
}
