/** For a file that never changes under its name. */
export const CACHE_FOR_EVER = 'public, max-age=31536000, immutable';

/** May be kept, but is checked against its ETag before each use. */
export const REVALIDATE = 'no-cache';
