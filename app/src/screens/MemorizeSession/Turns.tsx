// A session's ayahs one by one. Those that were forgotten come round again at the end, unrated.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { t } from '@/messages';
import { formatDate } from '@/messages/format';
import { showRef } from '@/messages/places';
import type { Item } from '@/study/items';
import type { Plan } from '@/study/plans';
import { space } from '@/theme/metrics';
import { ReviewCard } from './ReviewCard';
import { SessionEnd } from './SessionEnd';

interface Props {
  plan: Plan;
  items: Item[];
  practising: boolean;
}

export function Turns({ plan, items, practising }: Props) {
  const [turn, setTurn] = useState(0);
  const [rated, setRated] = useState<Item[]>([]);
  const turns = [...items, ...rated.filter(({ lastResult }) => lastResult === 'forgot')];
  const item = turns[turn];
  const last = rated.at(-1);
  const moveOn = () => setTurn(turn + 1);

  return (
    <>
      <View style={styles.top}>
        <View style={styles.standing}>
          {item && (
            <AppText variant="label">
              {t('study.turnOf', { turn: turn + 1, total: turns.length })}
            </AppText>
          )}
          {last && (
            <AppText role="status" aria-live="polite" variant="caption">
              {t('study.comesBack', {
                ayah: showRef(last),
                count: last.intervalDays,
                date: formatDate(last.dueAt),
              })}
            </AppText>
          )}
        </View>
        {item && <Button label={t('study.skip')} onPress={moveOn} />}
      </View>
      {item ? (
        <ReviewCard
          key={turn}
          plan={plan}
          item={item}
          purpose={turn >= items.length ? 'again' : practising ? 'practise' : 'review'}
          onNext={moveOn}
          onRated={(schedule) => {
            setRated((before) => [...before, { ...item, ...schedule }]);
            moveOn();
          }}
        />
      ) : (
        <SessionEnd planId={plan.id} wasEmpty={items.length === 0} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: {
    paddingTop: space.m,
    paddingHorizontal: space.l,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
  },
  standing: { flex: 1 },
});
