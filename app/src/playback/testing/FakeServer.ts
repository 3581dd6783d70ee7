// Answers `fetch` from fake sets, and can go wrong in the ways that real networks do.
import { fileOf, type FakeSet } from './fakeMedia';

export interface Answer {
  status?: number;
  type?: string;
  body?: Uint8Array;
  /** Null sends no Content-Length. */
  length?: number | null;
}

const page = new TextEncoder().encode('<!DOCTYPE html><p>Sign in to use this network</p>');

export const FAULTS: Record<string, (body: Uint8Array) => Answer> = {
  404: () => ({ status: 404, type: 'text/html', body: page }),
  408: () => ({ status: 408, body: new Uint8Array() }),
  429: () => ({ status: 429, body: new Uint8Array() }),
  500: () => ({ status: 500, body: new Uint8Array() }),
  502: () => ({ status: 502, type: 'text/html', body: page }),
  511: () => ({ status: 511, type: 'text/html', body: page }),
  'a sign-in page': () => ({ status: 200, type: 'text/html', body: page }),
  'an untyped sign-in page': () => ({ status: 200, body: page }),
  'half, with no length': (body) => ({ body: body.slice(0, body.length / 2), length: null }),
  'a short file': (body) => ({ body: body.slice(0, 96) }),
  'not audio': (body) => ({ body: new Uint8Array(body.length) }),
  // Android's fetch then gives the half that came, and no error.
  'a broken connection': (body) => ({ body: body.slice(0, body.length / 2), length: body.length }),
};

export class FakeServer {
  readonly sets = new Map<string, FakeSet>();
  readonly requests: string[] = [];
  reachable = true;
  openRequests = 0;
  latencyMs: (url: string) => number = () => 40;
  /** The name of a fault, for the requests that should meet it. */
  faultAt: (url: string) => string | number | false | undefined = () => false;

  readonly fetch = async (url: string, { signal, headers }: RequestInit = {}) => {
    this.requests.push(url);
    if (this.reachable) await this.travel(this.latencyMs(url), signal);
    if (!this.reachable || signal?.aborted) throw new TypeError('Network request failed');

    const [id, name] = url.split('?')[0].split('/').slice(-2);
    const file = fileOf(this.sets.get(id), name);
    const [start, last] = headers?.Range.match(/\d+/g).map(Number) ?? [0, file.length - 1];
    const whole = file.slice(start, last + 1);
    const fault = FAULTS[this.faultAt(url) || '']?.(whole) ?? {};
    const { status = headers ? 206 : 200, type = 'audio/mpeg', body = whole } = fault;
    const { length = name.endsWith('.mp3') ? body.length : null } = fault;
    return {
      status,
      ok: status < 300,
      headers: new Map([
        ['content-type', type],
        ['content-length', length],
        ['content-range', headers && `bytes ${start}-${last}/${file.length}`],
      ]),
      arrayBuffer: async () => body.slice().buffer,
    };
  };

  private async travel(ms: number, signal?: AbortSignal) {
    this.openRequests++;
    await new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, ms);
      signal?.addEventListener('abort', () => (clearTimeout(timer), resolve()));
    });
    this.openRequests--;
  }
}
