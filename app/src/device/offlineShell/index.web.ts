import { logged } from '@/failures/log';

/** Lets the page reload offline, through the worker that the web build generates. */
export function keepAppOffline(): void {
  // Browsers allow workers only on HTTPS and loopback; elsewhere the app still works online.
  if (!__DEV__)
    navigator.serviceWorker
      ?.register('/service-worker.js')
      .catch(logged('keeping the app offline'));
}
