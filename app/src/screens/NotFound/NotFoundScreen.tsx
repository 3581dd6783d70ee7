// An address that leads to no ayah or screen.
import { StackActions, useNavigation } from '@react-navigation/native';
import { NO_SUCH_AYAH } from '@core/reference';
import { SheetScreen } from '@/components/SheetScreen';
import { StatusView } from '@/components/StatusView';

export function NotFoundScreen() {
  const navigation = useNavigation();
  const goHome = () => navigation.dispatch(StackActions.popTo('Tabs'));
  return (
    <SheetScreen title="Quran Audio">
      <StatusView
        icon="help-circle-outline"
        message={NO_SUCH_AYAH}
        action={{ label: 'See all surahs', onPress: goHome }}
      />
    </SheetScreen>
  );
}
