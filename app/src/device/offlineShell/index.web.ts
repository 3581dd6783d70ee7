import { logged } from '@/failures/log';

/** True if a form would ask before the page is left. */
const holdsTypedText = () => !dispatchEvent(new Event('beforeunload', { cancelable: true }));

const scriptsOf = (page: Document) =>
  Array.from(page.querySelectorAll('script[src^="/_expo/"]'), (tag) => tag.getAttribute('src'));

async function isFromEarlierBuild(): Promise<boolean> {
  const response = await fetch('/', { cache: 'no-store' });
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  const offered = scriptsOf(page);
  const running = scriptsOf(document);
  return response.ok && offered.some((script) => !running.includes(script));
}

/** For when one of the app's own files is missing: an upgrade of the server takes the old ones away. */
export function reloadIfUpgraded(): void {
  isFromEarlierBuild()
    .then((isEarlier) => isEarlier && !holdsTypedText() && location.reload())
    .catch(logged('looking for a new build'));
}

export function watchForUpgrade(): void {
  const onError = ({ target }: Event) => target instanceof HTMLScriptElement && reloadIfUpgraded();
  addEventListener('error', onError, { capture: true });
}

/** Lets the page reload offline, through the worker that the web build generates. */
export function keepAppOffline(): void {
  // Browsers allow workers only on HTTPS and loopback; elsewhere the app still works online.
  if (!__DEV__)
    navigator.serviceWorker
      ?.register('/service-worker.js')
      .catch(logged('keeping the app offline'));
}
