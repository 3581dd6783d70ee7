import type { Catalog } from '@core/media';
import { t } from '@/messages';
import { catalogApi, selectCatalog } from '@/store/catalog';
import { useAppSelector } from '@/store/hooks';

/**
 * The catalogue, asked for afresh. Until the server has been reached once it holds the bundled
 * names, none of them available. `lacking` says why an entry is not.
 */
export function usePickerCatalog(): Catalog & { lacking: string } {
  const catalog = useAppSelector(selectCatalog);
  const reached = useAppSelector((state) => state.catalog.seen !== null);
  catalogApi.useCatalogQuery();
  return {
    ...catalog,
    lacking: reached ? t('library.notOnServer') : t('library.needsConnection'),
  };
}
