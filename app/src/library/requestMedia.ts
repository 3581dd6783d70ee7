// One request for the catalogue or a media file. These carry no token.
import { SERVER_URL_FAULT, onServer } from '@/device/serverUrl';
import { BadAnswer } from './BadAnswer';

export type RequestMedia = (
  url: string,
  options?: {
    range?: { startByte: number; endByte: number };
    /** The time allowed for the body, once the server has answered. */
    timeoutMs?: number;
    signal?: AbortSignal;
  },
) => Promise<Response>;

const ANSWER_TIMEOUT_MS = 10_000;

/** Any error other than BadAnswer means that the server could not be reached. */
export const requestMedia: RequestMedia = async (
  url,
  { range, timeoutMs = ANSWER_TIMEOUT_MS, signal } = {},
) => {
  if (SERVER_URL_FAULT) throw new Error(SERVER_URL_FAULT);
  const timeout = new AbortController();
  const unanswered = setTimeout(() => timeout.abort(), ANSWER_TIMEOUT_MS);
  signal?.addEventListener('abort', () => timeout.abort());
  const response = await fetch(onServer(url), {
    signal: timeout.signal,
    // The app keeps its own copies, and a retry must not be given a damaged one by the browser.
    cache: url.endsWith('.mp3') ? 'reload' : undefined,
    headers: range && { Range: `bytes=${range.startByte}-${range.endByte - 1}` },
  });
  clearTimeout(unanswered);
  setTimeout(() => timeout.abort(), timeoutMs);
  // A web page here is a hotspot's sign-in or a proxy's apology.
  const isPage = response.headers.get('content-type')?.includes('html');
  if (response.ok && !isPage) return response;
  const passing = response.ok || response.status >= 500 || response.status === 429;
  throw new (passing ? Error : BadAnswer)(`The server answered ${response.status}.`);
};
