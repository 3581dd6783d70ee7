// The memorization plans with their progress, and a button that starts another.
import { FlatList, StyleSheet } from 'react-native';
import type { Plan } from '@/study/plans';
import type { Study } from '@/study/Study';
import { space } from '@/theme/metrics';
import { Button } from '../Button';
import { StatusView } from '../StatusView';
import { PlanCard } from './PlanCard';
import { StudyStatus } from './StudyStatus';
import { useStudy } from './useStudy';

interface Props {
  onChoose(plan: Plan): void;
  onNew(): void;
}

const readPlans = ({ plans }: Study) => plans.list();

export function PlanList({ onChoose, onNew }: Props) {
  const plans = useStudy(readPlans);
  if (!plans.value) return <StudyStatus {...plans} />;
  if (plans.value.length === 0) {
    return (
      <StatusView
        icon="school-outline"
        message="Make a plan of ayahs to learn. Each comes back for review when it is due."
        action={{ label: 'New plan', onPress: onNew }}
      />
    );
  }
  return (
    <FlatList
      data={plans.value}
      renderItem={({ item }) => <PlanCard plan={item} onPress={() => onChoose(item)} />}
      ListFooterComponent={<Button kind="primary" icon="add" label="New plan" onPress={onNew} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: space.l, gap: space.m } });
