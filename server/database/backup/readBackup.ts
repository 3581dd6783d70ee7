// Checks a backup and brings it up to date, working on a copy so that the file itself never changes.
import { createReadStream, existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { OperatorError } from '../../OperatorError';
import { causeOf, codeOf } from '../DatabaseAway';
import { migrate, readVersion } from '../migrate';
import { closeAfter } from '../openDatabase';
import { connectSqlite } from '../sqlite';
import type { Database } from '../tables';
import { TABLE_NAMES } from './copyTables';
import { checkSeal, unseal } from './seal';

const foreign = () => new OperatorError('it is not a backup of a Quran Audio community.');
const damaged = (sign: string) => new OperatorError(`it is damaged (${sign}).`);

/** Unlike copyFile, this keeps the copy's own mode. */
const copyBytes = (from: string, to: string) => writeFile(to, createReadStream(from));

async function checkAndUpgrade(db: Database): Promise<void> {
  if (!(await readVersion(db))) throw foreign();
  const { rows } = await sql<{ integrity_check: string }>`pragma integrity_check(1)`.execute(db);
  if (rows[0]?.integrity_check !== 'ok') throw damaged("it fails SQLite's integrity check");
  const orphans = await sql`select 1 from pragma_foreign_key_check limit 1`.execute(db);
  if (orphans.rows.length > 0) throw damaged('some rows refer to others that are gone');
  await unseal(db);
  await migrate(db);
  for (const table of TABLE_NAMES) await db.selectFrom(table).selectAll().limit(1).execute();
}

/** Fills `draft` with the backup's community, ready to use. */
export async function readBackup(path: string, draft: string): Promise<void> {
  await copyBytes(path, draft);
  const seal = await checkSeal(draft);
  if (seal === 'foreign') throw foreign();
  if (seal === 'broken') throw damaged('its checksum does not match');
  // In a copy of a data folder, the newest writes may still be in the log.
  if (seal === 'unsealed' && existsSync(`${path}-wal`))
    await copyBytes(`${path}-wal`, `${draft}-wal`);
  try {
    await closeAfter(connectSqlite(draft), checkAndUpgrade);
  } catch (error) {
    throw /^SQLITE_(NOTADB|CORRUPT|ERROR)/.test(codeOf(error)) ? damaged(causeOf(error)) : error;
  }
}
