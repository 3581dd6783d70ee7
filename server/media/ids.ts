/** The id of a set or an edition: safe as a file name and in a URL. */
export const ID_PATTERN = /^[a-z0-9]+([._-][a-z0-9]+)*$/i;

/** No reciter's id may start with this, which keeps the ids of all sets distinct. */
export const TRANSLATION_SET_PREFIX = 'translation-';
