// "Add to memorization": offers the plans, or makes one.
import { formatRef, isValidRef } from '@core/reference';
import { SheetScreen } from '@/components/SheetScreen';
import { PlanList } from '@/components/study/PlanList';
import { toastOutcome } from '@/components/study/toastOutcome';
import type { ScreenProps } from '@/navigation/routes';
import { changePlans } from '@/store/reminders';
import type { Plan } from '@/study/plans';
import { NotFoundScreen } from '../NotFound/NotFoundScreen';

export function AddToPlanScreen({ route: { params: ref }, navigation }: ScreenProps<'AddToPlan'>) {
  if (!isValidRef(ref)) return <NotFoundScreen />;

  async function addTo({ id, name }: Plan): Promise<string> {
    const added = await changePlans(({ plans }) => plans.addAyah(id, ref));
    if (navigation.isFocused()) navigation.goBack();
    return added ? `Added ${formatRef(ref)} to ${name}` : `${name} already has ${formatRef(ref)}`;
  }

  return (
    <SheetScreen title={`Add ${formatRef(ref)} to a plan`}>
      <PlanList
        onChoose={(plan) => toastOutcome(addTo(plan))}
        onNew={() => navigation.replace('NewPlan', ref)}
      />
    </SheetScreen>
  );
}
