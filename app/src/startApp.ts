// Creates the store and starts each service with what it needs. It needs no screen.
import { showToast } from '@/components/Toasts';
import { network } from '@/device/network';
import { watchForUpgrade } from '@/device/offlineShell';
import { onDemand } from '@/device/onDemand';
import { keyValues } from '@/device/storage';
import { onUncaught } from '@/device/uncaught';
import { keepLogIn, logged } from '@/failures/log';
import { t } from '@/messages';
import { describeFailure } from '@/messages/describeFailure';
import { createStore } from '@/store';
import { refreshCatalog } from '@/store/catalog';
import { startFirstTranslation } from '@/store/firstTranslation';
import { startLanguage } from '@/store/language';
import { startLibraryUpkeep } from '@/store/libraryUpkeep';
import { startPendingPosts } from '@/store/pendingPosts';
import { startPlayback } from '@/store/playback/startPlayback';
import type { Services } from '@/store/services';
import { startStudyUpkeep } from '@/store/studyUpkeep';

export async function startApp() {
  keepLogIn(keyValues);
  onUncaught(logged('uncaught'));
  watchForUpgrade();
  const store = await createStore({
    storage: keyValues,
    onWriteFailed: () => showToast(t('failures.storageFull')),
  });

  const languageShown = startLanguage(store, () => showToast(t('settings.languageNotLoaded')));
  const services: Services = {
    playback: startPlayback(store, network),
    downloads: onDemand(async () =>
      (await import('@/store/downloadManager')).startDownloads(store, (problem) =>
        showToast(describeFailure(problem)),
      ),
    ),
    community: onDemand(async () =>
      (await import('@/screens/communityScreens')).startCommunity(store, network),
    ),
  };

  void store.dispatch(refreshCatalog());
  network.subscribe(({ online }) => online && void store.dispatch(refreshCatalog()));
  startLibraryUpkeep(store, services.downloads);
  startFirstTranslation(store);
  startPendingPosts(store, network, services.community);
  startStudyUpkeep(store);
  await languageShown;
  return { store, services };
}

export type StartedApp = Awaited<ReturnType<typeof startApp>>;
