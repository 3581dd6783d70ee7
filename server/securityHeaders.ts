// Helmet's defaults, with a content security policy under which the app reaches only this server.
import type { FastifyHelmetOptions } from '@fastify/helmet';

const SELF = "'self'";
const NONE = "'none'";
/** Downloads, cut ayahs, MediaSource streams and picked pictures are made in the page. */
const OWN_BYTES = [SELF, 'blob:', 'data:'];

export const SECURITY_HEADERS: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    // The defaults would upgrade requests to HTTPS, which a server on a home network lacks.
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      // The browser's SQLite is WebAssembly.
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      workerSrc: [SELF, 'blob:'],
      // react-native-web writes its style sheets into the page.
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: OWN_BYTES,
      mediaSrc: OWN_BYTES,
      connectSrc: OWN_BYTES,
      objectSrc: [NONE],
      baseUri: [NONE],
      formAction: [SELF],
      frameAncestors: [NONE],
    },
  },
  xFrameOptions: { action: 'deny' },
  // The operator's other hosts are not ours to bind.
  strictTransportSecurity: { includeSubDomains: false },
};
