// What is on the device, and the audio that could be.
import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Ribbon } from '@/components/Ribbon';
import { SheetScreen } from '@/components/SheetScreen';
import { offeredPacks } from '@/downloads/offers';
import { packId } from '@/downloads/pack';
import { t } from '@/messages';
import type { ScreenProps } from '@/navigation/routes';
import { catalogApi, selectReciter, selectServed } from '@/store/catalog';
import { selectPacks } from '@/store/downloads';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme/metrics';
import { PackRow } from './PackRow';
import { StorageUsed } from './StorageUsed';

const KINDS = ['reciter', 'translationAudio', 'translationText'] as const;

export function DownloadsScreen({ route }: ScreenProps<'Downloads'>) {
  const currentId = useAppSelector((state) => packId('reciter', selectReciter(state)?.id ?? ''));
  const catalog = useAppSelector(selectServed);
  const reached = useAppSelector((state) => state.catalog.seen !== null);
  const packs = useAppSelector(selectPacks);
  catalogApi.useCatalogQuery();

  // Texts are chosen in the translation picker.
  const offers = useMemo(
    () => offeredPacks(catalog).filter(({ kind }) => kind !== 'translationText'),
    [catalog],
  );
  const stored = Object.values(packs);
  const offerOf = (id: string) => offers.find((offer) => offer.id === id);
  // Offers keep their order, so that no row moves when it is tapped.
  const rows = [
    ...offers.map((offer) => packs[offer.id] ?? offer),
    ...stored.filter(({ id }) => !offerOf(id)),
  ];

  return (
    <SheetScreen title={t('library.downloads')}>
      <ScrollView contentContainerStyle={styles.list}>
        <StorageUsed />
        {offers.length === 0 && (
          <AppText style={styles.centered}>
            {reached ? t('library.noRecordings') : t('library.connectToSee')}
          </AppText>
        )}
        {KINDS.flatMap((kind) => {
          const own = rows.filter((pack) => pack.kind === kind);
          if (own.length === 0) return [];
          return [
            <Ribbon key={kind}>{t(`library.kinds.${kind}`)}</Ribbon>,
            ...own.map((pack) => (
              <PackRow
                key={pack.id}
                pack={pack}
                offer={offerOf(pack.id)}
                surah={pack.id === currentId ? route.params?.surah : undefined}
              />
            )),
          ];
        })}
      </ScrollView>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: space.m },
  centered: { paddingHorizontal: space.xl, paddingVertical: space.xs, textAlign: 'center' },
});
