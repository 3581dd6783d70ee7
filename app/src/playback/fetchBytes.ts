// Fetches media for playback, and names each failure as a Problem.
import { BadAnswer } from '@/library/BadAnswer';
import type { RequestMedia } from '@/library/requestMedia';
import { Problem } from './problem';

/** A connection slower than this counts as lost. */
const SLOWEST_BYTES_PER_MS = 4;
const LEAST_TIMEOUT_MS = 10_000;

export interface Wanted {
  url: string;
  /** Absent for a file whose size is not known. */
  bytes?: number;
  range?: { startByte: number; endByte: number };
}

/** When the connection breaks in mid-body, Android's fetch resolves with the part that came. */
async function readWhole(response: Response): Promise<Uint8Array> {
  const body = new Uint8Array(await response.arrayBuffer());
  if (body.length < Number(response.headers.get('content-length'))) throw new Problem('offline');
  return body;
}

export async function fetchBytes(
  request: RequestMedia,
  { url, bytes, range }: Wanted,
): Promise<Uint8Array> {
  const timeoutMs = LEAST_TIMEOUT_MS + (bytes ?? 0) / SLOWEST_BYTES_PER_MS;
  const body = await request(url, { range, timeoutMs })
    .then(readWhole)
    .catch((error: unknown) => {
      throw new Problem(error instanceof BadAnswer ? 'damaged' : 'offline');
    });
  if (bytes !== undefined && body.length !== bytes) throw new Problem('damaged');
  return body;
}
