import type { Network } from './Network';

// Only some browsers tell the kind of connection.
const link = (navigator as { connection?: EventTarget & { type?: string } }).connection;

export const network: Network = {
  current: () => ({ online: navigator.onLine, metered: link?.type === 'cellular' }),
  subscribe(listener) {
    const stop = new AbortController();
    const report = () => listener(network.current());
    addEventListener('online', report, { signal: stop.signal });
    addEventListener('offline', report, { signal: stop.signal });
    link?.addEventListener('change', report, { signal: stop.signal });
    return () => stop.abort();
  },
};
