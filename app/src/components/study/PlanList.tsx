// The memorization plans with their progress, and a button that starts another.
import { FlatList, StyleSheet } from 'react-native';
import { t } from '@/messages';
import { studyApi } from '@/store/study';
import type { Plan } from '@/study/plans';
import { space } from '@/theme/metrics';
import { Button } from '../Button';
import { QueryView } from '../QueryView';
import { StatusView } from '../StatusView';
import { PlanCard } from './PlanCard';
import { useDueAfresh } from './useDueAfresh';

interface Props {
  onChoose(plan: Plan): void;
  onNew(): void;
}

export function PlanList({ onChoose, onNew }: Props) {
  const query = studyApi.usePlansQuery();
  useDueAfresh(query);
  const newPlan = { label: t('study.newPlan'), onPress: onNew };
  return (
    <QueryView
      query={query}
      empty={<StatusView icon="school-outline" message={t('study.noPlans')} action={newPlan} />}
    >
      {(plans) => (
        <FlatList
          data={plans}
          renderItem={({ item }) => <PlanCard plan={item} onPress={() => onChoose(item)} />}
          ListFooterComponent={<Button kind="primary" icon="add" {...newPlan} />}
          contentContainerStyle={styles.content}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ content: { padding: space.l, gap: space.m } });
