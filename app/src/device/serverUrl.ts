// Where our server is. The web app is served by it; a phone build is told at build time.
import { Platform } from 'react-native';

const configured = process.env.EXPO_PUBLIC_SERVER_URL?.trim().replace(/\/+$/, '');

/** Empty in a phone build that was given no address. */
export const SERVER_URL: string = Platform.OS === 'web' ? location.origin : (configured ?? '');

/** A phone's release build is not allowed plain HTTP, and would only seem to be offline. */
const USABLE = Platform.OS === 'web' || __DEV__ ? /^https?:\/\/./ : /^https:\/\/./;

export const HAS_USABLE_SERVER = USABLE.test(SERVER_URL);

/** Resolves an address from the catalogue or the API, which may be relative to the server. */
export const onServer = (url: string) => (/^https?:\/\//.test(url) ? url : SERVER_URL + url);
