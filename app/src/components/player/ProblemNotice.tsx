// Why playback paused by itself, and a reciter who can carry on.
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { covers } from '@core/media';
import { t } from '@/messages';
import { localName } from '@/messages/language';
import type { RootState } from '@/store';
import { selectCatalog } from '@/store/catalog';
import { useAppDispatch, useAppSelector, useServices } from '@/store/hooks';
import { listeningChanged } from '@/store/listening';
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
  const message = problem && step && problemMessage(problem, step);
  // Screens beneath the open one have players too, which would announce it again.
  if (!useIsFocused() || !message) return null;

  const playRecitation = () => {
    dispatch(listeningChanged({ mode: 'recitation' }));
    playback.play();
  };
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <AppText role="alert" aria-live="polite" tone="ink" style={styles.message}>
        {message}
      </AppText>
      {problem === 'notRecorded' && !standIn && (
        <AppText tone="ink" style={styles.message}>
          {t('player.problems.noOtherReciter')}
        </AppText>
      )}
      {standIn && (
        <Button
          label={t('player.problems.continueWith', { reciter: localName(standIn.name) })}
          onPress={() => playback.playWithStandIn(standIn.id)}
        />
      )}
      {problem === 'noTranslation' && (
        <Button label={t('player.problems.playRecitation')} onPress={playRecitation} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: space.m, padding: space.s, gap: space.s, borderRadius: radius.card },
  message: { textAlign: 'center', fontSize: 15, lineHeight: 21 },
});
