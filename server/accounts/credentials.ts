// Making an account, and proving who one is.
import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import type { SignedIn } from '@core/community';
import type { Login, Registration } from '@core/communitySchemas';
import { ApiError } from '../ApiError';
import { timestamp, type Database } from '../database/tables';
import { readAccount } from './profiles';
import { startSession } from './sessions';

/** Argon2id at OWASP's recommended cost. */
export const hashPassword = (password: string) =>
  hash(password, { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 });

const signIn = async (db: Database, uid: string): Promise<SignedIn> => ({
  token: await startSession(db, uid),
  user: await readAccount(db, uid),
});

export async function register(db: Database, registration: Registration): Promise<SignedIn> {
  const { password, ...names } = registration;
  const passwordHash = await hashPassword(password);
  const uid = randomUUID();
  return db.transaction().execute(async (transaction) => {
    const { numInsertedOrUpdatedRows } = await transaction
      .insertInto('users')
      .values({ uid, ...names, passwordHash, createdAt: timestamp() })
      .onConflict((conflict) => conflict.column('username').doNothing())
      .executeTakeFirstOrThrow();
    if (!numInsertedOrUpdatedRows) {
      throw new ApiError(409, 'username_taken', 'That username is taken. Choose another.');
    }
    return signIn(transaction, uid);
  });
}

export async function logIn(db: Database, { username, password }: Login): Promise<SignedIn> {
  const findUser = (source: Database) =>
    source
      .selectFrom('users')
      .select(['uid', 'passwordHash'])
      .where('username', '=', username)
      .executeTakeFirst();
  const refusal = new ApiError(401, 'wrong_credentials', 'Wrong username or password');

  const user = await findUser(db);
  // An unknown name takes as long as a wrong password.
  if (!user) await hashPassword(password);
  if (!user || !(await verify(user.passwordHash, password))) throw refusal;
  return db.transaction().execute(async (transaction) => {
    // The password may have been reset while it was being checked.
    if ((await findUser(transaction))?.passwordHash !== user.passwordHash) throw refusal;
    return signIn(transaction, user.uid);
  });
}
