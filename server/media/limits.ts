import { OperatorError } from '../OperatorError';

const MB = 2 ** 20;

export const MAX_AYAH_BYTES = 32 * MB;
export const MAX_SURAH_BYTES = 512 * MB;
/** Any text or JSON source, also once it is unzipped. */
export const MAX_TEXT_BYTES = 32 * MB;
export const MAX_ZIP_DOWNLOAD_BYTES = 8192 * MB;
export const MAX_ZIP_ENTRIES = 20_000;
export const MAX_AYAH_CHARACTERS = 20_000;
/** Files in hand at once, and so requests at once: archives throttle more. */
export const FILES_AT_ONCE = 4;

export const tooLarge = (limit: number) =>
  new OperatorError(`it is over the limit of ${limit / MB} MB`);
