// The operator's settings, read once from the environment.
import { existsSync } from 'node:fs';
import { isIP } from 'node:net';
import { resolve } from 'node:path';
import envPaths from 'env-paths';
import { readTrustedProxies } from './community/trustedProxies';
import { packagePath } from './paths';
import { OperatorError } from './OperatorError';

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  /** PostgreSQL's address. Without it, the community is a SQLite file in `dataDir`. */
  databaseUrl?: string;
  /** The proxies whose X-Forwarded-For names the client. Unset, it is one on this machine. */
  trustProxy?: string[];
  /** The library file to import when the server starts with no recordings. */
  mediaLibrary?: string;
  /** The folder in which the command was typed; relative paths start here. */
  typedIn: string;
  /** How this operator runs a command, for use in hints. */
  command: string;
}

const NAME = 'quran-audio';

function readPort(typed = '3000'): number {
  if (/^\d+$/.test(typed) && Number(typed) <= 65535) return Number(typed);
  throw new OperatorError(`PORT must be a whole number from 0 to 65535, not "${typed}".`);
}

function readHost(typed = '127.0.0.1'): string {
  if (isIP(typed) || /^[\w.-]+$/.test(typed)) return typed;
  throw new OperatorError(
    `HOST must be a bare address, such as 127.0.0.1 or 0.0.0.0, not "${typed}".`,
  );
}

function readDatabaseUrl(typed?: string): string | undefined {
  // A socket's address names a user and no host, which URL alone would refuse.
  const isUrl = (text: string) => URL.canParse(text.replace('@/', '@host/'));
  if (!typed || (/^postgres(ql)?:\/\//.test(typed) && isUrl(typed))) return typed;
  // It is not repeated, since it may hold a password.
  throw new OperatorError('DATABASE_URL must look like postgres://USER:PASSWORD@HOST/DATABASE.');
}

export function readSettings(env: NodeJS.ProcessEnv = process.env): Settings {
  const setting = (name: string) => env[name]?.trim() || undefined;
  const inClone = existsSync(packagePath('server/main.ts'));
  // npm runs our scripts from the clone's root, wherever they were typed.
  const script = env.npm_package_name === NAME ? env.npm_lifecycle_event : undefined;
  const typedIn = ((script === 'start' || script === 'cli') && env.INIT_CWD) || process.cwd();
  const pathSetting = (name: string) => {
    const typed = setting(name);
    return typed && resolve(typedIn, typed);
  };
  const besideClone = packagePath('../shared/data/library.json');
  return {
    port: readPort(setting('PORT')),
    host: readHost(setting('HOST')),
    // An installed package's own folder is replaced by every upgrade.
    dataDir:
      pathSetting('DATA_DIR') ??
      (inClone ? packagePath('data') : envPaths(NAME, { suffix: '' }).data),
    mediaLibrary:
      pathSetting('MEDIA_LIBRARY') ??
      (inClone && script === 'start' && existsSync(besideClone) ? besideClone : undefined),
    databaseUrl: readDatabaseUrl(setting('DATABASE_URL')),
    trustProxy: readTrustedProxies(setting('TRUST_PROXY')),
    typedIn,
    command: inClone ? 'npm run cli --' : NAME,
  };
}
