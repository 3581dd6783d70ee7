// Works out what track-player is really doing, which its own state does not always say.
import TrackPlayer, { State } from 'react-native-track-player';
import type { PlayerStatus } from './Player';

/** A position that has stood for this long is not playing. */
const STANDSTILL_MS = 400;

export class NativeStatusReader {
  private last = { trackId: null as string | null, positionMs: 0, advancedAt: -Infinity };

  /** A jump to this position is no sign of sound. */
  expectPosition(positionMs: number): void {
    this.last = { trackId: null, positionMs, advancedAt: -Infinity };
  }

  async read(): Promise<PlayerStatus> {
    const [track, progress, { state }, playWhenReady, trackAfter] = await Promise.all([
      TrackPlayer.getActiveTrack(),
      TrackPlayer.getProgress(),
      TrackPlayer.getPlaybackState(),
      TrackPlayer.getPlayWhenReady(),
      TrackPlayer.getActiveTrack(),
    ]);
    // The track changed between the calls, so the position may be either one's.
    if (track?.id !== trackAfter?.id) return this.read();
    const trackId = (track?.id as string | undefined) ?? null;
    const [positionMs, durationMs] = [progress.position * 1000, progress.duration * 1000];
    const advancing = this.isAdvancing(trackId, positionMs);

    function ourState(): PlayerStatus['state'] {
      if (state === State.Error) return 'failed';
      // Pausing an ended queue hides that it ended, and Play would then do nothing.
      const atEnd = durationMs > 0 && positionMs >= durationMs;
      if (state === State.Ended || (state === State.Paused && atEnd)) return 'ended';
      if (!playWhenReady) return 'paused';
      // iOS can stay in Ready while it sounds.
      return state === State.Playing || (state === State.Ready && advancing)
        ? 'playing'
        : 'loading';
    }
    return { trackId, state: ourState(), playWhenReady, positionMs, durationMs };
  }

  private isAdvancing(trackId: string | null, positionMs: number): boolean {
    const { last } = this;
    const beforeMs = (last.trackId ?? trackId) === trackId ? last.positionMs : 0;
    const advanced = Math.round(positionMs) > Math.round(beforeMs);
    this.last = {
      trackId,
      positionMs: Math.max(positionMs, beforeMs),
      advancedAt: advanced ? Date.now() : last.advancedAt,
    };
    return Date.now() - this.last.advancedAt < STANDSTILL_MS;
  }
}
