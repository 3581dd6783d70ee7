// Argon2id at OWASP's recommended cost.
import { hash, verify } from '@node-rs/argon2';
import { createWorkQueue } from '../workQueue';

/** Node's four worker threads also read the media, so hashing gets two. */
const inTurn = createWorkQueue({ atOnce: 2, waiting: 500 });

export const hashPassword = (password: string) =>
  inTurn(() => hash(password, { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 }));

export const verifyPassword = (passwordHash: string, password: string) =>
  inTurn(() => verify(passwordHash, password));
