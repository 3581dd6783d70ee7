// Fetches the catalogue or a media file, and names the true cause of a failure. No token is sent.
import { childOf } from '@/device/signals';
import { MediaFailure, type MediaFailureKind } from './MediaFailure';

export interface MediaRequest {
  /** The whole file's size, when it is known. Any other size is a damaged file. */
  bytes?: number;
  /** `endByte` is exclusive. */
  range?: { startByte: number; endByte: number };
  answerWithinMs?: number;
  /** Keeps it out of the browser's cache, as an MP3 always is. */
  uncached?: boolean;
  signal?: AbortSignal;
}

const ANSWER_WITHIN_MS = 10_000;
/** A connection slower than this counts as lost. */
const SLOWEST_BYTES_PER_MS = 4;
/** The size allowed for when none is known: the largest text, compressed. */
const UNKNOWN_BYTES = 500_000;
const NETWORK_SIGN_IN = [401, 407, 511];
const TRY_LATER = [408, 425, 429];

function faultOf({ ok, status, headers }: Response): MediaFailureKind | null {
  const isPage = headers.get('content-type')?.includes('html');
  if (NETWORK_SIGN_IN.includes(status) || (isPage && (status < 400 || status === 403)))
    return 'signInPage';
  if (ok) return null;
  return status >= 500 || TRY_LATER.includes(status) ? 'serverFailing' : 'missing';
}

function checkBody(body: Uint8Array, { headers }: Response, { bytes, range }: MediaRequest): void {
  // When the connection breaks in mid-body, Android's fetch resolves with the part that came.
  if (!headers.get('content-encoding') && body.length < Number(headers.get('content-length')))
    throw new MediaFailure('offline');
  if (/^\s*<(!doctype|html)/i.test(String.fromCharCode(...body.subarray(0, 64))))
    throw new MediaFailure('signInPage');
  const wanted = range ? range.endByte - range.startByte : (bytes ?? body.length);
  const whole = Number(headers.get('content-range')?.split('/')[1]) || bytes;
  if (body.length !== wanted || whole !== (bytes ?? whole)) throw new MediaFailure('damaged');
}

export async function fetchMedia(url: string, request: MediaRequest = {}): Promise<Uint8Array> {
  const { bytes = UNKNOWN_BYTES, range, answerWithinMs = ANSWER_WITHIN_MS } = request;
  const connection = childOf(request.signal);
  let timer = setTimeout(() => connection.abort(), answerWithinMs);
  try {
    const response = await fetch(url, {
      signal: connection.signal,
      // The app keeps its own copies, and a retry must not be given a damaged one by the browser.
      cache: request.uncached || url.includes('.mp3') ? 'no-store' : undefined,
      headers: range && { Range: `bytes=${range.startByte}-${range.endByte - 1}` },
    });
    const fault = faultOf(response);
    if (fault) throw new MediaFailure(fault);

    clearTimeout(timer);
    const bodyMs = (range ? range.endByte - range.startByte : bytes) / SLOWEST_BYTES_PER_MS;
    timer = setTimeout(() => connection.abort(), answerWithinMs + bodyMs);
    const body = new Uint8Array(await response.arrayBuffer());
    checkBody(body, response, request);
    return body;
  } catch (error) {
    if (error instanceof MediaFailure) throw error;
    const turnedAway = !connection.signal.aborted && (await isRedirected(url, connection.signal));
    throw new MediaFailure(turnedAway ? 'signInPage' : 'offline');
  } finally {
    clearTimeout(timer);
    connection.abort();
  }
}

/** A browser reports a redirect to a hotspot's own site as a failed connection. */
const isRedirected = (url: string, signal: AbortSignal) =>
  fetch(url, { method: 'HEAD', redirect: 'manual', cache: 'no-store', signal }).then(
    ({ type }) => type === 'opaqueredirect',
    () => false,
  );
