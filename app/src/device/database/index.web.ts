// In a browser, SQLite's files belong to one tab at a time.
import { createQueue } from '../createQueue';
import { DatabaseUnavailableError, type OpenDatabase } from './Database';
import { prepareDatabase } from './prepareDatabase';

const OTHER_TAB = 'Your saved data is open in another tab. Close that tab, then try again.';
const NOT_SECURE = 'This browser can only save your data when the app is opened over HTTPS.';
// Long enough for a page that was just reloaded or closed to let go.
const LOCK_WAIT_MS = 2000;

let ownsFiles = false;

/** Asks first, because expo-sqlite's worker never recovers from finding the files taken. */
function claimFiles(): Promise<void> {
  if (!isSecureContext) throw new DatabaseUnavailableError(NOT_SECURE);
  return new Promise((resolve, reject) => {
    const holdUntilTabCloses = () => {
      ownsFiles = true;
      resolve();
      return new Promise(() => undefined);
    };
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, holdUntilTabCloses)
      .catch(() => reject(new DatabaseUnavailableError(OTHER_TAB)));
  });
}

// The worker would start SQLite twice if two files were opened at once.
const inTurn = createQueue();

export const openDatabase: OpenDatabase = (name, migrations) =>
  inTurn(async () => {
    if (!ownsFiles) await claimFiles();
    // Loaded here, or the web build would start up with it, as code that two features share.
    const { connect } = await import('./expoSqlite');
    return prepareDatabase(await connect(name), migrations);
  });
