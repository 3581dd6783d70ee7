// The form for a memorization plan. Opened from an ayah, it starts with that ayah.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ayahNumber, formatRef, isValidRef, type AyahRange, type AyahRef } from '@core/reference';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorNote } from '@/components/ErrorNote';
import { FormField } from '@/components/form/FormField';
import { useAppForm } from '@/components/form/useAppForm';
import { LabelCard } from '@/components/LabelCard';
import { SheetScreen } from '@/components/SheetScreen';
import { showToast } from '@/components/Toasts';
import { t } from '@/messages';
import { nameRef, showRef, surahName } from '@/messages/places';
import type { ScreenProps } from '@/navigation/routes';
import { studyApi } from '@/store/study';
import { planRange, type TypedRange } from '@/study/planRange';
import type { PlanDraft } from '@/study/plans';
import { space } from '@/theme/metrics';
import { OptionFields } from './OptionFields';
import { SurahDialog, type Portion } from './SurahDialog';

const asTyped = ({ from, to }: AyahRange): TypedRange => ({
  surah: from.surah,
  from: String(from.ayah),
  to: to.surah === from.surah ? String(to.ayah) : formatRef(to),
});

function firstDraft(ref?: AyahRef): PlanDraft {
  const blank = { name: '', from: '', to: '', hideMode: 'firstWords', repeats: 3 } as const;
  if (!ref || !isValidRef(ref)) return blank;
  return { ...blank, ...asTyped({ from: ref, to: ref }), name: surahName(ref.surah) };
}

const describeRange = ({ from, to }: AyahRange) =>
  t('study.rangeChosen', {
    from: nameRef(from),
    to: nameRef(to),
    count: ayahNumber(to) - ayahNumber(from) + 1,
  });

export function NewPlanScreen({ route }: ScreenProps<'NewPlan'>) {
  const [choosing, setChoosing] = useState(false);
  const [createPlan] = studyApi.useCreatePlanMutation();
  const { control, formState, watch, reset, setValue, submit, busy, done, error } =
    useAppForm<PlanDraft>({
      defaultValues: firstDraft(route.params),
      async onSubmit(draft) {
        await createPlan(draft).unwrap();
        showToast(t('study.planCreated'));
      },
    });
  const draft = watch();
  const typed = formState.dirtyFields;
  const parsed = planRange(draft);
  const range = 'range' in parsed ? parsed.range : undefined;
  const surah = range?.from.surah ?? draft.surah;

  function choose({ name, range }: Portion): void {
    setChoosing(false);
    const ownName = typed.name && draft.name;
    // A name that the listener typed stays, and stays theirs at the next choice.
    reset({ ...draft, ...asTyped(range), name });
    if (ownName) setValue('name', ownName, { shouldDirty: true });
  }

  const ayahField = {
    control,
    keyboardType: 'numbers-and-punctuation',
    style: styles.half,
  } as const;
  return (
    <SheetScreen title={t('study.newPlan')} scroll>
      <LabelCard
        icon="book-outline"
        label={t('study.surah')}
        value={surah ? surahName(surah) : t('study.chooseSurah')}
        onPress={() => setChoosing(true)}
      />
      <View style={styles.range}>
        <FormField name="from" label={t('study.fromAyah')} {...ayahField} />
        <FormField name="to" label={t('study.toAyah')} {...ayahField} />
      </View>
      <AppText variant="caption">
        {t('study.laterSurah', { example: showRef({ surah: 114, ayah: 6 }) })}
      </AppText>
      <OptionFields control={control} />
      {range && (
        <AppText
          testID="plan-range"
          role="status"
          aria-live="polite"
          variant="label"
          style={styles.summary}
        >
          {describeRange(range)}
        </AppText>
      )}
      <ErrorNote message={error} />
      <Button
        kind="primary"
        label={t('study.createPlan')}
        busy={busy}
        disabled={done}
        onPress={submit}
      />
      {choosing && <SurahDialog onChoose={choose} onClose={() => setChoosing(false)} />}
      <DiscardGuard unsaved={Boolean(typed.name || typed.from || typed.to)} done={done} />
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: 'row', gap: space.s },
  half: { flex: 1 },
  summary: { textAlign: 'center' },
});
