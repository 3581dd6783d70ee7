import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { ErrorNote } from '@/components/ErrorNote';
import { t } from '@/messages';
import { describeFailure } from '@/messages/describeFailure';
import { studyApi } from '@/store/study';
import type { Item } from '@/study/items';
import type { Rating, Schedule } from '@/study/schedule';
import { space } from '@/theme/metrics';

interface Props {
  item: Item;
  onRated(schedule: Schedule): void;
}

/** These appear under the finger that pressed Reveal or rated the last ayah. */
const DOUBLE_TAP_MS = 350;

export function RatingButtons({ item, onRated }: Props) {
  const [open, setOpen] = useState(false);
  const [saveRating, { isLoading, isSuccess, error }] = studyApi.useRateMutation();
  // A second tap can come before the buttons are drawn as disabled.
  const saving = useRef(false);
  useEffect(() => {
    const timer = setTimeout(() => setOpen(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  async function rate(rating: Rating): Promise<void> {
    if (saving.current) return;
    saving.current = true;
    const { data: schedule } = await saveRating({ item, rating });
    if (schedule) onRated(schedule);
    else saving.current = false;
  }
  const shared = { disabled: isLoading || isSuccess || !open, style: styles.fill };
  return (
    <>
      <ErrorNote message={error && describeFailure(error)} />
      <View style={styles.pair}>
        <Button label={t('study.ratings.forgot')} {...shared} onPress={() => rate('forgot')} />
        <Button
          kind="primary"
          label={t('study.ratings.recalled')}
          {...shared}
          onPress={() => rate('recalled')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.s },
  fill: { flex: 1 },
});
