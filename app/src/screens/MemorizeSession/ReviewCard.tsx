// One ayah of a session. A new one is heard first; a review asks first, then reveals and plays.
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { nameRef } from '@core/reference';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ProblemNotice } from '@/components/player/ProblemNotice';
import { AyahCard } from '@/components/study/AyahCard';
import { t } from '@/messages';
import type { Item } from '@/study/items';
import { hintWords, openingWords } from '@/study/openingWords';
import type { Plan } from '@/study/plans';
import type { Schedule } from '@/study/schedule';
import { space } from '@/theme/metrics';
import { RatingButtons } from './RatingButtons';
import { useAyahAudio } from './useAyahAudio';

interface Props {
  plan: Plan;
  item: Item;
  text: string;
  onRated(schedule: Schedule): void;
}

export function ReviewCard({ plan, item, text, onRated }: Props) {
  const isNew = item.lastResult === 'new';
  const [revealed, setRevealed] = useState(false);
  const { play, stop, playing, engaged } = useAyahAudio(item, plan.repeats);
  useEffect(() => void (isNew && play()), [isNew, play]);

  const asking = !isNew && !revealed;
  const hint = plan.hideMode === 'firstWords' ? hintWords(text) : openingWords(text, 0);

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText role="heading" variant="title" style={styles.centred}>
          {nameRef(item)}
        </AppText>
        <AppText style={styles.centred}>
          {isNew ? t('study.newAyahPrompt') : t('study.reviewPrompt')}
        </AppText>
        {/* Hidden words are left out, not covered, so a screen reader cannot give them away. */}
        <AyahCard testID="review-text" text={revealed ? text : hint} />
        {engaged && <ProblemNotice />}
      </ScrollView>
      <View style={styles.controls}>
        {asking ? (
          <Button
            kind="primary"
            icon="eye-outline"
            label={t('study.reveal')}
            onPress={() => {
              setRevealed(true);
              play();
            }}
          />
        ) : (
          <>
            <View style={styles.pair}>
              <Button
                icon={playing ? 'stop' : 'play'}
                label={playing ? t('study.stop') : t('study.playTimes', { times: plan.repeats })}
                onPress={playing ? stop : play}
                style={styles.fill}
              />
              {isNew && (
                <Button
                  icon={revealed ? 'eye-off-outline' : 'eye-outline'}
                  label={revealed ? t('study.hide') : t('study.reveal')}
                  onPress={() => setRevealed(!revealed)}
                  style={styles.fill}
                />
              )}
            </View>
            <RatingButtons item={item} onRated={onRated} />
          </>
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
  pair: { flexDirection: 'row', gap: space.s },
  fill: { flex: 1 },
});
