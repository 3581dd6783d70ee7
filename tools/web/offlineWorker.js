// The service worker. It answers only for pages and the app's own files, never for media or the API.
import { cacheNames } from 'workbox-core';
import { getCacheKeyForURL, PrecacheFallbackPlugin, precacheAndRoute } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

const PAGE_TIMEOUT_SECONDS = 4;
const EARLIER_BUILD = 'earlier-build';

// A proxy answers like this while the server behind it is down.
const failOnServerError = {
  async fetchDidSucceed({ response }) {
    if (response.status >= 500) throw new Error(`HTTP ${response.status}`);
    return response;
  },
};

// A page comes from the server whenever it can, so a new build shows at the next load.
registerRoute(
  ({ request, url }) => request.mode === 'navigate' && !url.pathname.startsWith('/media/'),
  new NetworkOnly({
    networkTimeoutSeconds: PAGE_TIMEOUT_SECONDS,
    plugins: [failOnServerError, new PrecacheFallbackPlugin({ fallbackURL: 'index.html' })],
  }),
);

precacheAndRoute(self.APP_FILES);

// A page left open still asks for the build that this one replaces, which the server no longer has.
registerRoute(
  ({ url }) => /^\/(_expo|assets)\//.test(url.pathname),
  async ({ request }) =>
    (await caches.match(request, { cacheName: EARLIER_BUILD, ignoreVary: true })) ?? fetch(request),
);

async function keepEarlierBuild() {
  await caches.delete(EARLIER_BUILD);
  const [stored, earlier] = await Promise.all(
    [cacheNames.precache, EARLIER_BUILD].map((name) => caches.open(name)),
  );
  for (const request of await stored.keys()) {
    const isOutgoing = !getCacheKeyForURL(request.url.split('?')[0]);
    if (isOutgoing) await earlier.put(request, await stored.match(request));
  }
}

self.addEventListener('install', (event) =>
  event.waitUntil(keepEarlierBuild().then(() => self.skipWaiting())),
);
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
