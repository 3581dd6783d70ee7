// "Add to memorization": offers the plans, or makes one.
import { isValidRef } from '@core/reference';
import { SheetScreen } from '@/components/SheetScreen';
import { PlanList } from '@/components/study/PlanList';
import { toastOutcome } from '@/components/toastOutcome';
import { t } from '@/messages';
import { showRef } from '@/messages/places';
import type { ScreenProps } from '@/navigation/routes';
import { studyApi } from '@/store/study';
import type { Plan } from '@/study/plans';
import { NotFoundScreen } from '../NotFound/NotFoundScreen';

export function AddToPlanScreen({ route: { params: ref }, navigation }: ScreenProps<'AddToPlan'>) {
  const [addToPlan] = studyApi.useAddToPlanMutation();
  if (!isValidRef(ref)) return <NotFoundScreen />;

  const ayah = showRef(ref);
  const addTo = ({ id, name: plan }: Plan) =>
    toastOutcome(addToPlan({ id, ref }), (added) => {
      if (navigation.isFocused()) navigation.goBack();
      return added
        ? t('study.addedToPlan', { ayah, plan })
        : t('study.alreadyInPlan', { ayah, plan });
    });

  return (
    <SheetScreen title={t('study.addToPlan', { ayah })}>
      <PlanList onChoose={addTo} onNew={() => navigation.replace('NewPlan', ref)} />
    </SheetScreen>
  );
}
