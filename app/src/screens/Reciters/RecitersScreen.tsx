// Picks the reciter. Playback follows the store, so the choice is heard at once.
import { ScrollView, StyleSheet, View } from 'react-native';
import { covers, type Reciter } from '@core/media';
import { SURAHS } from '@core/surahs';
import { ChoiceRow } from '@/components/ChoiceRow';
import { DownloadsLink } from '@/components/DownloadsLink';
import { SheetScreen } from '@/components/SheetScreen';
import { usePickerCatalog } from '@/components/usePickerCatalog';
import { describeSize } from '@/downloads/describe';
import { packId, type AudioPack } from '@/downloads/pack';
import { t } from '@/messages';
import { joinDetails } from '@/messages/format';
import { localName } from '@/messages/language';
import { showRef } from '@/messages/places';
import type { ScreenProps } from '@/navigation/routes';
import { selectReciter } from '@/store/catalog';
import { selectPacks } from '@/store/downloads';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { listeningChanged } from '@/store/listening';
import { positionsForgotten } from '@/store/place';
import { space } from '@/theme/metrics';

const capitalized = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

export function RecitersScreen({ route }: Partial<ScreenProps<'Reciters'>>) {
  const dispatch = useAppDispatch();
  const { reciters, lacking } = usePickerCatalog();
  const chosenId = useAppSelector((state) => selectReciter(state)?.id);
  const at = useAppSelector(({ nowPlaying }) => route?.params ?? nowPlaying.step?.ref);
  const packs = useAppSelector(selectPacks);

  function describeHolding(reciter: Reciter) {
    if (!reciter.available) return lacking;
    const key = at && covers(reciter, at) ? 'hasAyah' : 'lacksAyah';
    return at && t(`player.reciters.${key}`, { ayah: showRef(at) });
  }
  function describeDownload({ id }: Reciter) {
    const count = (packs[packId('reciter', id)] as AudioPack | undefined)?.surahsDone.length ?? 0;
    if (count === SURAHS.length) return t('player.reciters.downloaded');
    return count > 0 && t('player.reciters.surahsDownloaded', { count });
  }
  function choose({ id }: Reciter) {
    dispatch(listeningChanged({ reciterId: id }));
    if (id !== chosenId) dispatch(positionsForgotten());
  }

  const heldFirst = [...reciters].sort((a, b) => Number(b.available) - Number(a.available));
  return (
    <SheetScreen title={t('player.reciters.title')} actions={<DownloadsLink />}>
      <ScrollView contentContainerStyle={styles.list}>
        <View role="radiogroup" aria-label={t('player.reciter')}>
          {heldFirst.map((reciter) => (
            <ChoiceRow
              key={reciter.id}
              testID={`reciter-${reciter.id}`}
              role="radio"
              entry={reciter}
              title={localName(reciter.name)}
              detail={joinDetails(
                capitalized(localName(reciter.style)),
                describeSize(reciter),
                describeHolding(reciter),
                describeDownload(reciter),
              )}
              chosen={reciter.id === chosenId}
              disabled={!reciter.available}
              onPress={() => choose(reciter)}
            />
          ))}
        </View>
      </ScrollView>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: space.l },
});
