// Why playback paused by itself, and a reciter who can carry on.
import { StyleSheet, View } from 'react-native';
import { covers } from '@core/media';
import type { RootState } from '@/store';
import { selectCatalog } from '@/store/catalog';
import { useAppDispatch, useAppSelector, useServices } from '@/store/hooks';
import { listeningChanged, type Listening } from '@/store/listening';
import { selectPlayingReciter, selectProblem } from '@/store/playback/selectors';
import { problemMessage } from '@/store/playback/wording';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { AppText } from '../AppText';
import { Button } from '../Button';

const RECITER_PROBLEMS: unknown[] = ['notRecorded', 'missing', 'damaged'];

function selectStandIn(state: RootState) {
  const { step } = state.nowPlaying;
  if (!step || step.kind === 'translation' || !RECITER_PROBLEMS.includes(selectProblem(state)))
    return;
  const current = selectPlayingReciter(state);
  return selectCatalog(state).reciters.find(
    (one) => one.id !== current?.id && covers(one, step.ref),
  );
}

export function ProblemNotice() {
  const { playback } = useServices();
  const dispatch = useAppDispatch();
  const problem = useAppSelector(selectProblem);
  const step = useAppSelector(({ nowPlaying }) => problem && nowPlaying.step);
  const standIn = useAppSelector(selectStandIn);
  const backgroundColor = usePalette().note;
  if (!problem || !step) return null;

  const playWith = (change: Partial<Listening>) => () => {
    dispatch(listeningChanged(change));
    playback.play();
  };
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <AppText role="alert" aria-live="polite" tone="ink" style={styles.message}>
        {problemMessage(problem, step)}
        {problem === 'notRecorded' && !standIn && ' No other reciter here has it either.'}
      </AppText>
      {standIn && (
        <Button
          label={`Continue with ${standIn.name}`}
          onPress={() => playback.playWithStandIn(standIn.id)}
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
