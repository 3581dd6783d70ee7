// The surahs that a pack has on the device, each of which can be deleted.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSurah } from '@core/surahs';
import { AppText } from '@/components/AppText';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { useDownloadCommand } from '@/components/useDownloadCommand';
import { ayahsHeld } from '@/downloads/coverage';
import { lendsBasmala, union, type AudioPack } from '@/downloads/pack';
import { t } from '@/messages';
import { formatBytes, joinDetails } from '@/messages/format';
import { surahName } from '@/messages/places';
import { space, TOUCH } from '@/theme/metrics';

interface Props {
  pack: AudioPack;
  /** The surah that the listener came for, which leads the list. */
  first?: number;
}

export function PackSurahs({ pack, first }: Props) {
  const [doomed, setDoomed] = useState<number>();
  const commandDownloads = useDownloadCommand();
  const stored = Object.keys(pack.surahBytes).map(Number);
  const sizeOf = (surah: number) => formatBytes(pack.surahBytes[surah] ?? 0);

  function remove(surah: number): void {
    setDoomed(undefined);
    commandDownloads((manager) => manager.removeSurah(pack.id, surah));
  }

  function drawSurah(surah: number) {
    const [name, count] = [surahName(surah), getSurah(surah).ayahCount];
    const held = ayahsHeld(pack.coverage, surah);
    const isBasmala = surah === 1 && (held <= 1 || pack.source.layout === 'per-surah');
    const isKept = isBasmala && lendsBasmala(pack);
    const ayahs = held < count && t('library.ayahsOf', { held, count });
    return (
      <View key={surah} testID={`pack-surah-${surah}`} style={styles.row}>
        <View style={styles.texts}>
          <AppText>{name}</AppText>
          <AppText variant="caption">
            {joinDetails(sizeOf(surah), isKept ? t('library.keptForBasmala') : ayahs)}
          </AppText>
        </View>
        {!isKept && (
          <IconButton
            icon="trash-outline"
            label={t('library.actions.delete', { name })}
            onPress={() => setDoomed(surah)}
          />
        )}
      </View>
    );
  }

  return (
    <>
      {union(first && stored.includes(first) ? [first] : [], stored).map(drawSurah)}
      {doomed !== undefined && (
        <ConfirmDialog
          title={t('library.deleteDownload')}
          message={t('library.deleteQuestion', {
            name: surahName(doomed),
            size: sizeOf(doomed),
          })}
          confirmLabel={t('common.delete')}
          onConfirm={() => remove(doomed)}
          onCancel={() => setDoomed(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH,
    paddingVertical: space.xs,
    paddingStart: space.l,
    flexDirection: 'row',
    alignItems: 'center',
  },
  texts: { flex: 1 },
});
