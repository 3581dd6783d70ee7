import { HAS_USABLE_SERVER, onServer } from '@/device/serverUrl';
import { CodedError } from '@/failures/Failure';
import { fetchMedia, type MediaRequest } from './fetchMedia';

/** One of the server's documents: the catalogue, a manifest or a translation. */
export async function fetchText(url: string, request?: MediaRequest): Promise<string> {
  if (!HAS_USABLE_SERVER) throw new CodedError('noServerAddress');
  return new TextDecoder().decode(await fetchMedia(onServer(url), request));
}
