// The form for a memorization plan. Opened from an ayah, it starts with that ayah.
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { formatRef, isValidRef, type AyahRef } from '@core/reference';
import { getSurah } from '@core/surahs';
import { Button } from '@/components/Button';
import { ChoiceChips } from '@/components/ChoiceChips';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorNote } from '@/components/ErrorNote';
import { FormField } from '@/components/form/FormField';
import { useAppForm } from '@/components/form/useAppForm';
import { LabelCard } from '@/components/LabelCard';
import { SheetScreen } from '@/components/SheetScreen';
import { showToast } from '@/components/Toasts';
import { ValueSlider } from '@/components/ValueSlider';
import { t } from '@/messages';
import { formatNumber } from '@/messages/format';
import type { ScreenProps } from '@/navigation/routes';
import { MAX_REPEATS } from '@/playback/options';
import { studyApi } from '@/store/study';
import type { HideMode, PlanDraft } from '@/study/plans';
import { space } from '@/theme/metrics';

const HIDE_MODES = ['firstWords', 'blank'] as const;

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
  const [createPlan] = studyApi.useCreatePlanMutation();
  const { control, formState, submit, busy, done, error } = useAppForm<PlanDraft>({
    defaultValues: firstDraft(route.params),
    async onSubmit(draft) {
      await createPlan(draft).unwrap();
      showToast(t('study.planCreated'));
    },
  });
  const { field: hideMode } = useController({ control, name: 'hideMode' });
  const { field: repeats } = useController({ control, name: 'repeats' });
  const { name, from, to } = formState.dirtyFields;
  const reference = {
    control,
    keyboardType: 'numbers-and-punctuation',
    style: styles.half,
  } as const;

  return (
    <SheetScreen title={t('study.newPlan')} scroll>
      <FormField control={control} name="name" label={t('study.name')} />
      <View style={styles.range}>
        <FormField
          name="from"
          label={t('study.fromAyah')}
          placeholder={t('study.like', { example: '67:1' })}
          {...reference}
        />
        <FormField
          name="to"
          label={t('study.toAyah')}
          placeholder={t('study.like', { example: '67:30' })}
          {...reference}
        />
      </View>
      <LabelCard icon="eye-off-outline" label={t('study.hideMode')}>
        <ChoiceChips<HideMode>
          label={t('study.hideMode')}
          choices={HIDE_MODES.map((value) => ({ value, label: t(`study.hideModes.${value}`) }))}
          value={hideMode.value}
          onChange={hideMode.onChange}
        />
      </LabelCard>
      <LabelCard icon="repeat" label={t('study.repeats')} value={formatNumber(repeats.value)}>
        <ValueSlider
          label={t('study.repeats')}
          min={1}
          max={MAX_REPEATS}
          value={repeats.value}
          onChange={repeats.onChange}
        />
      </LabelCard>
      <ErrorNote message={error} />
      <Button
        kind="primary"
        label={t('study.createPlan')}
        busy={busy}
        disabled={done}
        onPress={submit}
      />
      <DiscardGuard unsaved={Boolean(name || from || to)} done={done} />
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: 'row', gap: space.s },
  half: { flex: 1 },
});
