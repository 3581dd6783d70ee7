import type { MediaRequest } from '@/library/fetchMedia';
import { MediaFailure } from '@/library/MediaFailure';
import { kindOf } from '../problem';
import type { ClipDevices, Need } from './Clip';

/** A body sent with no length can break off unseen, so one bad copy is no proof of damage. */
const TRIES = 3;

/** Fetches a file within the need's terms. `read` gives null for bytes that are not the file. */
export async function fetchFor<Result>(
  devices: ClipDevices,
  { signal, answerWithinMs }: Need,
  { url, ...request }: Pick<MediaRequest, 'bytes' | 'range'> & { url: string },
  read: (bytes: Uint8Array) => Promise<Result | null>,
): Promise<Result> {
  if (answerWithinMs === 0) throw new MediaFailure('offline');
  for (let tried = 0; tried < TRIES; tried++) {
    const result = await devices
      .fetchMedia(devices.resolveUrl(url), { ...request, signal, answerWithinMs })
      .then(read, (error: unknown) => (kindOf(error) === 'damaged' ? null : Promise.reject(error)));
    if (result) return result;
  }
  throw new MediaFailure('damaged');
}
