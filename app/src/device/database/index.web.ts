// In a browser, SQLite's files belong to one tab at a time.
import pLimit from 'p-limit';
import { CodedError } from '@/failures/Failure';
import { askToKeepStorage } from '../askToKeepStorage';
import type { OpenDatabase } from './Database';
import { prepareDatabase } from './prepareDatabase';

// Long enough for a page that was just reloaded or closed to let go.
const LOCK_WAIT_MS = 2000;

let ownsFiles = false;

/** Asks first, because expo-sqlite's worker never recovers from finding the files taken. */
function claimFiles(): Promise<void> {
  if (!isSecureContext) throw new CodedError('dataNeedsHttps');
  return new Promise((resolve, reject) => {
    const holdUntilTabCloses = () => {
      ownsFiles = true;
      resolve();
      return new Promise(() => undefined);
    };
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, holdUntilTabCloses)
      .catch(() => reject(new CodedError('dataInOtherTab')));
  });
}

// The worker would start SQLite twice if two files were opened at once.
const inTurn = pLimit(1);

export const openDatabase: OpenDatabase = (name, migrations) =>
  inTurn(async () => {
    if (!ownsFiles) await claimFiles();
    // Loaded here, or the web build would start up with it, as code that two features share.
    const { connect } = await import('./expoSqlite');
    const connection = await connect(name);
    // Some browsers put the question to the listener, so it waits until there is something to keep.
    const run: typeof connection.run = (sql, params) => {
      askToKeepStorage();
      return connection.run(sql, params);
    };
    return prepareDatabase({ ...connection, run }, migrations);
  });
