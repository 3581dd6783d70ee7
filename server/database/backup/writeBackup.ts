// A backup is one SQLite file, whichever database it was taken from.
import { rename } from 'node:fs/promises';
import { sql } from 'kysely';
import { OperatorError } from '../../OperatorError';
import { migrate, readVersion } from '../migrate';
import { closeAfter } from '../openDatabase';
import { connectSqlite } from '../sqlite';
import { isPostgres, type Database } from '../tables';
import { copyTables } from './copyTables';
import { withDraftOf } from './draftFile';
import { seal } from './seal';

const copyToFile = (db: Database, version: string, path: string) =>
  closeAfter(connectSqlite(path), async (file) => {
    await migrate(file, version);
    // Every table is read as of one moment, while the servers go on writing.
    await db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((from) => file.transaction().execute((to) => copyTables(from, to)));
  });

export async function writeBackup(db: Database, path: string): Promise<void> {
  const version = await readVersion(db);
  if (!version) throw new OperatorError('it holds no community.');
  await withDraftOf(
    path,
    async (draft) => {
      await (isPostgres(db)
        ? copyToFile(db, version, draft)
        : sql`vacuum into ${draft}`.execute(db));
      await seal(draft);
    },
    (draft) => rename(draft, path),
  );
}
