// The expanded player: every listening option, over the same docked controls as the Reader's.
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { ChoiceChips } from '@/components/ChoiceChips';
import { Header } from '@/components/Header';
import { LabelCard } from '@/components/LabelCard';
import { MiniPlayer } from '@/components/player/MiniPlayer';
import { Sheet } from '@/components/Sheet';
import { ValueSlider } from '@/components/ValueSlider';
import type { ScreenProps } from '@/navigation/routes';
import { MAX_REPEATS, RECITE_BACK_FACTORS, REPEAT_FOREVER, SPEED } from '@/playback/options';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { listeningChanged, type Listening } from '@/store/listening';
import { selectAudioEdition, selectPlayingReciter } from '@/store/playback/selectors';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { LoopCard } from './LoopCard';
import { ShareButton } from './ShareButton';
import { SleepCard } from './SleepCard';

const MODES = [
  { value: 'recitation', label: 'Recitation' },
  { value: 'translation', label: 'Translation' },
  { value: 'both', label: 'Both' },
] as const;

const REPEATS = [
  ...Array.from({ length: MAX_REPEATS }, (_, index) => ({
    value: index + 1,
    label: `${index + 1}`,
  })),
  { value: REPEAT_FOREVER, label: 'Infinite' },
];

const PAUSES = RECITE_BACK_FACTORS.map((value) => ({ value, label: value ? `${value}×` : 'Off' }));

const describeRepeat = (count: number) =>
  count === REPEAT_FOREVER ? 'Until Next' : count === 1 ? 'Once' : `${count} times`;

export function PlayerScreen({ navigation, route }: ScreenProps<'Player'>) {
  const dispatch = useAppDispatch();
  const { mode, speed, repeatCount, reciteBack } = useAppSelector(({ listening }) => listening);
  const reciter = useAppSelector(selectPlayingReciter);
  const edition = useAppSelector(selectAudioEdition);
  const inPassage = useAppSelector(({ nowPlaying }) => nowPlaying.passage !== null);
  const [cue, setCue] = useState(route.params);
  const { base } = usePalette();
  const change = (options: Partial<Listening>) => dispatch(listeningChanged(options));

  return (
    <View style={[styles.fill, { backgroundColor: base }]}>
      <Header title="Player" actions={<ShareButton />} />
      <Sheet>
        <ScrollView contentContainerStyle={styles.content}>
          {inPassage && (
            <AppText variant="caption">
              A passage is playing once. Mode, repeat and loop apply after it.
            </AppText>
          )}
          <LabelCard
            icon="mic-outline"
            label="Reciter"
            value={reciter?.name ?? 'None yet'}
            onPress={() => navigation.navigate('Reciters')}
          />
          <LabelCard icon="headset-outline" label="Listen to">
            <ChoiceChips
              label="Play mode"
              choices={MODES}
              value={mode}
              onChange={(mode) => change({ mode })}
            />
          </LabelCard>
          {mode !== 'recitation' && (
            <LabelCard
              icon="language-outline"
              label="Translation audio"
              value={edition?.hasAudio ? edition.name : 'None'}
              onPress={() => navigation.navigate('Translations')}
            />
          )}
          <LabelCard icon="speedometer-outline" label="Speed" value={`${speed}×`}>
            <ValueSlider
              label="Speed"
              valueText={`${speed} times`}
              {...SPEED}
              value={speed}
              onDrag={(speed) => speed && change({ speed })}
              onChange={(speed) => change({ speed })}
            />
          </LabelCard>
          <LabelCard
            icon="repeat-outline"
            label="Repeat each ayah"
            value={describeRepeat(repeatCount)}
          >
            <ChoiceChips
              label="Repeat each ayah"
              choices={REPEATS}
              value={repeatCount}
              onChange={(repeatCount) => change({ repeatCount })}
            />
          </LabelCard>
          <LoopCard />
          <LabelCard
            icon="chatbubble-ellipses-outline"
            label="Pause to recite back"
            value={reciteBack ? `${reciteBack}× the ayah` : undefined}
          >
            <ChoiceChips
              label="Pause to recite back"
              choices={PAUSES}
              value={reciteBack}
              onChange={(reciteBack) => change({ reciteBack })}
            />
          </LabelCard>
          <SleepCard />
        </ScrollView>
        <MiniPlayer cue={cue} onCommand={() => setCue(undefined)} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { padding: space.l, gap: space.l },
});
