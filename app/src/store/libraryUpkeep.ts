// Work that waits until the first screen is up, and loads no code unless there is some to do.
import type { Catalog } from '@core/media';
import { keepAppOffline } from '@/device/offlineShell';
import { isOutdated, offeredPacks } from '@/downloads/offers';
import { isActive, type DownloadPack } from '@/downloads/pack';
import { isBundled, openTranslationTables } from '@/quran/translations';
import { store, type RootState } from '.';
import { selectCatalog } from './catalog';
import { selectPacks } from './downloads';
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

async function catchUp(catalog: Catalog): Promise<void> {
  const outdated = () => offeredPacks(catalog).filter((one) => needsRefresh(store.getState(), one));
  const unfinished = Object.values(selectPacks(store.getState())).some(isActive);
  if (!unfinished && outdated().length === 0) return;
  const { manager } = await import('./downloadManager');
  outdated().forEach(manager.refresh);
}

/** The Reader reports a failure itself. */
function openAheadOfReader(): void {
  if (selectShownEditions(store.getState()).every(isBundled)) return;
  openTranslationTables().catch(() => {});
}

export function startLibraryUpkeep(): void {
  let seen: Catalog | undefined;
  function followCatalog(): void {
    const catalog = selectCatalog(store.getState());
    if (catalog === seen) return;
    seen = catalog;
    // If the code cannot be fetched now, the next catalogue tries again.
    catchUp(catalog).catch(() => {});
  }

  setTimeout(openAheadOfReader, JUST_AFTER_PAINT_MS);
  setTimeout(() => {
    keepAppOffline();
    followCatalog();
    store.subscribe(followCatalog);
  }, ONCE_SETTLED_MS);
}
