// A session: the plan's due ayahs in Quran order, or every ayah from `earlyFrom` on.
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatRef, parseRef, type AyahRef } from '@core/reference';
import { AppText } from '@/components/AppText';
import { SheetScreen } from '@/components/SheetScreen';
import { StatusView } from '@/components/StatusView';
import { StudyStatus } from '@/components/study/StudyStatus';
import { useLoaded } from '@/components/useLoaded';
import type { ScreenProps } from '@/navigation/routes';
import { loadAyah } from '@/quran/surahText';
import { readStudy } from '@/store/studyData';
import type { Schedule } from '@/study/schedule';
import { formatDate, formatDays } from '@/study/wording';
import { space } from '@/theme/metrics';
import { ReviewCard } from './ReviewCard';

type Rated = AyahRef & Schedule;

const FIRST_AYAH = { surah: 1, ayah: 1 };

export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>) {
  const { planId, earlyFrom } = route.params;
  const [rated, setRated] = useState<Rated>();
  const loadNext = useCallback(
    () =>
      readStudy(async ({ plans, items }) => {
        const early = earlyFrom ? parseRef(earlyFrom) : null;
        const from = rated ? { surah: rated.surah, ayah: rated.ayah + 1 } : (early ?? FIRST_AYAH);
        const plan = await plans.get(planId);
        const item = await items.next(planId, from, early !== null);
        return { plan, next: item && { item, text: (await loadAyah(item)).textArabic } };
      }),
    [planId, earlyFrom, rated],
  );
  const loaded = useLoaded(loadNext);
  const { plan, next } = loaded.value ?? {};

  return (
    <SheetScreen title={plan?.name ?? 'Session'}>
      {rated && (
        <AppText role="status" aria-live="polite" variant="caption" style={styles.outcome}>
          {`${formatRef(rated)} comes back in ${formatDays(rated.intervalDays)}, on ${formatDate(rated.dueAt)}`}
        </AppText>
      )}
      {!plan ? (
        <StudyStatus {...loaded} />
      ) : next ? (
        <ReviewCard
          key={formatRef(next.item)}
          plan={plan}
          {...next}
          onRated={(schedule) => setRated({ ...next.item, ...schedule })}
        />
      ) : (
        <StatusView
          icon="checkmark-circle-outline"
          message={rated ? 'Session complete' : 'Nothing is due today'}
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      )}
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  outcome: { paddingTop: space.m, paddingHorizontal: space.xl, textAlign: 'center' },
});
