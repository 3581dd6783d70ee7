// A throwaway PostgreSQL on a free loopback port, from the system's own package.
import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import pRetry from 'p-retry';
import pg from 'pg';

const DEBIAN = '/usr/lib/postgresql';
const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort().reverse() : [];
const programs = [
  ...versions.map((version) => join(DEBIAN, version, 'bin')),
  ...(process.env.PATH ?? '').split(delimiter),
].find((folder) => ['initdb', 'postgres'].every((name) => existsSync(join(folder, name))));

export const hasPostgres = programs !== undefined;

/** PostgreSQL refuses to run as root. */
function owner(): { uid?: number; gid?: number } {
  if (process.getuid?.() !== 0) return {};
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

async function runStatement(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The address of a new, empty database on that server. */
export async function createDatabase(serverUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runStatement(serverUrl, `create database ${name}`);
  return new URL(`/${name}`, serverUrl).href;
}

/** Unless it is `durable`, it never waits for the disk. */
export async function startPostgres({ durable = false } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'quran-postgres-'));
  const options = { ...owner(), cwd: folder, stdio: 'ignore' } as const;
  chownSync(folder, options.uid ?? -1, options.gid ?? -1);
  const setUp = [
    '--auth=trust',
    '--username=tester',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  ];
  execFileSync(join(programs!, 'initdb'), ['-D', folder, ...setUp], options);

  const port = await freePort();
  const url = `postgres://tester@127.0.0.1:${port}/postgres`;
  const settings = {
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    max_connections: 200,
    fsync: durable,
  };
  const args = Object.entries(settings).map(([name, value]) => `--${name}=${value}`);
  let stop = async () => {};

  async function start() {
    const child = spawn(join(programs!, 'postgres'), ['-D', folder, ...args], options);
    const ended = once(child, 'exit');
    const interrupt = () => void child.kill('SIGINT');
    process.once('exit', interrupt);
    stop = async () => {
      process.off('exit', interrupt);
      interrupt();
      await ended;
    };
    await pRetry(() => runStatement(url, 'select 1'), { retries: 600, factor: 1, minTimeout: 50 });
  }

  await start();
  return {
    url,
    start,
    stop: () => stop(),
    remove: () => stop().then(() => rmSync(folder, { recursive: true, force: true })),
  };
}
