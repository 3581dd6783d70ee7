import { existsSync, statSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import type { Command } from '../../cli/Command';
import { OperatorError } from '../../OperatorError';
import type { Settings } from '../../settings';
import { causeOf } from '../DatabaseAway';
import { closeAfter, describeDatabase, mayHoldCommunity, openDatabase } from '../openDatabase';
import { restoreBackup } from './restoreBackup';
import { writeBackup } from './writeBackup';

function readPath(name: string, args: string[], { typedIn, command }: Settings): string {
  const [file, ...extra] = parseArgs({ args, allowPositionals: true }).positionals;
  if (!file || extra.length > 0) throw new OperatorError(`Usage: ${command} ${name} FILE`);
  return resolve(typedIn, file);
}

/** A full disk or a lost connection is the operator's to put right, like any refusal. */
const failing = (what: string) => (cause: unknown) =>
  Promise.reject(new OperatorError(`${what}: ${causeOf(cause)}`, { cause }));

export const backupCommand: Command = {
  usage: 'FILE',
  summary: "Writes the community's data to one new file. Works beside a running server.",
  async run(args, settings) {
    const path = readPath('backup', args, settings);
    const database = describeDatabase(settings);
    if (!mayHoldCommunity(settings)) throw new OperatorError(`There is no ${database} to back up.`);
    if (!existsSync(dirname(path))) throw new OperatorError(`There is no folder ${dirname(path)}.`);
    // `backup` typed for `restore` must not destroy the one good copy.
    if (statSync(path, { throwIfNoEntry: false })?.size) {
      throw new OperatorError(`${path} already exists. Name a new file.`);
    }
    // A server of an earlier release may still be running on it.
    const db = await openDatabase(settings, { asFound: true });
    await closeAfter(db, () => writeBackup(db, path)).catch(failing(`Cannot back up ${database}`));
    console.log(`Backed up ${database} to ${path}`);
  },
};

export const restoreCommand: Command = {
  usage: 'FILE',
  summary:
    "Replaces the community's data with a backup's, and keeps the old. Stop the server first.",
  async run(args, settings) {
    const path = readPath('restore', args, settings);
    if (!statSync(path, { throwIfNoEntry: false })?.isFile()) {
      throw new OperatorError(`There is no file ${path}.`);
    }
    const keptPath = await restoreBackup(settings, path).catch(failing(`Cannot restore ${path}`));
    console.log(`Restored ${path} to ${describeDatabase(settings)}`);
    if (keptPath) console.log(`What it replaced is kept in ${keptPath}`);
  },
};
