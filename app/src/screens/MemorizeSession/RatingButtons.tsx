import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { ErrorNote } from '@/components/ErrorNote';
import { useSaving } from '@/components/study/useSaving';
import { changePlans } from '@/store/reminders';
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
  const { save, busy, error } = useSaving();
  useEffect(() => {
    const timer = setTimeout(() => setOpen(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  const rate = (rating: Rating) =>
    save(async () => {
      const schedule = await changePlans(({ items }) => items.rate(item.planId, item, rating));
      setOpen(false);
      onRated(schedule);
    });
  const shared = { disabled: busy || !open, style: styles.fill };
  return (
    <>
      <ErrorNote message={error} />
      <View style={styles.pair}>
        <Button label="Forgot" {...shared} onPress={() => rate('forgot')} />
        <Button kind="primary" label="Recalled" {...shared} onPress={() => rate('recalled')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.s },
  fill: { flex: 1 },
});
