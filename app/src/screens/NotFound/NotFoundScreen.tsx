// An address that leads to no ayah or screen.
import { StackActions, useNavigation } from '@react-navigation/native';
import { SheetScreen } from '@/components/SheetScreen';
import { StatusView } from '@/components/StatusView';
import { t } from '@/messages';

export function NotFoundScreen() {
  const navigation = useNavigation();
  const goHome = () => navigation.dispatch(StackActions.popTo('Tabs'));
  return (
    <SheetScreen title={t('common.appName')}>
      <StatusView
        icon="help-circle-outline"
        message={t('failures.no_such_ayah')}
        action={{ label: t('common.seeAllSurahs'), onPress: goHome }}
      />
    </SheetScreen>
  );
}
