// The slider that counts ayahs, captioned with the current one and the last.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AyahRef } from '@core/reference';
import { getSurah } from '@core/surahs';
import { t } from '@/messages';
import { formatNumber } from '@/messages/format';
import { nameRef } from '@/messages/places';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme/metrics';
import { AppText } from '../AppText';
import { ValueSlider } from '../ValueSlider';
import { selectStatus } from './selectStatus';

interface Props {
  /** Shown instead of playback's place. Needed while playback has none. */
  cue?: AyahRef;
  onMove(ref: AyahRef): void;
}

export function AyahSlider({ cue, onMove }: Props) {
  const current = useAppSelector(({ nowPlaying }) => cue ?? nowPlaying.step?.ref);
  const status = useAppSelector(selectStatus);
  // While the thumb is held, playback moving on must not move it.
  const [drag, setDrag] = useState<{ from: AyahRef; ayah: number } | null>(null);
  if (!current) return null;
  const base = drag?.from ?? current;
  const { ayahCount } = getSurah(base.surah);
  return (
    <View>
      <ValueSlider
        onPanel
        label={t('player.ayah')}
        valueText={t('player.countOf', { at: base.ayah, total: ayahCount })}
        min={1}
        max={ayahCount}
        value={base.ayah}
        onDrag={(value) => setDrag(value === null ? null : { from: base, ayah: value })}
        onChange={(value) => value !== base.ayah && onMove({ surah: base.surah, ayah: value })}
      />
      <View style={styles.captions}>
        <AppText testID="player-ayah" variant="caption" tone="accent">
          {nameRef({ surah: base.surah, ayah: drag?.ayah ?? current.ayah })}
        </AppText>
        <AppText variant="caption" tone="accent" numberOfLines={1} style={styles.status}>
          {status}
        </AppText>
        <AppText variant="caption" tone="accent">
          {formatNumber(ayahCount)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  captions: { marginTop: -space.s, flexDirection: 'row', gap: space.s, pointerEvents: 'none' },
  status: { flex: 1, textAlign: 'center' },
});
