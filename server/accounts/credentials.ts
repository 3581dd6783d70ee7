// Making an account, and proving who one is.
import { randomUUID } from 'node:crypto';
import type { SignedIn } from '@core/community';
import type { Login, PasswordChange, Registration } from '@core/communitySchemas';
import { ApiError } from '../ApiError';
import { timestamp, type Database } from '../database/tables';
import { lock, transact } from '../database/transactions';
import { hashPassword, verifyPassword } from './passwords';
import { readAccount } from './profiles';
import { toSearchName } from './searchName';
import { signedOut, startSession, writeAs, type Session } from './sessions';

const signIn = async (db: Database, uid: string): Promise<SignedIn> => ({
  token: await startSession(db, uid),
  user: await readAccount(db, uid),
});

const findUser = (db: Database, username: string) =>
  db
    .selectFrom('users')
    .select(['uid', 'passwordHash'])
    .where('username', '=', username)
    .executeTakeFirst();

export async function register(db: Database, registration: Registration): Promise<SignedIn> {
  const { password, ...names } = registration;
  const passwordHash = await hashPassword(password);
  const uid = randomUUID();
  const searchName = toSearchName(names.displayName);
  return transact(db, async (transaction) => {
    const { numInsertedOrUpdatedRows } = await transaction
      .insertInto('users')
      .values({ uid, ...names, searchName, passwordHash, createdAt: timestamp() })
      .onConflict((conflict) => conflict.column('username').doNothing())
      .executeTakeFirstOrThrow();
    if (!numInsertedOrUpdatedRows) throw new ApiError('username_taken');
    return signIn(transaction, uid);
  });
}

export async function logIn(db: Database, { username, password }: Login): Promise<SignedIn> {
  const refusal = new ApiError('wrong_credentials');
  const user = await findUser(db, username);
  // An unknown name takes as long as a wrong password.
  if (!user) await hashPassword(password);
  if (!user || !(await verifyPassword(user.passwordHash, password))) throw refusal;
  return transact(db, async (transaction) => {
    await lock(transaction, 'member', user.uid);
    // The password may have been changed while it was being checked.
    if ((await findUser(transaction, username))?.passwordHash !== user.passwordHash) throw refusal;
    return signIn(transaction, user.uid);
  });
}

/** Ends the member's other sessions. */
export async function changePassword(db: Database, session: Session, change: PasswordChange) {
  const { uid, username, tokenHash } = session;
  const user = await findUser(db, username);
  if (!user) throw signedOut();
  if (!(await verifyPassword(user.passwordHash, change.currentPassword))) {
    throw new ApiError('wrong_password');
  }
  const passwordHash = await hashPassword(change.newPassword);
  await writeAs(db, session, async (transaction) => {
    await transaction.updateTable('users').set({ passwordHash }).where('uid', '=', uid).execute();
    await transaction
      .deleteFrom('sessions')
      .where('uid', '=', uid)
      .where('tokenHash', '!=', tokenHash)
      .execute();
  });
}
