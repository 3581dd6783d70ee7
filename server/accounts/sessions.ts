// Session tokens. Only their hashes are stored, so a copy of the database signs nobody in.
import { createHash, randomBytes } from 'node:crypto';
import { LIMITS, SIGNED_OUT, type Role } from '@core/community';
import { ApiError } from '../ApiError';
import { DAY_MS, timestamp, type Database } from '../database/tables';
import { lock, transact } from '../database/transactions';

export interface Session {
  tokenHash: string;
  uid: string;
  username: string;
  role: Role;
  suspended: boolean;
}

/** So that reading the feed is not also a write. */
const USE_NOTED_EVERY_MS = 60 * 60 * 1000;

const hashToken = (token: string) => createHash('sha256').update(token).digest('hex');

const idleSince = () => timestamp(Date.now() - LIMITS.sessionIdleDays * DAY_MS);

export const signedOut = () => new ApiError(SIGNED_OUT);

export const bearerToken = (authorization = '') => /^bearer +(\S+)$/i.exec(authorization)?.[1];

export async function startSession(db: Database, uid: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const now = timestamp();
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), uid, createdAt: now, lastUsedAt: now })
    .execute();
  return token;
}

/** Reads the role each time, so that the operator's change takes effect at once. */
export const readLiveSessions = (db: Database, tokenHashes: string[]) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.uid', 'sessions.uid')
    .leftJoin('suspensions', 'suspensions.uid', 'sessions.uid')
    .select(['tokenHash', 'users.uid', 'username', 'role', 'lastUsedAt'])
    .select('suspensions.createdAt as suspendedAt')
    .where('tokenHash', 'in', tokenHashes)
    .where('lastUsedAt', '>', idleSince())
    .execute();

/** The token's session, which now counts as used. */
export async function resumeSession(db: Database, token: unknown): Promise<Session> {
  const [row] = typeof token === 'string' ? await readLiveSessions(db, [hashToken(token)]) : [];
  if (!row) throw signedOut();
  const { lastUsedAt, suspendedAt, ...session } = row;
  if (lastUsedAt < timestamp(Date.now() - USE_NOTED_EVERY_MS)) {
    await transact(db, (transaction) =>
      transaction
        .updateTable('sessions')
        .set({ lastUsedAt: timestamp() })
        .where('tokenHash', '=', session.tokenHash)
        .execute(),
    );
  }
  return { ...session, suspended: suspendedAt !== null };
}

/**
 * A transaction that is refused if the session ended, or the member was suspended, while its
 * request was arriving. One member's transactions run one at a time, on however many servers.
 */
export const writeAs = <Result>(
  db: Database,
  session: Session,
  write: (transaction: Database) => Promise<Result>,
) =>
  transact(db, async (transaction) => {
    await lock(transaction, 'member', session.uid);
    const [live] = await readLiveSessions(transaction, [session.tokenHash]);
    if (!live) throw signedOut();
    if (live.suspendedAt && !session.suspended) throw new ApiError('account_suspended');
    return write(transaction);
  });

export const endSession = (db: Database, { tokenHash }: Session) =>
  db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();

export const forgetIdleSessions = (db: Database) =>
  transact(db, (transaction) =>
    transaction.deleteFrom('sessions').where('lastUsedAt', '<=', idleSince()).execute(),
  );
