import { cacheFiles, downloadedFiles } from '@/device/files';
import { md5Of } from '@/device/md5';
import type { Network } from '@/device/network/Network';
import { createPlayer } from '@/device/player';
import { onServer } from '@/device/serverUrl';
import { toFailure } from '@/failures/Failure';
import { fetchMedia } from '@/library/fetchMedia';
import { mayPass, MediaFailure, type MediaFailureKind } from '@/library/MediaFailure';
import { loadTranslations } from '@/quran/translations';
import type { AppStore } from '..';
import { refreshCatalog } from '../catalog';
import { createPlayback } from './createPlayback';

const loadSpeech = async () => (await import('@/device/speech')).speech;

/** Playback over this device's player and files. */
export const startPlayback = (store: AppStore, network: Network) =>
  createPlayback(store, {
    player: createPlayer(),
    downloads: downloadedFiles,
    cache: cacheFiles,
    isOnline: () => network.current().online,
    resolveUrl: onServer,
    fetchMedia,
    md5Of,
    speech: {
      voices: async () => (await loadSpeech()).voices(),
      say: async (...utterance) => (await loadSpeech()).say(...utterance),
    },
    async translationOf(editionId, { surah, ayah }) {
      const editions = store.getState().translations.installed.filter(({ id }) => id === editionId);
      return (await loadTranslations(editions, surah)).translations[0]?.texts[ayah - 1] ?? '';
    },
    async refreshCatalog() {
      const { isSuccess, error } = await store.dispatch(refreshCatalog());
      if (isSuccess) return;
      const { code } = toFailure(error);
      throw new MediaFailure(mayPass(code) ? (code as MediaFailureKind) : 'serverFailing');
    },
  });
