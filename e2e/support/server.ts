// Runs the built server on a free loopback port, with a data folder of its own.
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { writeToneLibrary, type ToneLibrary } from '../../tools/testing/tones';

export interface ServerOptions {
  /** The path of a library file, or the tones to generate. Without it there are no recordings. */
  library?: string | ToneLibrary;
  /** Imports only these ids. */
  only?: string[];
  env?: Record<string, string>;
}

export interface CliResult {
  code: number | null;
  stdout: string;
  stderr: string;
}

export interface TestServer {
  url: string;
  dataDir: string;
  /** Runs a command on this server's data folder. It resolves whatever the exit code. */
  cli(...args: string[]): Promise<CliResult>;
  /** Keeps the data, for `restart`. The folder is removed when this process ends. */
  stop(): Promise<void>;
  /** Stops the server if it is running, and starts it on the same port. */
  restart(): Promise<void>;
}

const MAIN = fileURLToPath(new URL('../../dist/main.js', import.meta.url));

const running = new Set<ChildProcess>();
const folders: string[] = [];
process.once('exit', () => {
  running.forEach((child) => child.kill('SIGKILL'));
  folders.forEach((folder) => rmSync(folder, { recursive: true, force: true }));
});

/** Starts the built command, deaf to the settings of whoever runs the tests. */
export function launch(args: string[], env: Record<string, string>) {
  const unset = {
    PORT: '0',
    HOST: '',
    DATABASE_URL: '',
    TRUST_PROXY: '',
    MEDIA_LIBRARY: '',
    npm_lifecycle_event: '',
  };
  const child = spawn(process.execPath, [MAIN, ...args], {
    env: { ...process.env, ...unset, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  running.add(child);
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text: string) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text: string) => (output.stderr += text));
  const ended = once(child, 'close').then((): CliResult => {
    running.delete(child);
    return { code: child.exitCode, ...output };
  });
  return { child, output, ended };
}

export async function serve(env: Record<string, string>) {
  const { child, output, ended } = launch([], env);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const printed = /running at (\S+)\n/.exec(output.stdout)?.[1];
      if (printed) resolve(printed);
    });
    void ended.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)));
  });
  child.stderr.pipe(process.stderr, { end: false });
  return { url, child, ended };
}

export async function startServer(options: ServerOptions = {}): Promise<TestServer> {
  const folder = await mkdtemp(join(tmpdir(), 'quran-audio-'));
  folders.push(folder);
  const env = { DATA_DIR: join(folder, 'data'), ...options.env };
  const cli = (...args: string[]) => launch(args, env).ended;

  const { library, only } = options;
  if (library) {
    const path =
      typeof library === 'string'
        ? library
        : await writeToneLibrary(join(folder, 'tones'), library);
    const { code, stderr } = await cli('import', path, ...(only ? ['--only', only.join()] : []));
    if (code !== 0) throw new Error(`The import failed: ${stderr}`);
  }

  let server = await serve(env);
  const { url } = server;
  const stop = async () => {
    server.child.kill('SIGKILL');
    await server.ended;
  };
  const restart = async () => {
    await stop();
    server = await serve({ ...env, PORT: new URL(url).port });
  };
  return { url, dataDir: env.DATA_DIR, cli, stop, restart };
}
