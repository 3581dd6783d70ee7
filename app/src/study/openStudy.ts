import { openDatabase } from '@/device/database';
import { newUuid } from '@/device/newUuid';
import { MIGRATIONS } from './migrations';
import { createStudy, type Study } from './Study';

let opening: Promise<Study> | undefined;

/** Opens the database on first use, and again after a refusal. */
export function openStudy(): Promise<Study> {
  opening ??= openDatabase('study.db', MIGRATIONS).then((database) =>
    createStudy({ database, newId: newUuid, now: () => Date.now() }),
  );
  opening.catch(() => (opening = undefined));
  return opening;
}
