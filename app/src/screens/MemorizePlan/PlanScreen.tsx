// One plan: its progress, the way into a session, and each ayah's schedule.
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { formatRef, nameRef } from '@core/reference';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { RuledRow } from '@/components/RuledRow';
import { SheetScreen } from '@/components/SheetScreen';
import { StarNumber } from '@/components/StarNumber';
import { PlanCard } from '@/components/study/PlanCard';
import { StudyStatus } from '@/components/study/StudyStatus';
import { toastOutcome } from '@/components/study/toastOutcome';
import { useStudy } from '@/components/study/useStudy';
import { useGrowingLimit } from '@/components/useGrowingLimit';
import type { ScreenProps } from '@/navigation/routes';
import { changePlans } from '@/store/reminders';
import { describeSchedule } from '@/study/wording';
import { space } from '@/theme/metrics';

const FIRST_ROWS = 20;

export function PlanScreen({ route, navigation }: ScreenProps<'Plan'>) {
  const { planId } = route.params;
  const [deleting, setDeleting] = useState(false);
  const { limit, growFrom } = useGrowingLimit(FIRST_ROWS);
  const loaded = useStudy(
    useCallback(
      async ({ plans, items }) => ({
        plan: await plans.get(planId),
        items: await items.list(planId, limit),
        now: Date.now(),
      }),
      [planId, limit],
    ),
  );
  if (!loaded.value) {
    return (
      <SheetScreen title="Plan">
        <StudyStatus {...loaded} />
      </SheetScreen>
    );
  }

  const { plan, items, now } = loaded.value;
  const review = (earlyFrom?: string) => navigation.navigate('Review', { planId, earlyFrom });
  async function remove(): Promise<string> {
    setDeleting(false);
    await changePlans(({ plans }) => plans.remove(planId));
    if (navigation.isFocused()) navigation.goBack();
    return `Deleted ${plan.name}`;
  }

  return (
    <SheetScreen
      title="Plan"
      actions={
        <IconButton icon="trash-outline" label="Delete plan" onPress={() => setDeleting(true)} />
      }
    >
      <FlatList
        data={items}
        keyExtractor={formatRef}
        onEndReached={() => growFrom(items.length)}
        ListHeaderComponent={
          <View style={styles.summary}>
            <PlanCard plan={plan} />
            <Button
              kind="primary"
              icon="play"
              label={plan.due > 0 ? 'Start session' : 'Review early'}
              onPress={() => review(plan.due > 0 ? undefined : formatRef(plan.range.from))}
            />
          </View>
        }
        renderItem={({ item }) => (
          <RuledRow
            testID={`item-${item.surah}-${item.ayah}`}
            title={nameRef(item)}
            detail={describeSchedule(item, now)}
            leading={<StarNumber number={item.ayah} />}
            accessibilityHint="Reviews from this ayah"
            onPress={() => review(formatRef(item))}
          />
        )}
      />
      {deleting && (
        <ConfirmDialog
          title="Delete plan"
          message={`Delete ${plan.name} and its progress? This cannot be undone.`}
          confirmLabel="Delete"
          onCancel={() => setDeleting(false)}
          onConfirm={() => toastOutcome(remove())}
        />
      )}
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  summary: { padding: space.l, paddingBottom: space.s, gap: space.m },
});
