// Decides which packs run, and moves each through its states.
import { SURAHS } from '@core/surahs';
import type { Network } from '@/device/network/Network';
import { NotEnoughStorageError } from '@/device/transfer/Transfer';
import { CodedError, toFailure, type Failure } from '@/failures/Failure';
import { fetchAudioPack } from './fetchAudioPack';
import { fetchTextPack } from './fetchTextPack';
import type { DownloadDevices } from './job';
import { holdReason, isActive, storedBytes, union } from './pack';
import type { AudioPack, DownloadPack, TextPack } from './pack';
import { removeSurah } from './removeSurah';
import { readStoredSet } from './storedSet';

/** Where packs are kept between launches. */
export interface PackRecords {
  /** By id, oldest first. */
  all(): Record<string, DownloadPack>;
  save(pack: DownloadPack): void;
  drop(id: string): void;
}

export interface ManagerOptions extends DownloadDevices {
  records: PackRecords;
  network: Network;
  wifiOnly(): boolean;
  inForeground(): boolean;
  /** A pack failed or was refused. */
  onProblem(problem: Failure): void;
}

interface Run {
  lane: string;
  hurried: boolean;
  stop(): void;
  ended: Promise<void>;
}

export type DownloadManager = ReturnType<typeof createDownloadManager>;

const ALL_SURAHS = SURAHS.map(({ number }) => number);

/** One pack runs in each lane. Each text has its own, so it waits for no reciter and no failing text. */
const laneOf = ({ kind, id }: DownloadPack) => (kind === 'translationText' ? id : 'audio');

const isHurried = (pack: DownloadPack) => 'surahsFirst' in pack && pack.surahsFirst.length > 0;

/** A failure that names no file is put down to the whole pack. */
function asProblem({ name }: DownloadPack, error: unknown): Failure {
  const cause = toFailure(error, 'detail');
  const isWorded = cause.cause !== undefined || error instanceof NotEnoughStorageError;
  return isWorded ? cause : { code: 'downloadFailed', facts: { name }, cause };
}

export function createDownloadManager(options: ManagerOptions) {
  const { records, network, wifiOnly, inForeground, onProblem, ...devices } = options;
  const runs = new Map<string, Run>();
  /** The latest piece of work on each pack's files, other than fetching. */
  const tending = new Map<string, Promise<void>>();
  /** Packs that lost the server while the phone was saving power. */
  const parked = new Set<string>();

  const find = (id: string) => records.all()[id];

  function update(id: string, changes: Partial<DownloadPack>): void {
    const pack = find(id);
    const updatedAt = new Date().toISOString();
    if (pack) records.save({ ...pack, ...changes, updatedAt } as DownloadPack);
  }

  const workOn = <Pack extends DownloadPack>(id: string) => ({
    ...devices,
    pack: () => find(id) as Pack,
    update: (changes: Partial<Pack>) => update(id, changes as Partial<DownloadPack>),
  });

  function halt(pack: DownloadPack, state: DownloadPack['state'], problem?: Failure): void {
    const emptied = laneOf(pack) === 'audio' && { surahsQueued: [], surahsFirst: [] };
    update(pack.id, { state, problem, ...emptied });
    runs.get(pack.id)?.stop();
  }

  function haltWithProblem(pack: DownloadPack, error: unknown): void {
    const problem = asProblem(pack, error);
    if (problem.cause?.code === 'offline' && !inForeground()) {
      parked.add(pack.id);
      return runs.get(pack.id)?.stop();
    }
    const refused = storedBytes(pack) === 0 ? 'notStarted' : 'paused';
    halt(pack, error instanceof NotEnoughStorageError ? refused : 'failed', problem);
    onProblem(problem);
  }

  async function run({ id, kind }: DownloadPack, signal: AbortSignal): Promise<void> {
    const fail = (error: unknown) => void (signal.aborted || haltWithProblem(find(id)!, error));
    await (
      kind === 'translationText'
        ? fetchTextPack({ ...workOn<TextPack>(id), signal, fail })
        : fetchAudioPack({ ...workOn<AudioPack>(id), signal, fail })
    ).catch(fail);

    const pack = find(id);
    if (pack?.state !== 'downloading') return;
    const askedForMore = pack.kind !== 'translationText' && pack.surahsQueued.length > 0;
    if (signal.aborted || askedForMore) update(id, { state: 'queued' });
    else update(id, { state: pack.bytesDone === pack.bytesTotal ? 'complete' : 'paused' });
  }

  /** Starts and stops packs to suit the connection and the Wi-Fi-only setting. */
  function reschedule(): void {
    if (holdReason(network.current(), wifiOnly())) return runs.forEach(({ stop }) => stop());
    const ready = Object.values(records.all()).filter(
      (pack) => isActive(pack) && !tending.has(pack.id) && !parked.has(pack.id),
    );
    for (const pack of union(ready.filter(isHurried), ready)) {
      const [lane, hurried] = [laneOf(pack), isHurried(pack)];
      const running = [...runs.values()].find((other) => other.lane === lane);
      if (running && hurried && !running.hurried) running.stop();
      // Another tab may be downloading it.
      if (running || pack.state !== 'queued') continue;
      const controller = new AbortController();
      const ended = run(pack, controller.signal).finally(() => {
        runs.delete(pack.id);
        reschedule();
      });
      runs.set(pack.id, { lane, hurried, stop: () => controller.abort(), ended });
      update(pack.id, { state: 'downloading' });
    }
  }

  /** Works on a pack's files while nothing is fetched into it. */
  function tend(id: string, work: () => Promise<void>): Promise<void> {
    const running = runs.get(id);
    const done: Promise<void> = Promise.allSettled([tending.get(id), running?.ended])
      .then(() => find(id) && work())
      .finally(() => {
        if (tending.get(id) === done) tending.delete(id);
        reschedule();
      });
    tending.set(id, done);
    running?.stop();
    return done;
  }

  function deleting(id: string, work: () => Promise<void>): Promise<void> {
    return tend(id, work).catch((error: unknown) => {
      const cause = toFailure(error, 'detail');
      haltWithProblem(find(id)!, new CodedError('deleteFailed', { cause }));
    });
  }

  async function removeFiles(pack: DownloadPack): Promise<void> {
    if (pack.kind === 'translationText') return devices.editions.remove(pack.refId);
    // Said first, so that no surah counts as downloaded after a kill in mid-delete.
    update(pack.id, { surahsDone: [], coverage: [], uncounted: true });
    devices.transfer.discardPartial(`${pack.source.id}/`);
    await devices.files.remove(pack.source.id);
  }

  function enqueue(pack: DownloadPack): void {
    const state = pack.state === 'downloading' ? pack.state : 'queued';
    parked.delete(pack.id);
    records.save({ ...pack, state, problem: undefined, updatedAt: new Date().toISOString() });
    reschedule();
  }

  // What was running when the app was killed.
  for (const pack of Object.values(records.all())) {
    if (pack.state === 'downloading') update(pack.id, { state: 'queued' });
  }

  /** Gives another chance to the packs that stopped while the app was away. */
  function wake(): void {
    parked.clear();
    reschedule();
  }

  network.subscribe(wake);
  reschedule();

  return {
    reschedule,
    wake,

    /** Downloads an offered pack. Surahs that are named go before every other download. */
    start(offer: DownloadPack, surahs = ALL_SURAHS): void {
      const stored = find(offer.id);
      if (offer.kind === 'translationText') {
        return stored && isActive(stored) ? undefined : enqueue(offer);
      }
      const begun = stored?.kind === offer.kind && stored.state !== 'notStarted';
      const pack = begun ? stored : offer;
      enqueue({
        ...pack,
        source: offer.source,
        surahsFirst: union(pack.surahsFirst, surahs === ALL_SURAHS ? [] : surahs),
        // The size of a part is known once the manifest is.
        bytesTotal: begun || surahs === ALL_SURAHS ? pack.bytesTotal : 0,
        surahsWanted: union(pack.surahsWanted, surahs),
        surahsQueued: union(pack.surahsQueued, surahs),
      });
    },

    /** Follows a change on the server: installs a newer text, or a set's new timings and audio. */
    refresh(offer: DownloadPack): void {
      const stored = find(offer.id);
      runs.get(offer.id)?.stop();
      if (offer.kind === 'translationText') enqueue(offer);
      else if (stored?.kind === offer.kind)
        enqueue({ ...stored, source: offer.source, listing: offer.listing } as AudioPack);
    },

    pause(id: string): void {
      const pack = find(id);
      if (pack && isActive(pack)) halt(pack, 'paused');
    },

    /** Also retries a failed pack. */
    resume(id: string): void {
      const pack = find(id);
      if (!pack) return;
      if (pack.kind === 'translationText') enqueue(pack);
      else enqueue({ ...pack, surahsQueued: union(pack.surahsQueued, pack.surahsWanted) });
    },

    /** Reads from the device what an audio pack holds. */
    recount: (id: string) =>
      tend(id, async () => {
        const stored = await readStoredSet(devices, find(id)!.source.id);
        update(id, { ...stored.holdings(), uncounted: undefined });
      }),

    async remove(id: string): Promise<void> {
      const pack = find(id);
      if (!pack) return;
      halt(pack, 'notStarted');
      await deleting(id, async () => {
        await removeFiles(pack);
        // The listener may have asked for it again meanwhile.
        if (find(id)?.state === 'notStarted') records.drop(id);
      });
    },

    removeSurah: (id: string, surah: number) =>
      deleting(id, async () => {
        const work = workOn<AudioPack>(id);
        await removeSurah(work, surah);
        const { surahBytes, surahsWanted, state } = work.pack();
        const wantsMore = state !== 'complete' && surahsWanted.length > 0;
        if (Object.keys(surahBytes).length === 0 && !wantsMore) records.drop(id);
      }),
  };
}
