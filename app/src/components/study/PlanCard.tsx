import { StyleSheet, View } from 'react-native';
import { t } from '@/messages';
import type { Plan } from '@/study/plans';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';
import { Tappable } from '../Tappable';
import { describeProgress } from './wording';

export function PlanCard({ plan, onPress }: { plan: Plan; onPress?(): void }) {
  const { card } = usePalette();
  const Card = onPress ? Tappable : View;
  return (
    <Card onPress={onPress} style={[styles.card, { backgroundColor: card }]}>
      <AppText variant="label">{plan.name}</AppText>
      <ProgressBar label={t('study.progress')} share={plan.recalled / plan.total} />
      <AppText variant="caption">{describeProgress(plan)}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.m, gap: space.s, borderRadius: radius.card },
});
