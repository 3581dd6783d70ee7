import { useNavigation } from '@react-navigation/native';
import { SheetScreen } from '@/components/SheetScreen';
import { PlanList } from '@/components/study/PlanList';
import { t } from '@/messages';

export function MemorizeScreen() {
  const navigation = useNavigation();
  return (
    <SheetScreen title={t('common.tabs.Memorize')} back={false}>
      <PlanList
        onChoose={({ id }) => navigation.navigate('Plan', { planId: id })}
        onNew={() => navigation.navigate('NewPlan')}
      />
    </SheetScreen>
  );
}
