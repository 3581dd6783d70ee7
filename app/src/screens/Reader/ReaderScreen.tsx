// A surah, one ayah per row, over the mini player.
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { isValidRef, type AyahRef } from '@core/reference';
import { getSurah } from '@core/surahs';
import { ArabicTitle } from '@/components/ArabicTitle';
import { ErrorNote } from '@/components/ErrorNote';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { MiniPlayer } from '@/components/player/MiniPlayer';
import { QueryStatus } from '@/components/QueryView';
import type { ScreenProps } from '@/navigation/routes';
import { selectReciter } from '@/store/catalog';
import { useAppSelector, useServices } from '@/store/hooks';
import { usePalette } from '@/theme/usePalette';
import { NotFoundScreen } from '../NotFound/NotFoundScreen';
import { AyahList } from './AyahList';
import { BackToPlaying } from './following/BackToPlaying';
import { useFollowing } from './following/useFollowing';
import { useCue } from './useCue';
import { useReaderContent } from './useReaderContent';

export function ReaderScreen(props: ScreenProps<'Reader'>) {
  return isValidRef(props.route.params) ? <Reader {...props} /> : <NotFoundScreen />;
}

function Reader({ route, navigation }: ScreenProps<'Reader'>) {
  const { playback } = useServices();
  const { surah, ayah } = route.params;
  const query = useReaderContent(surah, ayah);
  const content = query.error ? undefined : query.data;
  const { cue, takeUp } = useCue(route.params);
  const reciter = useAppSelector(selectReciter);
  const { follower, away } = useFollowing({
    opened: route.params,
    marksPlace: !cue,
    openedNow: () =>
      navigation.getState().routes.find(({ key }) => key === route.key)?.params as AyahRef,
    open: navigation.setParams,
  });
  const backgroundColor = usePalette().page;
  const { nameTranslit, nameArabic } = getSurah(surah);

  const shown = content !== undefined;
  useEffect(() => {
    const wanted = new AbortController();
    if (shown) void playback.warm({ surah, ayah }, wanted.signal);
    return () => wanted.abort();
  }, [playback, shown, surah, ayah, reciter]);

  return (
    <View style={[styles.fill, { backgroundColor }]}>
      <Header
        title={nameTranslit}
        titleAside={<ArabicTitle size={24}>{nameArabic}</ArabicTitle>}
        actions={
          <IconButton
            icon="language"
            size={26}
            label="Translations"
            onPress={() => navigation.navigate('Translations')}
          />
        }
      />
      <ErrorNote message={content?.problem} />
      <View style={styles.fill}>
        {content ? (
          <AyahList
            key={`${content.opened.surah}:${content.opened.ayah}`}
            follower={follower}
            content={content}
            marksPlace={!cue}
            onOpen={navigation.setParams}
          />
        ) : (
          <QueryStatus tone="accent" query={query} />
        )}
        {away && content && <BackToPlaying onPress={() => follower.resume()} />}
      </View>
      <MiniPlayer
        cue={cue}
        onCommand={() => {
          takeUp();
          follower.resume();
        }}
        onExpand={() => navigation.navigate('Player', cue ?? undefined)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
