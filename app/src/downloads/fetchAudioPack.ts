// Fetches the queued surahs of an audio pack, one surah after another.
import { MANIFEST_NAME, type MediaFile } from '@core/media';
import { readManifest } from './documents';
import { sumBytes, takeInventory } from './inventory';
import { requireSpace, withRetries, type Job } from './job';
import type { AudioPack } from './pack';

/** Leaves half of a browser's six connections to playback. */
const FILES_AT_ONCE = 3;
const REPORT_EVERY_MS = 1_000;

export async function fetchAudioPack(job: Job<AudioPack>): Promise<void> {
  const { signal, transfer } = job;
  const { source, failedFiles } = job.pack();
  const urlOf = (name: string) => job.resolveUrl(`${source.baseUrl}/${name}`);

  const manifest = await withRetries(job, { name: MANIFEST_NAME, bytes: 0 }, async () =>
    readManifest(await job.fetchText(urlOf(MANIFEST_NAME), signal)),
  );
  const inventory = takeInventory(job.pack(), manifest, await job.files.list(source.id));
  const arriving = new Map<MediaFile, number>();
  let reportedAt = 0;

  function report(changes?: Partial<AudioPack>): void {
    reportedAt = Date.now();
    const { surahsWanted, surahsQueued } = job.pack();
    const progress = inventory.report(surahsWanted);
    for (const bytes of arriving.values()) progress.bytesDone += bytes;
    job.update({
      ...progress,
      surahsQueued: surahsQueued.filter((surah) => !progress.surahsDone.includes(surah)),
      ...changes,
    });
  }

  // By the clock, since Android stops timers in the background.
  const reportWhenDue = () => Math.abs(Date.now() - reportedAt) >= REPORT_EVERY_MS && report();

  async function fetchFile(file: MediaFile): Promise<void> {
    const { name, bytes, md5 } = file;
    const order = { url: urlOf(name), path: `${source.id}/${name}`, bytes, md5 };
    const onProgress = (received: number) => {
      arriving.set(file, received);
      reportWhenDue();
    };
    try {
      await withRetries(job, file, () => transfer.download(order, { signal, onProgress }));
      inventory.add(file);
    } catch (error) {
      if (signal.aborted) return;
      report({ failedFiles: [...failedFiles.filter((other) => other !== name), name] });
      job.fail(error);
    } finally {
      arriving.delete(file);
    }
    reportWhenDue();
  }

  async function fetchFiles(files: MediaFile[]): Promise<void> {
    let next = 0;
    const work = async () => {
      while (next < files.length && !signal.aborted) await fetchFile(files[next++]!);
    };
    await Promise.all(Array.from({ length: FILES_AT_ONCE }, work));
  }

  try {
    await fetchFiles(inventory.staleIndexes);
    if (signal.aborted) return;
    report({ indexRevision: manifest.revision });

    const visited = new Set<number>();
    const hasFailed = ({ name }: MediaFile) => failedFiles.includes(name);
    while (!signal.aborted) {
      const { surahsQueued } = job.pack();
      const missing = inventory.missing(surahsQueued);
      if (missing.length === 0) break;
      await requireSpace(transfer, sumBytes(missing));
      const surah = surahsQueued.find((queued) => !visited.has(queued));
      if (surah === undefined) {
        await fetchFiles(missing);
      } else {
        visited.add(surah);
        await fetchFiles(inventory.missing([surah]).filter((file) => !hasFailed(file)));
      }
    }
    if (!signal.aborted) job.update({ surahsQueued: [] });
  } finally {
    report();
  }
}
