import { openDatabase } from '@/device/database';
import { newUuid } from '@/device/newUuid';
import { onDemand } from '@/device/onDemand';
import { MIGRATIONS } from './migrations';
import { createStudy } from './Study';

export const openStudy = onDemand(async () => {
  const database = await openDatabase('study.db', MIGRATIONS);
  return createStudy({ database, newId: newUuid, now: () => Date.now() });
});
