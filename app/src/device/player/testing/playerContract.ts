// What every player must do. It runs in Vitest, Jest and Chromium, so it needs no test runner.
import type { Player, PlayerStatus } from '../Player';

export interface ContractKit {
  player: Player;
  /** The URL of a playable file of this length. */
  urlOf(durationMs: number): string;
  brokenUrl: string;
  wait(ms: number): Promise<unknown>;
}

const trackAt = (id: string, url: string) => ({ id, url, title: id, artist: 'Tones' });

function check(holds: boolean, what: string, status?: unknown): void {
  if (!holds) throw new Error(`Expected ${what}: ${JSON.stringify(status)}`);
}

/** Reads the status on events only, so it also proves that the change was announced. */
function watch({ player, wait }: ContractKit) {
  const seen: PlayerStatus[] = [];
  player.onEvent(async (event) => event === 'changed' && seen.push(await player.status()));
  async function until(wanted: Partial<PlayerStatus>): Promise<PlayerStatus> {
    const fits = (status) => Object.entries(wanted).every(([key, value]) => status[key] === value);
    for (let waitedMs = 0; waitedMs < 20_000 && !seen.some(fits); waitedMs += 20) await wait(20);
    check(seen.some(fits), JSON.stringify(wanted), seen.at(-1));
    return seen.find(fits)!;
  }
  const played = () =>
    [
      ...new Set(seen.filter(({ state }) => state === 'playing').map(({ trackId }) => trackId)),
    ].join();
  return { until, played };
}

export const playerContract: Record<string, (kit: ContractKit) => Promise<void>> = {
  async 'has nothing loaded at first, and takes a pause even so'({ player }) {
    await player.pause();
    const status = await player.status();
    check(status.trackId === null && !status.playWhenReady, 'an empty player', status);
  },

  async 'plays the queue in order, then ends and stays ended'(kit) {
    const { player, urlOf, wait } = kit;
    const { until, played } = watch(kit);
    await player.load(trackAt('a', urlOf(600)), 0);
    await player.append(trackAt('b', urlOf(600)));
    await player.append(trackAt('c', urlOf(600)));
    await player.play();
    const ended = await until({ trackId: 'c', state: 'ended' });
    check(played() === 'a,b,c' && ended.playWhenReady, 'a, b and c', played());
    await player.pause();
    await wait(100);
    check((await player.status()).state === 'ended', 'still ended', await player.status());
  },

  async 'loads paused, and starts where it is asked to'(kit) {
    const { player, urlOf, wait } = kit;
    const { until } = watch(kit);
    await player.load(trackAt('a', urlOf(60_000)), 0);
    await player.play();
    await player.load(trackAt('b', urlOf(61_000)), 30_000);
    await wait(200);
    check(!(await player.status()).playWhenReady, 'a pause after loading');
    await player.play();
    const status = await until({ trackId: 'b', state: 'playing' });
    check(status.positionMs >= 30_000 && status.positionMs < 45_000, 'a start at 30 s', status);
  },

  async 'forgets the start of a track that was replaced before it loaded'(kit) {
    const { player, urlOf } = kit;
    const { until } = watch(kit);
    await player.load(trackAt('a', urlOf(60_000)), 30_000);
    await player.load(trackAt('b', urlOf(61_000)), 0);
    await player.play();
    const status = await until({ trackId: 'b', state: 'playing' });
    check(status.positionMs < 15_000, 'a start at 0', status);
  },

  async 'holds its position while paused'(kit) {
    const { player, urlOf, wait } = kit;
    const { until } = watch(kit);
    await player.load(trackAt('a', urlOf(60_000)), 0);
    await player.play();
    await until({ state: 'playing' });
    await player.pause();
    await wait(300);
    const before = await player.status();
    await wait(300);
    const after = await player.status();
    check(after.state === 'paused' && after.positionMs === before.positionMs, 'no movement', after);
  },

  async 'seeks either way within its track, and keeps what is upcoming'(kit) {
    const { player, urlOf, wait } = kit;
    const { until } = watch(kit);
    await player.load(trackAt('a', urlOf(60_000)), 30_000);
    await player.append(trackAt('b', urlOf(600)));
    await player.play();
    await until({ state: 'playing' });
    await player.seek(5000);
    await wait(300);
    const status = await player.status();
    check(status.positionMs >= 5000 && status.positionMs < 20_000, 'a move to 5 s', status);
    await player.seek(59_000);
    await until({ trackId: 'b', state: 'ended' });
  },

  async 'plays a track that is appended in the last moment'(kit) {
    const { player, urlOf } = kit;
    const { until, played } = watch(kit);
    await player.load(trackAt('a', urlOf(60_000)), 59_600);
    await kit.wait(300);
    await player.append(trackAt('b', urlOf(600)));
    await player.play();
    await until({ trackId: 'b', state: 'ended' });
    check(played() === 'a,b', 'a and b', played());
  },

  async 'drops what is upcoming, and skips on request'(kit) {
    const { player, urlOf } = kit;
    const { until, played } = watch(kit);
    await player.load(trackAt('a', urlOf(60_000)), 0);
    await player.append(trackAt('dropped', urlOf(600)));
    await player.play();
    await until({ state: 'playing' });
    await player.clearUpcoming();
    await player.append(trackAt('b', urlOf(600)));
    await player.skip();
    await until({ trackId: 'b', state: 'ended' });
    check(played() === 'a,b', 'a and b', played());
  },

  async 'stops at a broken track, and plays again after it'(kit) {
    const { player, urlOf, brokenUrl } = kit;
    const { until, played } = watch(kit);
    await player.load(trackAt('a', urlOf(600)), 0);
    await player.append(trackAt('broken', brokenUrl));
    await player.append(trackAt('skipped to', urlOf(600)));
    await player.play();
    const failed = await until({ trackId: 'broken', state: 'failed' });
    check(failed.playWhenReady, 'a failure that is not taken for a pause', failed);
    await player.load(trackAt('b', urlOf(600)), 0);
    await player.play();
    await until({ trackId: 'b', state: 'ended' });
    check(played() === 'a,b', 'a and b', played());
  },
};
