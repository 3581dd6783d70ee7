// One ayah of a session. A new one is heard first; a review asks first, then reveals and plays.
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { wordSpans } from '@core/words';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ProblemNotice } from '@/components/player/ProblemNotice';
import { QueryView } from '@/components/QueryView';
import { QuranText } from '@/components/QuranText';
import { ButtonRow } from '@/components/study/ButtonRow';
import { t } from '@/messages';
import { nameRef } from '@/messages/places';
import { studyApi } from '@/store/study';
import type { Item } from '@/study/items';
import { closingWords, hintLength } from '@/study/openingWords';
import type { Plan } from '@/study/plans';
import { isDue, type Schedule } from '@/study/schedule';
import { space } from '@/theme/metrics';
import { EarlyRatingNote, RatingButtons, UnratedButtons } from './RatingButtons';
import { ReciteText } from './ReciteText';
import { useAyahAudio } from './useAyahAudio';

interface Props {
  plan: Plan;
  item: Item;
  /** Only a review is rated. */
  purpose: 'review' | 'practise' | 'again';
  onRated(schedule: Schedule): void;
  onNext(): void;
}

const CUE_WORDS = 8;

export function ReviewCard(props: Props) {
  const { surah, ayah } = props.item;
  const query = studyApi.useTextToReciteQuery({ surah, ayah });
  return <QueryView query={query}>{(texts) => <Card {...props} {...texts} />}</QueryView>;
}

function Card({
  plan,
  item,
  text,
  before,
  onRated,
  onNext,
  ...props
}: Props & { text: string; before?: string }) {
  const isNew = item.lastResult === 'new';
  const hint = plan.hideMode === 'firstWords' ? hintLength(text) : 0;
  const [purpose, setPurpose] = useState(props.purpose);
  const [shown, setShown] = useState(hint);
  const [asking, setAsking] = useState(!isNew);
  const { play, stop, playing, engaged } = useAyahAudio(item, plan.repeats);
  useEffect(() => void (isNew && play()), [isNew, play]);

  const scroller = useRef<ScrollView>(null);
  const wordCount = wordSpans(text).length;
  const revealed = shown >= wordCount;
  function show(count: number): void {
    setShown(count);
    if (!asking || count < wordCount) return;
    setAsking(false);
    play();
  }
  const mayRateEarly = purpose === 'practise' && !isNew && !isDue(item, Date.now());
  const prompt = purpose === 'review' ? (isNew ? 'newAyah' : 'review') : purpose;

  return (
    <>
      <ScrollView
        ref={scroller}
        contentContainerStyle={styles.content}
        // In a long ayah the next word would appear below the screen.
        onContentSizeChange={() => shown > hint && !revealed && scroller.current?.scrollToEnd()}
      >
        <AppText role="heading" variant="title" style={styles.centred}>
          {nameRef(item)}
        </AppText>
        <AppText style={styles.centred}>{t(`study.${prompt}Prompt`)}</AppText>
        {before && (
          <View>
            <AppText variant="caption">{t('study.cue')}</AppText>
            <QuranText testID="review-cue" tone="onColor" scale={0.8}>
              {closingWords(before, CUE_WORDS)}
            </QuranText>
          </View>
        )}
        <ReciteText text={text} shown={shown} />
        {engaged && <ProblemNotice />}
      </ScrollView>
      {/* "Next word" keeps its row, so that one tap too many rates nothing. */}
      <View style={styles.controls}>
        {purpose === 'review' && <EarlyRatingNote item={item} />}
        <ButtonRow>
          {!asking && (
            <Button
              label={playing ? t('study.stop') : t('study.playTimes', { times: plan.repeats })}
              onPress={playing ? stop : play}
            />
          )}
          <Button label={t('study.nextWord')} disabled={revealed} onPress={() => show(shown + 1)} />
          {!asking && (
            <Button
              label={revealed ? t('study.hide') : t('study.reveal')}
              onPress={() => show(revealed ? hint : wordCount)}
            />
          )}
        </ButtonRow>
        {asking ? (
          <Button
            kind="primary"
            icon="eye-outline"
            label={t('study.reveal')}
            onPress={() => show(wordCount)}
          />
        ) : purpose === 'review' ? (
          <RatingButtons item={item} onRated={onRated} />
        ) : (
          <UnratedButtons
            onNext={onNext}
            onRateEarly={mayRateEarly ? () => setPurpose('review') : undefined}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.l, gap: space.m },
  centred: { textAlign: 'center' },
  controls: {
    paddingHorizontal: space.l,
    paddingTop: space.s,
    paddingBottom: space.l,
    gap: space.s,
  },
});
