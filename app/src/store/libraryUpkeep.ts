// Work that waits until the first screen is up, and loads no code unless there is some to do.
import type { Catalog } from '@core/media';
import { keepAppOffline } from '@/device/offlineShell';
import type { DownloadManager } from '@/downloads/manager';
import { isOutdated, offeredPacks } from '@/downloads/offers';
import { isActive, type DownloadPack } from '@/downloads/pack';
import { logged } from '@/failures/log';
import { isBundled, openTranslationTables } from '@/quran/translations';
import type { AppStore, RootState } from '.';
import { catalogApi, selectServed } from './catalog';
import { selectPacks } from './downloads';
import { addAppListener } from './listen';
import { selectShownEditions } from './translations';

const JUST_AFTER_PAINT_MS = 200;
const ONCE_SETTLED_MS = 2_000;

function needsRefresh(state: RootState, offer: DownloadPack): boolean {
  const stored = selectPacks(state)[offer.id];
  if (stored || offer.kind !== 'translationText') return isOutdated(stored, offer);
  // With no pack, an edition is the bundled one, or was ticked when its download could not start.
  const { installed, shownIds } = state.translations;
  const version = installed.find(({ id }) => id === offer.refId)?.version;
  return version === undefined ? shownIds.includes(offer.refId) : version < offer.source.version;
}

export function startLibraryUpkeep(store: AppStore, downloads: () => Promise<DownloadManager>) {
  const { getState } = store;

  async function catchUp(catalog: Catalog): Promise<void> {
    const outdated = () => offeredPacks(catalog).filter((one) => needsRefresh(getState(), one));
    const packs = Object.values(selectPacks(getState()));
    const uncounted = packs.filter((pack) => pack.kind !== 'translationText' && pack.uncounted);
    if (!packs.some(isActive) && uncounted.length + outdated().length === 0) return;
    const manager = await downloads();
    const counting = uncounted.map(({ id }) => manager.recount(id));
    outdated().forEach(manager.refresh);
    await Promise.all(counting);
  }

  function openAheadOfReader(): void {
    if (selectShownEditions(getState()).every(isBundled)) return;
    openTranslationTables().catch(logged('opening the translations'));
  }

  setTimeout(openAheadOfReader, JUST_AFTER_PAINT_MS);
  setTimeout(() => {
    keepAppOffline();
    catchUp(selectServed(getState())).catch(logged('resuming downloads'));
    // Each answer, changed or not, is another chance if the code could not be fetched.
    store.dispatch(
      addAppListener({
        matcher: catalogApi.endpoints.catalog.matchFulfilled,
        effect: () => catchUp(selectServed(getState())),
      }),
    );
  }, ONCE_SETTLED_MS);
}
