import { useNavigation } from '@react-navigation/native';
import { SheetScreen } from '@/components/SheetScreen';
import { PlanList } from '@/components/study/PlanList';

export function MemorizeScreen() {
  const navigation = useNavigation();
  return (
    <SheetScreen title="Memorize" back={false}>
      <PlanList
        onChoose={({ id }) => navigation.navigate('Plan', { planId: id })}
        onNew={() => navigation.navigate('NewPlan')}
      />
    </SheetScreen>
  );
}
