// Fetches a translation's text and installs it.
import { readEditionDocument } from './documents';
import { requireSpace, withRetries, type Job } from './job';
import type { TextPack } from './pack';

export async function fetchTextPack(job: Job<TextPack>): Promise<void> {
  const { source, bytesTotal } = job.pack();
  await requireSpace(job.transfer, bytesTotal);
  const text = await withRetries(job, { name: source.name, bytes: bytesTotal }, async () =>
    readEditionDocument(await job.fetchText(job.resolveUrl(source.textUrl), job.signal), source),
  );
  if (job.signal.aborted) return;
  await job.editions.install(source, text);
  job.update({ bytesDone: bytesTotal, filesDone: 1 });
}
