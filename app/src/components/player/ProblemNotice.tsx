// Why playback paused by itself, and a reciter who can carry on.
import { StyleSheet, View } from 'react-native';
import { covers } from '@core/media';
import { SERVER_URL_FAULT } from '@/device/serverUrl';
import { problemMessage } from '@/playback/problem';
import type { RootState } from '@/store';
import { selectCatalog } from '@/store/catalog';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { listeningChanged, type Listening } from '@/store/listening';
import { playback } from '@/store/playback';
import { selectPlayingReciter } from '@/store/playbackConfig';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { AppText } from '../AppText';
import { Button } from '../Button';

function selectStandIn(state: RootState) {
  const { problem, step } = state.nowPlaying;
  if (!step || (problem !== 'notRecorded' && problem !== 'damaged')) return undefined;
  const current = selectPlayingReciter(state);
  return selectCatalog(state).reciters.find((one) => one !== current && covers(one, step.ref));
}

export function ProblemNotice() {
  const dispatch = useAppDispatch();
  const problem = useAppSelector(({ nowPlaying }) => nowPlaying.problem);
  const ref = useAppSelector(({ nowPlaying }) => nowPlaying.problem && nowPlaying.step?.ref);
  const standIn = useAppSelector(selectStandIn);
  const backgroundColor = usePalette().note;
  if (!problem || !ref) return null;

  const playWith = (change: Partial<Listening>) => () => {
    dispatch(listeningChanged(change));
    playback.play();
  };
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <AppText role="alert" aria-live="polite" tone="ink" style={styles.message}>
        {SERVER_URL_FAULT ?? problemMessage(problem, ref)}
        {problem === 'notRecorded' && !standIn && ' No other reciter here has it either.'}
      </AppText>
      {standIn && (
        <Button
          label={`Continue with ${standIn.name}`}
          onPress={playWith({ reciterId: standIn.id })}
        />
      )}
      {problem === 'noTranslation' && (
        <Button label="Play the recitation" onPress={playWith({ mode: 'recitation' })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: space.m, padding: space.s, gap: space.s, borderRadius: radius.card },
  message: { textAlign: 'center', fontSize: 15, lineHeight: 21 },
});
