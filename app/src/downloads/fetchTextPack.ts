// Fetches a translation's text and installs it.
import { readEditionDocument } from './documents';
import { requireSpace, withRetries, type Job } from './job';
import type { TextPack } from './pack';

export async function fetchTextPack(job: Job<TextPack>): Promise<void> {
  const { signal } = job;
  const { source, bytesTotal } = job.pack();
  await requireSpace(job.transfer, bytesTotal);
  // A browser would answer every retry with the damaged copy in its cache.
  const request = { signal, bytes: bytesTotal, uncached: true };
  const text = await withRetries(job, bytesTotal, async () =>
    readEditionDocument(await job.fetchText(source.textUrl, request), source),
  );
  if (signal.aborted) return;
  await job.editions.install(source, text);
  job.update({ bytesDone: bytesTotal, filesDone: 1 });
}
