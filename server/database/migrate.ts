import { Migrator, type Migration } from 'kysely';
import { OperatorError } from '../OperatorError';
import * as community from './migrations/001-community';
import * as openToThePublic from './migrations/002-open-to-the-public';
import type { Database } from './tables';

const MIGRATIONS: Record<string, Migration> = {
  '001-community': community,
  '002-open-to-the-public': openToThePublic,
};

/** The newest migration that has run. Undefined if this is no community's database. */
export async function readVersion(db: Database): Promise<string | undefined> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === 'kysely_migration')) return undefined;
  const names = await db
    .withTables<{ kysely_migration: { name: string } }>()
    .selectFrom('kysely_migration')
    .select('name')
    .orderBy('name')
    .execute();
  return names[0] && names[0].name in MIGRATIONS ? names.at(-1)?.name : undefined;
}

/** Brings the tables to a version, the latest unless one is named. */
export async function migrate(db: Database, version?: string): Promise<void> {
  const reached = version ?? (await readVersion(db));
  if (reached && !(reached in MIGRATIONS)) {
    throw new OperatorError('a later release wrote it. Run that release.');
  }
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  // Looking first needs no lock, so a command starts beside a busy server.
  if ((await migrator.getMigrations()).every(({ executedAt }) => executedAt)) return;
  const { error } = await (version ? migrator.migrateTo(version) : migrator.migrateToLatest());
  if (error) throw error;
}
