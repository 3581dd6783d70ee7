import { randomUUID } from 'node:crypto';
import { openDatabaseFile } from '@/device/database/testing';
import { MIGRATIONS } from '../migrations';
import { createStudy } from '../Study';

/** A study over libsql, with a clock that the test sets. */
export async function testStudy(path = ':memory:') {
  const database = await openDatabaseFile(path, MIGRATIONS);
  const clock = { now: new Date(2027, 0, 6, 12).getTime() };
  return { ...createStudy({ database, newId: randomUUID, now: () => clock.now }), database, clock };
}
