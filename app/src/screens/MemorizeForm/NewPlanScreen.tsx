// The form for a memorization plan. Opened from an ayah, it starts with that ayah.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRef, isValidRef, type AyahRef } from '@core/reference';
import { getSurah } from '@core/surahs';
import { Button } from '@/components/Button';
import { ChoiceChips } from '@/components/ChoiceChips';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorNote } from '@/components/ErrorNote';
import { LabelCard } from '@/components/LabelCard';
import { SheetScreen } from '@/components/SheetScreen';
import { useSaving } from '@/components/study/useSaving';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/Toasts';
import { ValueSlider } from '@/components/ValueSlider';
import type { ScreenProps } from '@/navigation/routes';
import { MAX_REPEATS } from '@/playback/options';
import { changePlans } from '@/store/reminders';
import type { HideMode, PlanDraft } from '@/study/plans';
import { space } from '@/theme/metrics';

const HIDE_MODES = [
  { value: 'firstWords', label: 'First words' },
  { value: 'blank', label: 'Blank' },
] as const;

const TEXT_FIELDS = ['name', 'from', 'to'] as const;

function firstDraft(ref?: AyahRef): PlanDraft {
  const blank = { name: '', from: '', to: '', hideMode: 'firstWords', repeats: 3 } as const;
  if (!ref || !isValidRef(ref)) return blank;
  return {
    ...blank,
    name: getSurah(ref.surah).nameTranslit,
    from: formatRef(ref),
    to: formatRef(ref),
  };
}

export function NewPlanScreen({ route }: ScreenProps<'NewPlan'>) {
  const initial = firstDraft(route.params);
  const [draft, setDraft] = useState(initial);
  const [done, setDone] = useState(false);
  const { save, busy, error, field } = useSaving();

  const change = (part: Partial<PlanDraft>) => setDraft((before) => ({ ...before, ...part }));
  const bind = (name: (typeof TEXT_FIELDS)[number]) => ({
    value: draft[name],
    error: field === name ? error : undefined,
    onChangeText: (text: string) => change({ [name]: text }),
  });
  const reference = { keyboardType: 'numbers-and-punctuation', style: styles.half } as const;
  const create = async () => {
    await changePlans(({ plans }) => plans.create(draft));
    showToast('Plan created');
    setDone(true);
  };

  return (
    <SheetScreen title="New plan" scroll>
      <TextField label="Name" {...bind('name')} />
      <View style={styles.range}>
        <TextField label="From ayah" placeholder="Like 67:1" {...reference} {...bind('from')} />
        <TextField label="To ayah" placeholder="Like 67:30" {...reference} {...bind('to')} />
      </View>
      <LabelCard icon="eye-off-outline" label="While you recite, show">
        <ChoiceChips<HideMode>
          label="While you recite, show"
          choices={HIDE_MODES}
          value={draft.hideMode}
          onChange={(hideMode) => change({ hideMode })}
        />
      </LabelCard>
      <LabelCard icon="repeat" label="Plays of each ayah" value={String(draft.repeats)}>
        <ValueSlider
          label="Plays of each ayah"
          min={1}
          max={MAX_REPEATS}
          value={draft.repeats}
          onChange={(repeats) => change({ repeats })}
        />
      </LabelCard>
      <ErrorNote message={field ? undefined : error} />
      <Button
        kind="primary"
        label="Create plan"
        busy={busy}
        disabled={done}
        onPress={() => save(create)}
      />
      <DiscardGuard
        unsaved={TEXT_FIELDS.some((name) => draft[name] !== initial[name])}
        done={done}
      />
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: 'row', gap: space.s },
  half: { flex: 1 },
});
