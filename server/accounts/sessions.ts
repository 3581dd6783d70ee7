// Session tokens. Only their hashes are stored, so a copy of the database signs nobody in.
import { createHash, randomBytes } from 'node:crypto';
import { SIGNED_OUT, type Role } from '@core/community';
import { ApiError } from '../ApiError';
import { timestamp, type Database } from '../database/tables';

export interface Session {
  tokenHash: string;
  uid: string;
  role: Role;
}

const hashToken = (token: string) => createHash('sha256').update(token).digest('hex');

export const signedOut = () => new ApiError(401, SIGNED_OUT, 'Sign in to use the community');

export const bearerToken = (authorization = '') => /^bearer +(\S+)$/i.exec(authorization)?.[1];

export async function startSession(db: Database, uid: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), uid, createdAt: timestamp() })
    .execute();
  return token;
}

/** Reads the role each time, so that the operator's change takes effect at once. */
export async function findSession(db: Database, token: unknown): Promise<Session | undefined> {
  if (typeof token !== 'string') return undefined;
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.uid', 'sessions.uid')
    .select(['tokenHash', 'users.uid', 'role'])
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
}

export async function isSessionLive(db: Database, { tokenHash }: Session): Promise<boolean> {
  const query = db.selectFrom('sessions').select('uid').where('tokenHash', '=', tokenHash);
  return (await query.executeTakeFirst()) !== undefined;
}

/** A transaction that is refused if the session ended while its request was arriving. */
export function writeAs<Result>(
  db: Database,
  session: Session,
  write: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    if (!(await isSessionLive(transaction, session))) throw signedOut();
    return write(transaction);
  });
}

export async function endSession(db: Database, { tokenHash }: Session): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}
