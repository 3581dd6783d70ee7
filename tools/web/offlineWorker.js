// The service worker. It answers only for pages and the app's own files, never for media or the API.
import { PrecacheFallbackPlugin, precacheAndRoute } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

const PAGE_TIMEOUT_SECONDS = 4;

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

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
