import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { t } from '@/messages';
import { useAppSelector, useServices } from '@/store/hooks';
import { selectPlaying } from '@/store/playback/selectors';
import { usePalette } from '@/theme/usePalette';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';

/** Files hand over faster than this, and a spinner between them would only flicker. */
const SPINNER_DELAY_MS = 300;

interface Props {
  size: number;
  testID?: string;
  onPlay?(): void;
}

export function PlayButton({ size, testID, onPlay }: Props) {
  const { playback } = useServices();
  const playing = useAppSelector(selectPlaying);
  const loading = useAppSelector(({ nowPlaying }) => nowPlaying.phase.is !== 'sounding') && playing;
  const [spinning, setSpinning] = useState(false);
  const color = usePalette().control;

  useEffect(() => {
    if (!loading) return;
    const timer = setTimeout(() => setSpinning(true), SPINNER_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setSpinning(false);
    };
  }, [loading]);

  return (
    <Tappable
      testID={testID}
      aria-label={t(playing ? 'player.pause' : 'player.play')}
      aria-busy={spinning}
      onPress={() => (playing ? playback.pause() : (onPlay ?? playback.play)())}
      style={[styles.button, { width: size + 14, height: size + 14 }]}
    >
      {spinning ? (
        <ActivityIndicator aria-hidden size={size > 36 ? 'large' : 'small'} color={color} />
      ) : (
        <Icon name={playing ? 'pause' : 'play'} size={size} tone="control" />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
