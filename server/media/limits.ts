import { OperatorError } from '../OperatorError';

const MB = 2 ** 20;

export const MAX_AYAH_BYTES = 32 * MB;
export const MAX_SURAH_BYTES = 512 * MB;
/** Files that are read ahead, while an earlier one is listened to, add up to no more. */
export const READ_AHEAD_BYTES = 96 * MB;
export const MAX_FOLDER_FILES = 50_000;
/** Any text or JSON source, also once it is unzipped. */
export const MAX_TEXT_BYTES = 32 * MB;
export const MAX_ZIP_DOWNLOAD_BYTES = 8192 * MB;
export const MAX_ZIP_ENTRIES = 20_000;
export const MAX_AYAH_CHARACTERS = 20_000;
/** Archives throttle more. */
export const REQUESTS_AT_ONCE = 4;

export const tooLarge = (limit: number) =>
  new OperatorError(`it is over the limit of ${limit / MB} MB`);
