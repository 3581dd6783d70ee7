// One import at a time. SQLite's lock is the operating system's, so a killed import leaves none.
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'libsql';
import { isDiskFull, OperatorError } from '../../OperatorError';
import type { MediaStore } from '../MediaStore';
import type { Reporter } from './ImportContext';

const RETRY_MS = 200;

function tryLock(lock: Database.Database): boolean {
  try {
    // With no journal to write, taking the lock needs no free space.
    lock.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'SQLITE_BUSY') return false;
    throw error;
  }
}

/** Waits for its turn, and gives the work an empty scratch folder. */
export async function withImportLock(
  store: MediaStore,
  report: Pick<Reporter, 'say'>,
  work: () => Promise<void>,
): Promise<void> {
  const clearScratch = () => rm(store.scratch, { recursive: true, force: true });
  await mkdir(store.root, { recursive: true });
  const lock = new Database(join(store.root, 'import.lock'), { timeout: 0 });
  for (let tries = 0; !tryLock(lock); tries++) {
    if (tries === 0) report.say('Waiting for another import to finish…');
    await sleep(RETRY_MS);
  }
  try {
    await clearScratch();
    await mkdir(store.scratch);
    await work();
  } catch (error) {
    if (!isDiskFull(error)) throw error;
    throw new OperatorError(
      `The disk that holds ${store.root} is full. Make room, then try again.`,
    );
  } finally {
    await clearScratch();
    lock.exec('ROLLBACK');
    lock.close();
  }
}
