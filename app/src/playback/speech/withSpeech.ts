// A player that can also speak. A spoken track is a silent file, which keeps a locked phone awake and
// its buttons working; the voice reads while that file plays, and ends it.
import type { Player, PlayerEvent, PlayerStatus, Script, Track } from '@/device/player/Player';
import type { Speech } from '@/device/speech/Speech';

interface Reading {
  trackId: string;
  script: Script;
  /** Android cannot pause a voice, so play goes on from the start of this part. */
  partsSaid: number;
  state: 'reading' | 'ended' | 'failed';
  aloud: AbortController | null;
}

export function withSpeech(player: Player, speech: Pick<Speech, 'say'>): Player {
  let tracks: Track[] = [];
  let reading: Reading | null = null;
  let speed = 1;
  let notify: (event: PlayerEvent) => void = () => {};

  function hush(): void {
    reading?.aloud?.abort();
    if (reading) reading.aloud = null;
  }

  async function readAloud(one: Reading): Promise<void> {
    const { signal } = (one.aloud = new AbortController());
    const { parts, voice } = one.script;
    try {
      for (; one.partsSaid < parts.length; one.partsSaid++) {
        await speech.say(parts[one.partsSaid]!, voice, speed, signal);
        if (signal.aborted) return;
      }
      one.state = 'ended';
    } catch {
      // Its owner learns of it from the status, and goes on without the voice.
      one.state = 'failed';
    }
    notify('changed');
  }

  function keepUpWith(trackId: string | null): void {
    if (reading?.trackId === trackId) return;
    hush();
    tracks = tracks.slice(
      Math.max(
        0,
        tracks.findIndex(({ id }) => id === trackId),
      ),
    );
    const script = tracks[0]?.id === trackId ? tracks[0]?.script : undefined;
    reading = script
      ? { trackId: trackId!, script, partsSaid: 0, state: 'reading', aloud: null }
      : null;
  }

  async function status(): Promise<PlayerStatus> {
    const now = await player.status();
    keepUpWith(now.trackId);
    if (!reading) return now;
    if (reading.state === 'ended' && tracks.length > 1) {
      // The track stays known as a silent one, since a phone may name it for a moment yet.
      tracks[0] = { ...tracks[0]!, script: undefined };
      reading = null;
      await player.skip();
      return status();
    }
    if (reading.state !== 'reading') return { ...now, state: reading.state };
    if (!now.playWhenReady || now.state === 'ended') hush();
    else if (now.state === 'playing' && !reading.aloud) void readAloud(reading);
    return now;
  }

  return {
    ...player,
    get seamless() {
      return player.seamless;
    },
    status,
    load(track, startMs) {
      keepUpWith(null);
      tracks = [track];
      return player.load(track, startMs);
    },
    append: (track) => (tracks.push(track), player.append(track)),
    async clearUpcoming() {
      await player.clearUpcoming();
      keepUpWith((await player.status()).trackId);
      tracks = tracks.slice(0, 1);
    },
    pause: () => (hush(), player.pause()),
    setSpeed: (rate) => player.setSpeed((speed = rate)),
    onEvent: (listener) => player.onEvent((notify = listener)),
  };
}
