import { mkdtemp, open, rm } from 'node:fs/promises';
import { join } from 'node:path';

/**
 * Lets `write` fill an empty private file beside `path`, and gives it to `place` once it is on disk.
 * Whatever happens, `path` never holds half of one.
 */
export async function withDraftOf<Result>(
  path: string,
  write: (draft: string) => Promise<void>,
  place: (draft: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(`${path}.unfinished-`);
  try {
    const draft = join(folder, 'draft.db');
    const file = await open(draft, 'wx', 0o600);
    try {
      await write(draft);
      await file.sync();
    } finally {
      await file.close();
    }
    return await place(draft);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
