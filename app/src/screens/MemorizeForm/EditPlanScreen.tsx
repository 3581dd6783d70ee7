import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorNote } from '@/components/ErrorNote';
import { useAppForm } from '@/components/form/useAppForm';
import { QueryView } from '@/components/QueryView';
import { SheetScreen } from '@/components/SheetScreen';
import { showToast } from '@/components/Toasts';
import { t } from '@/messages';
import type { ScreenProps } from '@/navigation/routes';
import { studyApi } from '@/store/study';
import type { PlanOptions, SavedPlan } from '@/study/plans';
import { OptionFields } from './OptionFields';

function EditForm({ id, name, hideMode, repeats }: SavedPlan) {
  const [editPlan] = studyApi.useEditPlanMutation();
  const { control, submit, busy, done, unsaved, error } = useAppForm<PlanOptions>({
    defaultValues: { name, hideMode, repeats },
    async onSubmit(options) {
      await editPlan({ id, ...options }).unwrap();
      showToast(t('study.planSaved'));
    },
  });
  return (
    <>
      <OptionFields control={control} />
      <ErrorNote message={error} />
      <Button
        kind="primary"
        label={t('common.save')}
        busy={busy}
        disabled={done}
        onPress={submit}
      />
      <DiscardGuard unsaved={unsaved} done={done} />
    </>
  );
}

export function EditPlanScreen({ route }: ScreenProps<'EditPlan'>) {
  const query = studyApi.usePlanQuery({ id: route.params.planId, limit: 0 });
  return (
    <SheetScreen title={t('study.editPlan')} scroll>
      <QueryView query={query}>{({ plan }) => <EditForm {...plan} />}</QueryView>
    </SheetScreen>
  );
}
