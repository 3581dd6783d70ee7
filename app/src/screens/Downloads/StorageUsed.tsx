import { AppText } from '@/components/AppText';
import { cacheFiles } from '@/device/files';
import { storedBytes } from '@/downloads/pack';
import { t } from '@/messages';
import { formatBytes } from '@/messages/format';
import { CACHE_FOLDER } from '@/playback/clips/FileCache';
import { deviceApi } from '@/store/api';
import { selectPacks } from '@/store/downloads';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme/metrics';

const { useCachedBytesQuery } = deviceApi.injectEndpoints({
  endpoints: (build) => ({
    cachedBytes: build.query<number, void>({
      query: () => async () =>
        (await cacheFiles.list(CACHE_FOLDER)).reduce((sum, { bytes }) => sum + bytes, 0),
    }),
  }),
});

const style = {
  paddingHorizontal: space.xl,
  paddingVertical: space.xs,
  textAlign: 'center',
} as const;

/** The downloads, and what playback has cached. */
export function StorageUsed() {
  const packs = Object.values(useAppSelector(selectPacks));
  const { data: cached = 0 } = useCachedBytesQuery();
  const used = packs.reduce((sum, pack) => sum + storedBytes(pack), cached);
  return (
    <>
      <AppText testID="storage-used" variant="label" style={style}>
        {t('library.storageUsed', { size: formatBytes(used) })}
      </AppText>
      {cached > 0 && (
        <AppText variant="caption" style={style}>
          {t('library.storageCached', { size: formatBytes(cached) })}
        </AppText>
      )}
    </>
  );
}
