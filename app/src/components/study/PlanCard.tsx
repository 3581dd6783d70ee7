import { StyleSheet, View } from 'react-native';
import type { Plan } from '@/study/plans';
import { describeProgress } from '@/study/wording';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';

export function PlanCard({ plan, onPress }: { plan: Plan; onPress?(): void }) {
  const { card, deep, onColor } = usePalette();
  const Card = onPress ? Tappable : View;
  return (
    <Card onPress={onPress} style={[styles.card, { backgroundColor: card }]}>
      <AppText variant="label">{plan.name}</AppText>
      {/* The caption says the same in words. */}
      <View aria-hidden style={[styles.track, { backgroundColor: deep }]}>
        <View style={{ flex: plan.recalled / plan.total, backgroundColor: onColor }} />
      </View>
      <AppText variant="caption">{describeProgress(plan)}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.m, gap: space.s, borderRadius: radius.card },
  track: { height: 6, borderRadius: 3, flexDirection: 'row', overflow: 'hidden' },
});
