// The slider that counts ayahs, captioned with the current one and the last.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRange, nameRef, type AyahRef } from '@core/reference';
import { getSurah } from '@core/surahs';
import { REPEAT_FOREVER } from '@/playback/options';
import type { RootState } from '@/store';
import { useAppSelector } from '@/store/hooks';
import { selectPlaybackConfig } from '@/store/playback/selectors';
import { space } from '@/theme/metrics';
import { AppText } from '../AppText';
import { ValueSlider } from '../ValueSlider';

const STEP_NAMES = {
  basmala: 'Basmala',
  silence: 'Your turn',
  translation: 'Translation',
  recitation: '',
};

/** "Your turn · 2 of 3 · Loop 112:1–4" */
function selectStatus(state: RootState): string {
  const { step, phase, passage } = state.nowPlaying;
  if (phase.is === 'reconnecting') return 'Reconnecting…';
  const { repeatCount, range, mode } = selectPlaybackConfig(state);
  const repeated =
    step && step.kind !== 'basmala' && (step.kind !== 'translation' || mode === 'translation');
  const total = repeatCount === REPEAT_FOREVER ? '∞' : Math.max(repeatCount, step?.play ?? 1);
  return [
    phase.is === 'sounding' && step && STEP_NAMES[step.kind],
    repeated && repeatCount !== 1 && `${step.play} of ${total}`,
    range && `${passage ? 'Passage' : 'Loop'} ${formatRange(range)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

interface Props {
  /** Shown instead of the session's place. Needed while the session has none. */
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
        label="Ayah"
        valueText={`${base.ayah} of ${ayahCount}`}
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
          {ayahCount}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  captions: { marginTop: -space.s, flexDirection: 'row', gap: space.s, pointerEvents: 'none' },
  status: { flex: 1, textAlign: 'center' },
});
