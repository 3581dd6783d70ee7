// Cancellation, in the terms that React Native's AbortSignal has: no reason, and no throwIfAborted.

/** A controller that its parent aborts too. Abort it when done, and the parent lets go of it. */
export function childOf(parent?: AbortSignal): AbortController {
  const child = new AbortController();
  const abort = () => child.abort();
  if (parent?.aborted) abort();
  else parent?.addEventListener('abort', abort);
  child.signal.addEventListener('abort', () => parent?.removeEventListener('abort', abort));
  return child;
}

/** Ends early when the signal aborts. */
export const wait = (ms: number, signal: AbortSignal) =>
  new Promise<void>((resolve) => {
    const waiting = childOf(signal);
    if (waiting.signal.aborted) return resolve();
    const timer = setTimeout(() => waiting.abort(), ms);
    waiting.signal.addEventListener('abort', () => (clearTimeout(timer), resolve()));
  });
