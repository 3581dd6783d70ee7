// A session: the plan's due ayahs in Quran order, or every ayah from `earlyFrom` on.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatRef, parseRef, type AyahRef } from '@core/reference';
import { AppText } from '@/components/AppText';
import { QueryView } from '@/components/QueryView';
import { SheetScreen } from '@/components/SheetScreen';
import { StatusView } from '@/components/StatusView';
import { t } from '@/messages';
import { formatDate } from '@/messages/format';
import type { ScreenProps } from '@/navigation/routes';
import { studyApi } from '@/store/study';
import type { Schedule } from '@/study/schedule';
import { space } from '@/theme/metrics';
import { ReviewCard } from './ReviewCard';

type Rated = AyahRef & Schedule;

const FIRST_AYAH = { surah: 1, ayah: 1 };

export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>) {
  const { planId, earlyFrom } = route.params;
  const [rated, setRated] = useState<Rated>();
  const early = earlyFrom ? parseRef(earlyFrom) : null;
  const from = rated ? { surah: rated.surah, ayah: rated.ayah + 1 } : (early ?? FIRST_AYAH);
  const query = studyApi.useNextReviewQuery({ planId, from, early: early !== null });

  return (
    <SheetScreen title={query.data?.plan.name ?? t('study.session')}>
      {rated && (
        <AppText role="status" aria-live="polite" variant="caption" style={styles.outcome}>
          {t('study.comesBack', {
            ayah: formatRef(rated),
            count: rated.intervalDays,
            date: formatDate(rated.dueAt),
          })}
        </AppText>
      )}
      <QueryView query={query}>
        {({ plan, next }) =>
          next ? (
            <ReviewCard
              key={formatRef(next.item)}
              plan={plan}
              {...next}
              onRated={(schedule) => setRated({ ...next.item, ...schedule })}
            />
          ) : (
            <StatusView
              icon="checkmark-circle-outline"
              message={rated ? t('study.sessionComplete') : t('study.nothingDue')}
              action={{ label: t('common.done'), onPress: navigation.goBack }}
            />
          )
        }
      </QueryView>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  outcome: { paddingTop: space.m, paddingHorizontal: space.xl, textAlign: 'center' },
});
