// A track's bytes as they arrive. A connection that breaks or goes quiet is opened again.
import type { TrackAudio } from '../Player';

const QUIET_MS = 8000;
const RETRY_MS = 1000;
/** Well within the smallest quota that browsers give a Media Source. */
const PIECE_BYTES = 128 * 1024;

interface Reader {
  signal: AbortSignal;
  /** Resolves when more is wanted, to false when the rest is not. */
  take(bytes: Uint8Array): Promise<boolean>;
  /** Whether enough audio is in hand to hide another try. */
  mayRetry(): boolean;
}

async function open({ url, bytes }: TrackAudio, startByte: number, signal: AbortSignal) {
  const headers = startByte > 0 ? { Range: `bytes=${startByte}-` } : undefined;
  // The browser's cache could keep a file that was cut short.
  const response = await fetch(url, { signal, headers, cache: 'no-store' });
  if (response.status !== (headers ? 206 : 200)) throw new Error(`HTTP ${response.status}`);
  const length = response.headers.get('content-length');
  if (bytes && length && startByte + Number(length) !== bytes) throw new Error('Another file');
  return response.body!.getReader();
}

export async function readTrack(track: TrackAudio, { signal, take, mayRetry }: Reader) {
  let at = track.entry?.byte ?? 0;

  async function readOn(connection: AbortController): Promise<void> {
    const unlessQuiet = <Result>(waiting: Promise<Result>) => {
      const timer = setTimeout(() => connection.abort(), QUIET_MS);
      return waiting.finally(() => clearTimeout(timer));
    };
    const body = await unlessQuiet(open(track, at, connection.signal));
    for (let chunk; (chunk = (await unlessQuiet(body.read())).value);) {
      for (let start = 0; start < chunk.length; start += PIECE_BYTES) {
        const piece = chunk.subarray(start, start + PIECE_BYTES);
        if (!(await take(piece))) return connection.abort();
        at += piece.length;
      }
    }
    if (at < (track.bytes ?? 0)) throw new Error('Cut short');
  }

  for (;;) {
    signal.throwIfAborted();
    const connection = new AbortController();
    const hangUp = () => connection.abort();
    signal.addEventListener('abort', hangUp);
    try {
      return await readOn(connection);
    } catch (error) {
      hangUp();
      if (signal.aborted || !mayRetry()) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    } finally {
      signal.removeEventListener('abort', hangUp);
    }
  }
}
