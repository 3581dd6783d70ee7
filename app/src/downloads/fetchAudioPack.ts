// Fetches the queued surahs of an audio pack, or only those that are to go first.
import { MANIFEST_NAME, mediaFileUrl, type MediaFile } from '@core/media';
import { CodedError } from '@/failures/Failure';
import { nameRef, surahName } from '@/messages/places';
import { readManifest } from './documents';
import { fetchEach, type FailedFile } from './fetchEach';
import { sumBytes, takeInventory } from './inventory';
import { requireSpace, withRetries, type Job } from './job';
import { removalOf, union, without, type AudioPack } from './pack';
import { readStoredSet, surahOf } from './storedSet';

const REPORT_EVERY_MS = 1_000;
const SERVER_CHECK_LASTS_MS = 5_000;
const NAMED_AT_MOST = 3;

/** "Al-Fil 105:3" for an ayah's file, and "Al-Fil" for a surah's. */
function placeOf({ name }: FailedFile): string {
  const [surah, ayah] = [surahOf(name), Number(name.slice(3, 6))];
  return ayah ? nameRef({ surah, ayah }) : surahName(surah);
}

function missingFiles(failed: FailedFile[]): CodedError {
  const inOrder = [...failed].sort((one, other) => (one.name < other.name ? -1 : 1));
  const places = [...new Set(inOrder.map(placeOf))];
  return new CodedError(places.length > NAMED_AT_MOST ? 'downloadsFailed' : 'downloadFailed', {
    facts: { name: places.slice(0, NAMED_AT_MOST).join(', '), total: failed.length },
    cause: inOrder[0]!.cause,
  });
}

export async function fetchAudioPack(job: Job<AudioPack>): Promise<void> {
  const { signal, transfer } = job;
  const { source } = job.pack();
  const fetchManifest = async () =>
    readManifest(await job.fetchText(`${source.baseUrl}/${MANIFEST_NAME}`, { signal }));

  const manifest = await withRetries(job, 0, fetchManifest);
  const stored = await readStoredSet(job, source.id);
  if (signal.aborted) return;
  const inventory = takeInventory(job.pack(), manifest, stored);
  const arriving = new Map<MediaFile, number>();
  const waysMade = new Map<number, Promise<void>>();
  let reportedAt = 0;
  let serverCheck: { answer: Promise<void>; at: number } | undefined;

  function report(alsoQueued: number[] = []): void {
    reportedAt = Date.now();
    const { surahsWanted, surahsQueued } = job.pack();
    const progress = inventory.report(surahsWanted);
    for (const bytes of arriving.values()) progress.bytesDone += bytes;
    job.update({
      ...progress,
      surahsQueued: union(surahsQueued, alsoQueued),
      uncounted: undefined,
    });
  }

  // By the clock, since Android stops timers in the background.
  const reportWhenDue = () => Math.abs(Date.now() - reportedAt) >= REPORT_EVERY_MS && report();

  async function makeWay(surah: number): Promise<void> {
    if (!(await inventory.makeWay(surah))) return;
    // Playback forgets the old timings now, before any new audio is stored.
    job.update(removalOf(job.pack(), surah));
    report();
  }

  async function attempt(file: MediaFile): Promise<void> {
    const { name, bytes, md5 } = file;
    const surah = surahOf(name);
    if (!waysMade.has(surah)) waysMade.set(surah, makeWay(surah));
    await waysMade.get(surah);
    const url = job.resolveUrl(mediaFileUrl(source.baseUrl, file));
    const onProgress = (received: number) => {
      arriving.set(file, received);
      reportWhenDue();
    };
    try {
      await transfer.download(
        { url, path: `${source.id}/${name}`, bytes, md5 },
        { signal, onProgress },
      );
      await stored.add(file);
    } finally {
      arriving.delete(file);
    }
    reportWhenDue();
  }

  function checkServer(): Promise<void> {
    if (!serverCheck || Math.abs(Date.now() - serverCheck.at) > SERVER_CHECK_LASTS_MS) {
      serverCheck = { answer: fetchManifest().then(() => undefined), at: Date.now() };
    }
    return serverCheck.answer;
  }

  try {
    report(inventory.replaced(job.pack().surahsDone));
    const { surahsFirst, surahsQueued } = job.pack();
    const hurried = surahsFirst.length > 0;
    const surahs = hurried ? surahsFirst : surahsQueued;
    const files = union(hurried ? [] : inventory.renewedIndexes(), inventory.missing(surahs));
    await requireSpace(transfer, sumBytes(files));

    const fail = (error: unknown) => (report(), job.fail(error));
    function fetchReady(some: MediaFile[]) {
      const ready = some.filter((file) => !inventory.waits(file));
      return fetchEach({ ...job, fail }, ready, { attempt, checkServer });
    }
    const waiting = files.filter(inventory.waits);
    const failed = [...(await fetchReady(files)), ...(await fetchReady(waiting))];
    if (signal.aborted) return;

    const now = job.pack();
    const rest = without(now.surahsQueued, surahs);
    if (failed.length > 0 && rest.length === 0) throw missingFiles(failed);
    // Another run tries again what failed, and renews the indexes that a hurried one left.
    const runAgain = failed.length > 0 || (hurried && inventory.renewedIndexes().length > 0);
    job.update({
      surahsFirst: without(now.surahsFirst, surahs),
      surahsQueued: runAgain ? [...rest, ...surahs] : rest,
    });
  } finally {
    report();
  }
}
