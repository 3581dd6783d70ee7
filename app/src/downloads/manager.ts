// Decides which packs run, and moves each through its states.
import { SURAHS } from '@core/surahs';
import type { Network } from '@/device/network/Network';
import { NotEnoughStorageError } from '@/device/transfer/Transfer';
import { CodedError, toFailure, type Failure } from '@/failures/Failure';
import { fetchAudioPack } from './fetchAudioPack';
import { fetchTextPack } from './fetchTextPack';
import type { DownloadDevices, Job } from './job';
import { holdReason, isActive, type AudioPack, type DownloadPack, type TextPack } from './pack';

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
  /** A pack failed or was refused. */
  onProblem(problem: Failure): void;
}

export type DownloadManager = ReturnType<typeof createDownloadManager>;

const ALL_SURAHS = SURAHS.map(({ number }) => number);
const union = (first: number[], second: number[]) => [...new Set([...first, ...second])];

/** One pack runs in each lane, so a translation's text never waits for a whole reciter. */
const laneOf = ({ kind }: DownloadPack) => (kind === 'translationText' ? 'text' : 'audio');

export function createDownloadManager(options: ManagerOptions) {
  const { records, network, wifiOnly, onProblem, ...devices } = options;
  const runs = new Map<string, { lane: string; stop(): void; ended: Promise<void> }>();
  const removing = new Set<string>();

  const find = (id: string) => records.all()[id];

  function update(id: string, changes: Partial<AudioPack> | Partial<TextPack>): void {
    const pack = find(id);
    const updatedAt = new Date().toISOString();
    if (pack) records.save({ ...pack, ...changes, updatedAt } as DownloadPack);
  }

  function halt(pack: DownloadPack, state: DownloadPack['state'], problem?: Failure): void {
    update(pack.id, { state, problem, ...(laneOf(pack) === 'audio' && { surahsQueued: [] }) });
    runs.get(pack.id)?.stop();
  }

  function haltWithProblem(pack: DownloadPack, error: unknown): void {
    const problem = toFailure(error);
    const refused = pack.filesDone === 0 ? 'notStarted' : 'paused';
    halt(pack, error instanceof NotEnoughStorageError ? refused : 'failed', problem);
    onProblem(problem);
  }

  async function run({ id, kind }: DownloadPack, controller: AbortController): Promise<void> {
    const { signal } = controller;
    const job: Job<DownloadPack> = {
      ...devices,
      signal,
      pack: () => find(id)!,
      update: (changes) => update(id, changes),
      fail: (error) => !signal.aborted && haltWithProblem(job.pack(), error),
    };
    await (
      kind === 'translationText'
        ? fetchTextPack(job as Job<TextPack>)
        : fetchAudioPack(job as Job<AudioPack>)
    ).catch(job.fail);

    const pack = job.pack();
    if (pack.state !== 'downloading') return;
    const askedForMore = pack.kind !== 'translationText' && pack.surahsQueued.length > 0;
    if (signal.aborted || askedForMore) update(id, { state: 'queued' });
    else update(id, { state: pack.bytesDone === pack.bytesTotal ? 'complete' : 'paused' });
  }

  /** Starts and stops packs to suit the connection and the Wi-Fi-only setting. */
  function reschedule(): void {
    if (holdReason(network.current(), wifiOnly())) return runs.forEach(({ stop }) => stop());
    for (const pack of Object.values(records.all())) {
      const lane = laneOf(pack);
      const busy = [...runs.values()].some((other) => other.lane === lane);
      if (pack.state !== 'queued' || busy || removing.has(pack.id)) continue;
      const controller = new AbortController();
      const ended = run(pack, controller).finally(() => {
        runs.delete(pack.id);
        reschedule();
      });
      runs.set(pack.id, { lane, stop: () => controller.abort(), ended });
      update(pack.id, { state: 'downloading' });
    }
  }

  function enqueue(pack: DownloadPack): void {
    const state = pack.state === 'downloading' ? pack.state : 'queued';
    records.save({ ...pack, state, problem: undefined, updatedAt: new Date().toISOString() });
    reschedule();
  }

  // What was running when the app was killed.
  for (const pack of Object.values(records.all())) {
    if (pack.state === 'downloading') update(pack.id, { state: 'queued' });
  }
  network.subscribe(reschedule);
  reschedule();

  return {
    reschedule,

    /** Downloads an offered pack. The surahs named go before whatever else it has queued. */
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
        // The size of a part is known once the manifest is.
        bytesTotal: begun || surahs === ALL_SURAHS ? pack.bytesTotal : 0,
        surahsWanted: union(pack.surahsWanted, surahs),
        surahsQueued: union(surahs, pack.surahsQueued),
      });
    },

    /** Follows a change on the server: installs a newer text, or renews a set's surah indexes. */
    refresh(offer: DownloadPack): void {
      const stored = find(offer.id);
      runs.get(offer.id)?.stop();
      if (offer.kind === 'translationText') enqueue(offer);
      else if (stored?.kind === offer.kind) enqueue({ ...stored, source: offer.source });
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

    async remove(id: string): Promise<void> {
      const pack = find(id);
      if (!pack || removing.has(id)) return;
      removing.add(id);
      halt(pack, 'notStarted');
      try {
        await runs.get(id)?.ended;
        if (pack.kind === 'translationText') {
          await devices.editions.remove(pack.refId);
        } else {
          // Said first, so that no surah counts as downloaded after a kill in mid-delete.
          update(id, { surahsDone: [] });
          devices.transfer.discardPartial(pack.source.id);
          await devices.files.remove(pack.source.id);
        }
        // The listener may have asked for it again meanwhile.
        if (find(id)?.state === 'notStarted') records.drop(id);
      } catch (error) {
        haltWithProblem(
          pack,
          new CodedError('deleteFailed', { cause: toFailure(error, 'detail') }),
        );
      } finally {
        removing.delete(id);
        reschedule();
      }
    },
  };
}
