import { CodedError } from '@/failures/Failure';
import { requestFailure } from './Transfer';

/** As long as the phones wait. */
const STALL_MS = 60_000;

/** Streams a response into a blob, which the browser keeps outside the page's memory. */
export async function fetchBlob(
  url: string,
  signal: AbortSignal,
  inspect: (chunk: Uint8Array) => void,
): Promise<Blob> {
  signal.throwIfAborted();
  const request = new AbortController();
  const abort = () => request.abort(signal.reason);
  const watchForStall = () => setTimeout(() => request.abort(new CodedError('offline')), STALL_MS);
  signal.addEventListener('abort', abort);
  let stall = watchForStall();

  try {
    // The HTTP cache would hold a second copy, and would repeat a damaged one.
    const init = { signal: request.signal, cache: 'no-store', priority: 'low' } as const;
    const response = await fetch(url, init);
    if (!response.ok || !response.body) throw requestFailure(response.status);
    const reader = response.body.getReader();
    const parts: Blob[] = [];
    for (let read = await reader.read(); !read.done; read = await reader.read()) {
      clearTimeout(stall);
      stall = watchForStall();
      inspect(read.value);
      parts.push(new Blob([read.value]));
    }
    return new Blob(parts);
  } catch (error) {
    request.abort();
    // A fetch reports every broken connection as a TypeError.
    throw error instanceof TypeError ? requestFailure() : error;
  } finally {
    clearTimeout(stall);
    signal.removeEventListener('abort', abort);
  }
}
