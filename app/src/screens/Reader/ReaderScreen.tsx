// A surah, as cards or flowing text, over the mini player.
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatRef, isValidRef, type AyahRef } from '@core/reference';
import { AbsentTranslations } from '@/components/AbsentTranslations';
import { ErrorNote } from '@/components/ErrorNote';
import { IconButton } from '@/components/IconButton';
import { MiniPlayer } from '@/components/player/MiniPlayer';
import { QueryStatus } from '@/components/QueryView';
import { t } from '@/messages';
import type { ScreenProps } from '@/navigation/routes';
import { selectReciter } from '@/store/catalog';
import { useAppSelector, useServices } from '@/store/hooks';
import { useLowScreen } from '@/theme/useLowScreen';
import { usePalette } from '@/theme/usePalette';
import { NotFoundScreen } from '../NotFound/NotFoundScreen';
import { useFollowing } from './following/useFollowing';
import { ReaderHeader } from './ReaderHeader';
import { SurahView } from './SurahView';
import { useCue } from './useCue';
import { useFullScreen } from './useFullScreen';
import { useReaderContent } from './useReaderContent';

export function ReaderScreen(props: ScreenProps<'Reader'>) {
  return isValidRef(props.route.params) ? <Reader {...props} /> : <NotFoundScreen />;
}

function Reader({ route, navigation }: ScreenProps<'Reader'>) {
  const { playback } = useServices();
  const { surah, ayah } = route.params;
  const query = useReaderContent(surah, ayah);
  const content = query.error ? undefined : query.data;
  const cue = useCue(route.params);
  const reciter = useAppSelector(selectReciter);
  const { follower, away } = useFollowing({
    opened: route.params,
    marksPlace: !cue,
    openedNow: () =>
      navigation.getState().routes.find(({ key }) => key === route.key)?.params as AyahRef,
    open: navigation.setParams,
  });
  const { fullScreen, hidesStatusBar, setFullScreen } = useFullScreen();
  const low = useLowScreen();
  const { top } = useSafeAreaInsets();
  const backgroundColor = usePalette().page;

  const shown = content !== undefined;
  useEffect(() => {
    const wanted = new AbortController();
    if (shown) void playback.warm({ surah, ayah }, wanted.signal);
    return () => wanted.abort();
  }, [playback, shown, surah, ayah, reciter]);

  return (
    <View style={[styles.fill, { backgroundColor, paddingTop: fullScreen ? top : 0 }]}>
      {hidesStatusBar && <StatusBar hidden />}
      {!fullScreen && <ReaderHeader surah={surah} onFullScreen={setFullScreen} />}
      <ErrorNote message={content?.problem} />
      <AbsentTranslations />
      <View style={styles.playerFirst}>
        <MiniPlayer
          cue={cue}
          oneLine={fullScreen || low}
          onCommand={() => follower.resume()}
          onExpand={() => navigation.navigate('Player', cue ?? undefined)}
          leading={
            fullScreen && (
              <IconButton
                icon="contract-outline"
                tone="control"
                label={t('reader.leaveFullScreen')}
                onPress={() => setFullScreen(false)}
              />
            )
          }
        />
        <View style={styles.fill}>
          {content ? (
            <SurahView
              key={formatRef(content.opened)}
              follower={follower}
              content={content}
              marksPlace={!cue}
              away={away}
              onOpen={navigation.setParams}
            />
          ) : (
            <QueryStatus tone="accent" query={query} />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Tab reaches the player before the text, whose buttons go on to the end of the surah.
  playerFirst: { flex: 1, flexDirection: 'column-reverse' },
});
