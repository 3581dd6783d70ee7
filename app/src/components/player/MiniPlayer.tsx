// The docked player: the ayah slider over the transport buttons.
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { AyahRef } from '@core/reference';
import { t } from '@/messages';
import { localName } from '@/messages/language';
import { nameRef } from '@/messages/places';
import { useAppSelector, useServices } from '@/store/hooks';
import { selectPlaying, selectPlayingReciter } from '@/store/playback/selectors';
import { space, TOUCH } from '@/theme/metrics';
import { AppText } from '../AppText';
import { arrowKeys } from '../arrowKeys';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Tappable } from '../Tappable';
import { AyahSlider } from './AyahSlider';
import { PhraseBar } from './PhraseBar';
import { PlayButton } from './PlayButton';
import { PlayerPanel } from './PlayerPanel';
import { selectStatus } from './selectStatus';
import { usePlayerKeys } from './usePlayerKeys';

interface Props {
  /** Shown instead of playback's place, until a command takes it up. */
  cue?: AyahRef | null;
  /** The listener moved playback with one of these controls. */
  onCommand?(): void;
  onExpand?(): void;
  /** Leaves out the slider, and names the ayah in place of the reciter. */
  oneLine?: boolean;
  /** A button of the screen's own. */
  leading?: ReactNode;
}

const FIRST_AYAH = { surah: 1, ayah: 1 };

function AyahName({ cue }: { cue?: AyahRef }) {
  const ref = useAppSelector(({ nowPlaying }) => cue ?? nowPlaying.step?.ref);
  const status = useAppSelector(selectStatus);
  return (
    <AppText
      testID="player-ayah"
      variant="caption"
      tone="accent"
      numberOfLines={2}
      maxFontSizeMultiplier={1.2}
    >
      {[ref && nameRef(ref), status].filter(Boolean).join('\n')}
    </AppText>
  );
}

export function MiniPlayer({ cue, onCommand, onExpand, oneLine, leading }: Props) {
  const { playback } = useServices();
  const hasPlace = useAppSelector(({ nowPlaying }) => nowPlaying.step !== null);
  const playing = useAppSelector(selectPlaying);
  const reciter = useAppSelector((state) =>
    localName(selectPlayingReciter(state)?.name ?? t('player.reciter')),
  );
  const speed = useAppSelector(({ listening }) => listening.speed);
  const { bottom } = useSafeAreaInsets();
  const focused = useIsFocused();
  const waiting = cue ?? (hasPlace ? undefined : FIRST_AYAH);

  const command = (act: () => void) => () => {
    if (waiting) playback.cue(waiting);
    act();
    onCommand?.();
  };
  const [play, next, previous] = [
    command(playback.play),
    command(playback.next),
    command(playback.previous),
  ];
  usePlayerKeys(focused, {
    ' ': playing ? playback.pause : play,
    [arrowKeys().onward]: next,
    [arrowKeys().backward]: previous,
  });

  return (
    <PlayerPanel bottomInset={bottom + (oneLine ? 0 : space.xs)}>
      <PhraseBar />
      {!oneLine && (
        <AyahSlider cue={waiting} onMove={(ref) => command(() => playback.moveTo(ref))()} />
      )}
      <View style={styles.row}>
        <View style={[styles.side, oneLine && styles.row]}>
          {leading}
          {oneLine && <AyahName cue={waiting} />}
          {onExpand && !oneLine && (
            <Tappable
              aria-label={t('player.openPlayer', { reciter })}
              onPress={onExpand}
              style={styles.reciter}
            >
              <AppText
                variant="caption"
                tone="accent"
                numberOfLines={2}
                maxFontSizeMultiplier={1.2}
              >
                {reciter}
              </AppText>
            </Tappable>
          )}
        </View>
        <IconButton
          icon="play-skip-back-outline"
          label={t('player.previous')}
          size={28}
          tone="control"
          onPress={previous}
        />
        <PlayButton
          testID={focused ? 'play-pause' : undefined}
          size={oneLine ? 32 : 46}
          onPlay={play}
        />
        <IconButton
          icon="play-skip-forward-outline"
          label={t('player.next')}
          size={28}
          tone="control"
          onPress={next}
        />
        <View style={styles.side}>
          {onExpand && (
            <Tappable aria-label={t('player.options')} onPress={onExpand} style={styles.options}>
              {speed !== 1 && (
                <AppText variant="caption" tone="accent">
                  {t('player.factor', { value: speed })}
                </AppText>
              )}
              <Icon name="options-outline" size={26} tone="control" />
            </Tappable>
          )}
        </View>
      </View>
    </PlayerPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1 },
  reciter: { minHeight: TOUCH, justifyContent: 'center' },
  options: {
    minHeight: TOUCH,
    flexDirection: 'row',
    gap: space.xs,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
