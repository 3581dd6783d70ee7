import { once } from 'node:events';
import { createServer, isIPv6, type AddressInfo } from 'node:net';
import { parseArgs } from 'node:util';
import { buildApp } from '../app';
import { describeDatabase } from '../database/openDatabase';
import { isSystemError, OperatorError } from '../OperatorError';
import type { Settings } from '../settings';
import type { Command } from './Command';
import { firstImport } from './firstImport';

const CLOSE_GRACE_MS = 1000;
/** Room for every client to come back at once after a restart. */
const BACKLOG = 4096;

/** Fails now on an address that cannot be used, rather than after a long first import. */
async function checkAddress({ port, host }: Settings): Promise<void> {
  const probe = createServer((socket) => socket.destroy());
  try {
    await once(probe.listen(port, host), 'listening');
  } catch (error) {
    if (!isSystemError(error)) throw error;
    if (error.code === 'EADDRINUSE') {
      throw new OperatorError(
        `Port ${port} is in use. Stop what is using it, or set PORT to another.`,
      );
    }
    if (error.code === 'EACCES') {
      throw new OperatorError(
        `This user may not listen on port ${port}. Set PORT to 1024 or above.`,
      );
    }
    throw new OperatorError(
      `HOST must be an address of this machine, not "${host}" (${error.code}).`,
    );
  }
  await once(probe.close(), 'close');
}

function urlOf({ address, port }: AddressInfo): string {
  const host = address === '0.0.0.0' || address === '::' ? '127.0.0.1' : address;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

export const serveCommand: Command = {
  usage: '',
  summary: 'Serves the API, the media and the web app. This is the default.',
  async run(args, settings) {
    parseArgs({ args });
    await checkAddress(settings);
    await firstImport(settings);
    const app = await buildApp(settings);
    await app.listen({ port: settings.port, host: settings.host, backlog: BACKLOG });
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      // npm passes on a signal that the terminal has sent already, and a repeat must not cut this short.
      process.on(signal, () => {
        // A paused player holds its stream open for as long as it likes.
        setTimeout(() => app.server.closeAllConnections(), CLOSE_GRACE_MS);
        void app.close().then(() => process.exit());
      });
    }
    console.log(`Data is kept in ${settings.dataDir}`);
    if (settings.databaseUrl) console.log(`The community is in ${describeDatabase(settings)}`);
    console.log(`Quran Audio is running at ${urlOf(app.server.address() as AddressInfo)}`);
  },
};
