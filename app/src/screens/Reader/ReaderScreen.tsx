// A surah, one ayah per row, over the mini player.
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { isValidRef } from '@core/reference';
import { getSurah } from '@core/surahs';
import { ArabicTitle } from '@/components/ArabicTitle';
import { ErrorNote } from '@/components/ErrorNote';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { MiniPlayer } from '@/components/player/MiniPlayer';
import { StatusView } from '@/components/StatusView';
import type { ScreenProps } from '@/navigation/routes';
import { selectReciter } from '@/store/catalog';
import { useAppSelector } from '@/store/hooks';
import { playback } from '@/store/playback';
import { usePalette } from '@/theme/usePalette';
import { NotFoundScreen } from '../NotFound/NotFoundScreen';
import { AyahList, type AyahListHandle } from './AyahList';
import { useCue } from './useCue';
import { useReaderContent } from './useReaderContent';

export function ReaderScreen(props: ScreenProps<'Reader'>) {
  return isValidRef(props.route.params) ? <Reader {...props} /> : <NotFoundScreen />;
}

function Reader({ route, navigation }: ScreenProps<'Reader'>) {
  const { surah, ayah } = route.params;
  const { value: content, error, retry } = useReaderContent(surah, ayah);
  const { cue, takeUp } = useCue(route.params);
  const reciter = useAppSelector(selectReciter);
  const list = useRef<AyahListHandle>(null);
  const backgroundColor = usePalette().page;
  const { nameTranslit, nameArabic } = getSurah(surah);

  const shown = content !== undefined;
  useEffect(() => void (shown && playback.warm({ surah, ayah })), [shown, surah, ayah, reciter]);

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
            ref={list}
            content={content}
            marksPlace={!cue}
            onOpen={navigation.setParams}
          />
        ) : (
          <StatusView
            tone="accent"
            message={error && 'This surah could not be loaded. Check your connection.'}
            action={error && { label: 'Try again', onPress: retry }}
          />
        )}
      </View>
      <MiniPlayer
        cue={cue}
        onCommand={() => {
          takeUp();
          list.current?.follow();
        }}
        onExpand={() => navigation.navigate('Player')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
