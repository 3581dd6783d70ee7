// The operator's commands. Both work beside a running server.
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { ROLES } from '@core/community';
import { foldUsername, passwordSchema } from '@core/communitySchemas';
import type { Command } from '../cli/Command';
import { databasePath, openDatabase } from '../database/openDatabase';
import type { Database } from '../database/tables';
import { OperatorError } from '../OperatorError';
import { hashPassword } from './credentials';

async function changeMember(
  dataDir: string,
  username: string,
  change: (db: Database, uid: string) => Promise<unknown>,
): Promise<void> {
  const unknown = () =>
    new OperatorError(`No member has the username "${username}" in ${dataDir}.`);
  if (!existsSync(databasePath(dataDir))) throw unknown();
  const db = await openDatabase(dataDir);
  try {
    await db.transaction().execute(async (transaction) => {
      const { uid } = await transaction
        .selectFrom('users')
        .select('uid')
        .where('username', '=', foldUsername(username))
        .executeTakeFirstOrThrow(unknown);
      await change(transaction, uid);
    });
  } finally {
    await db.destroy();
  }
}

export const roleCommand: Command = {
  usage: `USERNAME ${ROLES.join('|')}`,
  summary: "Sets a member's role.",
  async run(args, { dataDir, command }) {
    const [username, typed, ...extra] = parseArgs({ args, allowPositionals: true }).positionals;
    const role = ROLES.find((name) => name === typed?.toLowerCase());
    if (!username || !role || extra.length > 0) {
      throw new OperatorError(`Usage: ${command} role ${this.usage}`);
    }
    await changeMember(dataDir, username, (db, uid) =>
      db.updateTable('users').set({ role }).where('uid', '=', uid).execute(),
    );
    console.log(`${username} is now a ${role}.`);
  },
};

// A password is never an argument: the shell's history and the process list would show it.
export const passwordCommand: Command = {
  usage: 'USERNAME [--stdin]',
  summary: "Resets a member's password to a random one, or to standard input, and signs them out.",
  async run(args, { dataDir, command }) {
    const options = { stdin: { type: 'boolean' } } as const;
    const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
    const [username, ...extra] = positionals;
    if (!username || extra.length > 0)
      throw new OperatorError(`Usage: ${command} password ${this.usage}`);

    const { data: password, error } = passwordSchema.safeParse(
      values.stdin
        ? (await text(process.stdin)).replace(/\r?\n$/, '')
        : randomBytes(12).toString('base64url'),
    );
    if (error) throw new OperatorError(`${error.issues[0]?.message}.`);
    const passwordHash = await hashPassword(password);
    await changeMember(dataDir, username, async (db, uid) => {
      await db.updateTable('users').set({ passwordHash }).where('uid', '=', uid).execute();
      await db.deleteFrom('sessions').where('uid', '=', uid).execute();
    });
    console.log(`${username} is signed out everywhere.`);
    console.log(values.stdin ? 'The new password is set.' : `New password: ${password}`);
  },
};
