// The expanded player: every listening option, over the same docked controls as the Reader's.
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Dialog } from '@/components/Dialog';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { LabelCard } from '@/components/LabelCard';
import { MiniPlayer } from '@/components/player/MiniPlayer';
import { Sheet } from '@/components/Sheet';
import { SwitchCard } from '@/components/SwitchCard';
import { ValueSlider } from '@/components/ValueSlider';
import { t } from '@/messages';
import { localName } from '@/messages/language';
import type { ScreenProps } from '@/navigation/routes';
import { PLAY_MODES, RECITE_BACK_FACTORS, REPEAT_FOREVER, SPEED, STOPS } from '@/playback/options';
import { useAppDispatch, useAppSelector, useServices } from '@/store/hooks';
import { listeningChanged, type Listening } from '@/store/listening';
import { selectPlayingReciter, selectTranslationName } from '@/store/playback/selectors';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { countChoices, describeCount } from './counts';
import { LoopOption } from './LoopOption';
import { ChoiceOption, Option } from './Option';
import { SleepOption } from './SleepOption';

const FIRST_AYAH = { surah: 1, ayah: 1 };

export function PlayerScreen({ navigation, route }: ScreenProps<'Player'>) {
  const dispatch = useAppDispatch();
  const { playback } = useServices();
  const listening = useAppSelector(({ listening }) => listening);
  const { mode, speed, repeatCount } = listening;
  const reciter = useAppSelector(selectPlayingReciter);
  const translationName = useAppSelector(selectTranslationName);
  const inPassage = useAppSelector(({ nowPlaying }) => nowPlaying.passage !== null);
  const [cue, setCue] = useState(route.params);
  const at = useAppSelector(({ nowPlaying }) => cue ?? nowPlaying.step?.ref ?? FIRST_AYAH);
  const change = (options: Partial<Listening>) => dispatch(listeningChanged(options));
  const changeSpeed = (speed: number | null) => speed && change({ speed });
  const speedText = t('player.factor', { value: speed });

  /** The new loop then takes playback to its own start, and the Reader goes with it. */
  function takeCue() {
    if (cue) playback.cue(cue);
    setCue(undefined);
  }

  return (
    <View style={[styles.fill, { backgroundColor: usePalette().base }]}>
      <Header
        title={t('player.title')}
        actions={
          <IconButton
            icon="share-social-outline"
            label={t('player.share')}
            onPress={() => navigation.navigate('Compose', cue)}
          />
        }
      />
      <Sheet>
        <ScrollView contentContainerStyle={styles.content}>
          {inPassage && <AppText variant="caption">{t('player.inPassage')}</AppText>}
          <View style={styles.group}>
            <LabelCard
              icon="mic-outline"
              label={t('player.reciter')}
              value={reciter ? localName(reciter.name) : t('player.none')}
              onPress={() => navigation.navigate('Reciters', cue)}
            />
            <ChoiceOption
              icon="headset-outline"
              label={t('player.listenTo')}
              choices={PLAY_MODES.map((value) => ({ value, label: t(`player.modes.${value}`) }))}
              value={mode}
              onChange={(mode) => change({ mode })}
            />
            {mode !== 'recitation' && (
              <LabelCard
                icon="language-outline"
                label={t('player.translationAudio')}
                value={translationName ?? t('player.none')}
                onPress={() => navigation.navigate('Translations', { tab: 'Audio' })}
              />
            )}
            <Option icon="speedometer-outline" label={t('player.speed')} value={speedText}>
              {(close) => (
                <Dialog title={t('player.speed')} closeLabel={t('common.done')} onClose={close}>
                  <AppText variant="title" style={styles.centred}>
                    {speedText}
                  </AppText>
                  <ValueSlider
                    label={t('player.speed')}
                    valueText={t('player.speedSpoken', { value: speed })}
                    {...SPEED}
                    value={speed}
                    onDrag={changeSpeed}
                    onChange={changeSpeed}
                  />
                </Dialog>
              )}
            </Option>
          </View>
          <View style={styles.group}>
            <ChoiceOption
              icon="repeat-outline"
              label={t('player.repeat')}
              summary={
                repeatCount === REPEAT_FOREVER ? t('player.untilNext') : describeCount(repeatCount)
              }
              choices={countChoices()}
              value={repeatCount}
              onChange={(repeatCount) => change({ repeatCount })}
            />
            <LoopOption at={at} onLoop={takeCue} />
            <ChoiceOption
              icon="chatbubble-ellipses-outline"
              label={t('player.reciteBack')}
              hint={t('player.reciteBackHint')}
              choices={RECITE_BACK_FACTORS.map((value) => ({
                value,
                label: value ? t('player.factor', { value }) : t('player.off'),
              }))}
              value={listening.reciteBack}
              onChange={(reciteBack) => change({ reciteBack })}
            />
            <SwitchCard
              icon="eye-off-outline"
              label={t('player.hideText')}
              value={listening.hideText}
              onChange={(hideText) => change({ hideText })}
            />
          </View>
          <View style={styles.group}>
            <ChoiceOption
              icon="flag-outline"
              label={t('player.stopAt')}
              choices={STOPS.map((value) => ({ value, label: t(`player.stops.${value}`) }))}
              value={listening.stopAt}
              onChange={(stopAt) => change({ stopAt })}
            />
            <SleepOption />
          </View>
        </ScrollView>
        <MiniPlayer cue={cue} onCommand={() => setCue(undefined)} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { padding: space.l, gap: space.m },
  group: { gap: space.xs },
  centred: { textAlign: 'center' },
});
