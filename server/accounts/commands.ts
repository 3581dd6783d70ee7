// The operator's commands. Both work beside a running server.
import { randomBytes } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { ROLES } from '@core/community';
import { foldUsername, passwordSchema } from '@core/communitySchemas';
import type { Command } from '../cli/Command';
import {
  closeAfter,
  describeDatabase,
  mayHoldCommunity,
  openDatabase,
} from '../database/openDatabase';
import type { Database } from '../database/tables';
import { lock, transact } from '../database/transactions';
import { OperatorError } from '../OperatorError';
import type { Settings } from '../settings';
import { hashPassword } from './passwords';

async function changeMember(
  settings: Settings,
  username: string,
  change: (db: Database, uid: string) => Promise<unknown>,
): Promise<void> {
  const unknown = () =>
    new OperatorError(`No member has the username "${username}" in ${describeDatabase(settings)}.`);
  if (!mayHoldCommunity(settings)) throw unknown();
  await closeAfter(await openDatabase(settings), (opened) =>
    transact(opened, async (db) => {
      const { uid } = await db
        .selectFrom('users')
        .select('uid')
        .where('username', '=', foldUsername(username))
        .executeTakeFirstOrThrow(unknown);
      await lock(db, 'member', uid);
      await change(db, uid);
    }),
  );
}

export const roleCommand: Command = {
  usage: `USERNAME ${ROLES.join('|')}`,
  summary: "Sets a member's role.",
  async run(args, settings) {
    const [username, typed, ...extra] = parseArgs({ args, allowPositionals: true }).positionals;
    const role = ROLES.find((name) => name === typed?.toLowerCase());
    if (!username || !role || extra.length > 0) {
      throw new OperatorError(`Usage: ${settings.command} role ${this.usage}`);
    }
    await changeMember(settings, username, (db, uid) =>
      db.updateTable('users').set({ role }).where('uid', '=', uid).execute(),
    );
    console.log(`${username} is now a ${role}.`);
  },
};

// A password is never an argument: the shell's history and the process list would show it.
export const passwordCommand: Command = {
  usage: 'USERNAME [--stdin]',
  summary: "Resets a member's password to a random one, or to standard input, and signs them out.",
  async run(args, settings) {
    const options = { stdin: { type: 'boolean' } } as const;
    const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
    const [username, ...extra] = positionals;
    if (!username || extra.length > 0)
      throw new OperatorError(`Usage: ${settings.command} password ${this.usage}`);

    const { data: password, error } = passwordSchema.safeParse(
      values.stdin
        ? (await text(process.stdin)).replace(/\r?\n$/, '')
        : randomBytes(12).toString('base64url'),
    );
    if (error) throw new OperatorError(`${error.issues[0]?.message}.`);
    const passwordHash = await hashPassword(password);
    await changeMember(settings, username, async (db, uid) => {
      await db.updateTable('users').set({ passwordHash }).where('uid', '=', uid).execute();
      await db.deleteFrom('sessions').where('uid', '=', uid).execute();
    });
    console.log(`${username} is signed out everywhere.`);
    console.log(values.stdin ? 'The new password is set.' : `New password: ${password}`);
  },
};
