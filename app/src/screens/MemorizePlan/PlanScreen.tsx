// One plan: its progress, the way into a session, and each ayah's schedule.
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { formatRef } from '@core/reference';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { QueryStatus } from '@/components/QueryView';
import { RuledRow } from '@/components/RuledRow';
import { SheetScreen } from '@/components/SheetScreen';
import { StarNumber } from '@/components/StarNumber';
import { PlanCard } from '@/components/study/PlanCard';
import { useDueAfresh } from '@/components/study/useDueAfresh';
import { describeSchedule } from '@/components/study/wording';
import { toastOutcome } from '@/components/toastOutcome';
import { useGrowingLimit } from '@/components/useGrowingLimit';
import { t } from '@/messages';
import { nameRef } from '@/messages/places';
import type { ScreenProps } from '@/navigation/routes';
import { studyApi } from '@/store/study';
import type { Item, SessionKind } from '@/study/items';
import { isDue } from '@/study/schedule';
import { space } from '@/theme/metrics';
import { SessionButtons } from './SessionButtons';

const FIRST_ROWS = 20;

export function PlanScreen({ route, navigation }: ScreenProps<'Plan'>) {
  const { planId } = route.params;
  const [deleting, setDeleting] = useState(false);
  const { limit, growFrom } = useGrowingLimit(FIRST_ROWS);
  const query = studyApi.usePlanQuery({ id: planId, limit });
  const [deletePlan] = studyApi.useDeletePlanMutation();
  useDueAfresh(query);
  if (!query.data || query.error) {
    return (
      <SheetScreen title={t('study.plan')}>
        <QueryStatus query={query} />
      </SheetScreen>
    );
  }

  const { plan, items, now } = query.data;
  const start = (kind: SessionKind, from?: string) =>
    navigation.navigate('Review', { planId, kind, ...(from && { from }) });
  const kindFor = (item: Item) =>
    item.lastResult === 'new' ? 'more' : isDue(item, now) ? 'due' : 'practise';
  function remove(): void {
    setDeleting(false);
    toastOutcome(deletePlan(planId), () => {
      if (navigation.isFocused()) navigation.goBack();
      return t('study.planDeleted', { plan: plan.name });
    });
  }

  return (
    <SheetScreen
      title={t('study.plan')}
      actions={
        <>
          <IconButton
            icon="create-outline"
            label={t('study.editPlan')}
            onPress={() => navigation.navigate('EditPlan', { planId })}
          />
          <IconButton
            icon="trash-outline"
            label={t('study.deletePlan')}
            onPress={() => setDeleting(true)}
          />
        </>
      }
    >
      <FlatList
        data={items}
        keyExtractor={formatRef}
        onEndReached={() => growFrom(items.length)}
        ListHeaderComponent={
          <View style={styles.summary}>
            <PlanCard plan={plan} />
            <SessionButtons plan={plan} onStart={start} />
          </View>
        }
        renderItem={({ item }) => (
          <RuledRow
            testID={`item-${item.surah}-${item.ayah}`}
            title={nameRef(item)}
            detail={describeSchedule(item, now)}
            leading={<StarNumber number={item.ayah} />}
            accessibilityHint={
              kindFor(item) === 'practise'
                ? t('study.practisesFromHere')
                : t('study.reviewsFromHere')
            }
            onPress={() => start(kindFor(item), formatRef(item))}
          />
        )}
      />
      {deleting && (
        <ConfirmDialog
          title={t('study.deletePlan')}
          message={t('study.deletePlanQuestion', { plan: plan.name })}
          confirmLabel={t('common.delete')}
          onCancel={() => setDeleting(false)}
          onConfirm={remove}
        />
      )}
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  summary: { padding: space.l, paddingBottom: space.s, gap: space.m },
});
