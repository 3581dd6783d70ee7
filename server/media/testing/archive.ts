// A loopback stand-in for the sites that publish recordings.
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Returns something truthy when it has taken over the answer. */
type Interference = (path: string, response: ServerResponse) => unknown;

export async function startArchive(folder: string, interfere?: Interference) {
  const archive = { url: '', requests: [] as string[], mostAtOnce: 0, interfere };
  let open = 0;
  const server = createServer(({ url: path = '' }, response) => {
    archive.requests.push(path);
    if (archive.interfere?.(path, response)) return;
    archive.mostAtOnce = Math.max(archive.mostAtOnce, ++open);
    setTimeout(async () => {
      const file = await readFile(join(folder, path)).catch(() => undefined);
      open--;
      response.writeHead(file ? 200 : 404).end(file);
    }, 10);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  archive.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return archive;
}
