// One opening of a surah: its text in the chosen layout, and what a touch on an ayah opens.
import { useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/messages';
import type { Ayah } from '@/quran/surahText';
import { useAppDispatch, useAppSelector, useAppStore, useServices } from '@/store/hooks';
import { listeningChanged } from '@/store/listening';
import { settingsChanged } from '@/store/settings';
import { CardList } from './cards/CardList';
import { CornerButton } from './CornerButton';
import { FlowingText } from './flowing/FlowingText';
import { TranslationStrip } from './flowing/TranslationStrip';
import { BackToPlaying } from './following/BackToPlaying';
import { PhraseDialog } from './practice/PhraseDialog';
import { PracticeMenu } from './practice/PracticeMenu';
import { usePeek } from './practice/usePeek';
import { useWordMarks } from './practice/useWordMarks';
import { ReaderContext } from './ReaderContext';
import type { LayoutProps } from './ReaderList';
import { StudyMarks } from './StudyMarks';
import { useAyahActions } from './useAyahActions';
import { useKeptPlace } from './useKeptPlace';

interface Props extends Omit<LayoutProps, 'start'> {
  marksPlace: boolean;
  /** The listener has scrolled away from the recitation. */
  away: boolean;
}

/** The ayah tapped for its translation, until playback moves on. */
function useChosenAyah() {
  const store = useAppStore();
  const [chosen, choose] = useState<number | null>(null);
  useEffect(() => {
    if (chosen === null) return;
    const { step } = store.getState().nowPlaying;
    return store.subscribe(() => store.getState().nowPlaying.step === step || choose(null));
  }, [store, chosen]);
  return [chosen, choose] as const;
}

export function SurahView({ marksPlace, away, ...list }: Props) {
  const { content, follower } = list;
  const { playback } = useServices();
  const dispatch = useAppDispatch();
  const hideText = useAppSelector(({ listening }) => listening.hideText);
  const flowing = useAppSelector(({ settings }) => settings.readerLayout === 'flowing');
  const stripOpen = useAppSelector(({ settings }) => settings.translationStrip);
  const { shape, start } = useKeptPlace(content, follower, marksPlace && !away);
  const [chosen, choose] = useChosenAyah();
  const [menuAyah, openMenu] = useState<Ayah | null>(null);
  const [phraseAyah, choosePhrase] = useState<Ayah | null>(null);

  const follow = useCallback(() => follower.resume(), [follower]);
  const actions = useAyahActions(content.translations, follow);
  const timesWords = useWordMarks();
  const playWord = useCallback(
    (word: number) => {
      playback.playFromWord(word);
      follow();
    },
    [playback, follow],
  );
  const { peeked, peek } = usePeek();
  const reader = useMemo(
    () => ({ marksPlace, timesWords, playWord, peeked, peek, actions, openMenu }),
    [marksPlace, timesWords, playWord, peeked, peek, actions],
  );

  const translated = flowing && content.translations.length > 0;
  const hasStrip = translated && stripOpen;
  return (
    <ReaderContext value={reader}>
      <View style={styles.text}>
        {flowing ? (
          <FlowingText
            key={shape}
            {...list}
            start={start}
            chosen={hasStrip ? chosen : null}
            onChoose={choose}
          />
        ) : (
          <CardList key={shape} {...list} start={start} />
        )}
        {translated && !stripOpen && (
          <CornerButton
            side="start"
            icon="chatbox-ellipses-outline"
            label={t('reader.showTranslation')}
            onPress={() => dispatch(settingsChanged({ translationStrip: true }))}
          />
        )}
        {hideText && (
          <CornerButton
            side="end"
            icon="eye-outline"
            label={t('reader.showText')}
            onPress={() => dispatch(listeningChanged({ hideText: false }))}
          />
        )}
        {away && <BackToPlaying onPress={follow} />}
      </View>
      {hasStrip && (
        <TranslationStrip content={content} chosen={chosen} follower={follower} start={start} />
      )}
      <StudyMarks surah={content.opened.surah} />
      {menuAyah && (
        <PracticeMenu ayah={menuAyah} onPhrase={choosePhrase} onClose={() => openMenu(null)} />
      )}
      {phraseAyah && (
        <PhraseDialog
          ayah={phraseAyah}
          onClose={() => choosePhrase(null)}
          onLoop={(words) => {
            choosePhrase(null);
            playback.loopPhrase(phraseAyah, ...words);
            follow();
          }}
        />
      )}
    </ReaderContext>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
