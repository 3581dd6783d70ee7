import { cacheFiles, downloadedFiles } from '@/device/files';
import { md5Of } from '@/device/md5';
import { network } from '@/device/network';
import { createPlayer } from '@/device/player';
import { onServer } from '@/device/serverUrl';
import { fetchMedia } from '@/library/fetchMedia';
import { MediaFailure } from '@/library/MediaFailure';
import { store } from '..';
import { refreshCatalog } from '../catalog';
import { createPlayback, type PlaybackCommands } from './createPlayback';

export const playback = {} as PlaybackCommands;

/** Call once, after the store is restored. */
export function startPlayback(): void {
  const commands = createPlayback(store, {
    player: createPlayer(),
    downloads: downloadedFiles,
    cache: cacheFiles,
    isOnline: () => network.current().online,
    resolveUrl: onServer,
    fetchMedia,
    md5Of,
    async refreshCatalog() {
      const outcome = await store.dispatch(refreshCatalog());
      if (refreshCatalog.rejected.match(outcome)) throw new MediaFailure('offline');
    },
  });
  Object.assign(playback, commands);
}
